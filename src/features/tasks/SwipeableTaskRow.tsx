import { memo, type ReactElement, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../../ui/primitives/Icon';
import { Typography } from '../../ui/primitives/Typography';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { spacing } from '../../ui/theme/spacing';
import { MAX_HEADER_FONT_SCALE } from '../../ui/theme/textVariants';
import { TaskRow, type TaskRowProps } from './TaskRow';
import { useCarryTask } from './useCarryTask';

/** A `TaskRow` on a card that carries its task when swiped left. */
export const SwipeableTaskRow = memo(function SwipeableTaskRow(
  props: Omit<TaskRowProps, 'actions'>,
): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const carryAction = useCarryTask(props.task);
  // Most rows are never swiped, so their action stays empty.
  const [wasDragged, setWasDragged] = useState(false);

  function handleOpen(): void {
    carryAction?.onPress();
    // A closing animation would continue on the next task that the list shows in this row.
    swipeableRef.current?.reset();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      enabled={carryAction !== null}
      // A rightward drag belongs to the navigator's back gesture.
      dragOffsetFromLeft={width}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setWasDragged(true)}
      onSwipeableWillOpen={handleOpen}
      childrenContainerStyle={styles.foreground}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          {wasDragged && (
            <>
              <Icon name="corner-up-right" size="sm" tone="accent" />
              <Typography
                variant="label"
                tone="accent"
                maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                style={styles.label}
              >
                {carryAction?.label}
              </Typography>
            </>
          )}
        </View>
      )}
    >
      <TaskRow {...props} actions={carryAction ? [carryAction] : undefined} />
    </ReanimatedSwipeable>
  );
});

const useStyles = createThemedStyles(({ colours }) => ({
  foreground: { backgroundColor: colours.surface },
  action: {
    // The swipeable measures this width before the label mounts.
    width: '50%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    backgroundColor: colours.accentContainer,
  },
  label: { flexShrink: 1 },
}));
