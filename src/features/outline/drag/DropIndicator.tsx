import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { AreaColour } from '../../../domain/areas/Area';
import { INDENT_WIDTH } from '../../../domain/outline/dragGeometry';
import { isDropTooDeep } from '../../../domain/outline/dropDestination';
import { radii } from '../../../ui/theme/radii';
import { spacing } from '../../../ui/theme/spacing';
import { useTheme } from '../../../ui/theme/useTheme';
import type { OutlineDrag } from './OutlineDrag';
import type { DragTracking } from './useDragTracking';

const LINE_WIDTH = 2;
const MARKER_SIZE = 10;

interface DropIndicatorProps {
  drag: OutlineDrag;
  tracking: DragTracking;
  areaColour: AreaColour;
}

/** Fills the gap at the drop target, starting at the target's depth. Red when the drop would be refused. */
export function DropIndicator({ drag, tracking, areaColour }: DropIndicatorProps): ReactElement {
  const { colours, areaColours } = useTheme();
  const { item, target, startTop, rowHeight } = drag;
  const { targetTop } = tracking;
  const { foreground, container } = isDropTooDeep(item.row, target)
    ? { foreground: colours.dangerForeground, container: colours.dangerContainer }
    : areaColours[areaColour];
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: targetTop.get() ?? startTop }],
  }));
  const left = spacing.gutter + target.depth * INDENT_WIDTH;

  return (
    <Animated.View
      testID="drop-indicator"
      style={[
        styles.indicator,
        { left, height: rowHeight, borderColor: foreground, backgroundColor: container },
        positionStyle,
      ]}
    >
      <View style={[styles.marker, { borderColor: foreground, backgroundColor: colours.background }]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    position: 'absolute',
    top: 0,
    right: spacing.gutter,
    borderTopWidth: LINE_WIDTH,
    borderBottomLeftRadius: radii.md,
    borderBottomRightRadius: radii.md,
  },
  marker: {
    position: 'absolute',
    top: -(MARKER_SIZE + LINE_WIDTH) / 2,
    left: -MARKER_SIZE / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderWidth: LINE_WIDTH,
    borderRadius: radii.pill,
  },
});
