import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { layout } from '../theme/layout';
import { spacing } from '../theme/spacing';
import { SheetHeader } from './SheetHeader';
import { SheetScrollView } from './SheetScrollView';
import { useSheetBottomPadding } from './useSheetBottomPadding';

export interface SheetScrollContentProps {
  title: string;
  /** When false, `title` names the sheet for screen readers only. */
  hasHeader?: boolean;
  /** Pass false for rows that span the sheet's width. */
  hasGutter?: boolean;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * The library sizes a sheet from its scroll content alone, so the header and the footer overlay the scroll view
 * and their heights are added to its padding.
 */
export function SheetScrollContent({
  title,
  hasHeader = true,
  hasGutter = true,
  footer,
  children,
}: SheetScrollContentProps): ReactElement {
  const styles = useStyles();
  const bottomPadding = useSheetBottomPadding();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const contentPadding = {
    paddingTop: hasHeader ? headerHeight : spacing.sm,
    paddingBottom: footer ? footerHeight + spacing.md : bottomPadding,
    paddingHorizontal: hasGutter ? spacing.gutter : 0,
  };
  return (
    <>
      {hasHeader && (
        <View
          onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
          style={[styles.pinned, styles.header]}
        >
          <SheetHeader title={title} />
        </View>
      )}
      <SheetScrollView keyboardShouldPersistTaps="handled">
        <View style={contentPadding}>{children}</View>
      </SheetScrollView>
      {footer ? (
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.pinned, styles.footer, { paddingBottom: bottomPadding }]}
        >
          {footer}
        </View>
      ) : null}
    </>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  pinned: { position: 'absolute', left: 0, right: 0, zIndex: 1, backgroundColor: colours.surface },
  header: { top: 0 },
  footer: {
    bottom: 0,
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: layout.borderWidth,
    borderColor: colours.border,
  },
}));
