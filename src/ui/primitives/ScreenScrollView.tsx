import type { ComponentProps, ReactElement } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../theme/layout';
import { spacing } from '../theme/spacing';

/** Leaves room for an `ActionFooter` between the caret and the keyboard. */
const CARET_CLEARANCE = layout.controlHeight + 2 * spacing.xxl;

/** The scrolling body of a screen: adds the gutters and keeps the focused input above the keyboard. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: ComponentProps<typeof KeyboardAwareScrollView>): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xxl;
  return (
    <KeyboardAwareScrollView
      bottomOffset={CARET_CLEARANCE}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[
        { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingBottom },
        contentContainerStyle,
      ]}
    />
  );
}
