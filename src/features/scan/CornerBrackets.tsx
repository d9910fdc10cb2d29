import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { radii } from '../../ui/theme/radii';

const BRACKET_SIZE = 44;
const BRACKET_STROKE_WIDTH = 3;

const CORNERS: ViewStyle[] = [
  { top: 0, left: 0 },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

/** Marks the four corners of its parent. */
export function CornerBrackets({ colour }: { colour: string }): ReactElement {
  return (
    <>
      {CORNERS.map((corner, index) => (
        <View key={index} style={[styles.bracket, corner, { borderColor: colour }]} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  bracket: {
    position: 'absolute',
    width: BRACKET_SIZE,
    height: BRACKET_SIZE,
    borderTopWidth: BRACKET_STROKE_WIDTH,
    borderLeftWidth: BRACKET_STROKE_WIDTH,
    borderTopLeftRadius: radii.xl,
  },
});
