import type { ReactElement, ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFooterRegistration } from '../overlays/useFooterRegistration';
import { createThemedStyles } from '../theme/createThemedStyles';
import { layout } from '../theme/layout';
import { spacing } from '../theme/spacing';
import { Typography } from './Typography';

interface ActionFooterProps {
  /** A short note above the action. */
  caption?: string;
  /** Draws the edge under which a list scrolls. */
  hasDivider?: boolean;
  children: ReactNode;
}

/** Holds a screen's main action above the bottom inset or the keyboard. Render it last in `Screen`. */
export function ActionFooter({ caption, hasDivider = false, children }: ActionFooterProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const handleLayout = useFooterRegistration();
  return (
    <KeyboardStickyView
      testID="action-footer"
      offset={{ opened: bottom }}
      onLayout={handleLayout}
      style={[styles.footer, hasDivider && styles.divider, { paddingBottom: bottom + spacing.md }]}
    >
      {caption !== undefined && (
        <Typography variant="caption" tone="secondary" align="center">
          {caption}
        </Typography>
      )}
      {children}
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colours.background,
  },
  divider: { borderTopWidth: layout.borderWidth, borderTopColor: colours.border },
}));
