import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../theme/layout';
import { spacing } from '../theme/spacing';
import { useIsTextLarge } from '../theme/useIsTextLarge';
import { Icon } from './Icon';
import { ListRowContent, type ListRowContentProps } from './ListRowContent';
import { PressableBase } from './PressableBase';

interface ListRowProps extends ListRowContentProps {
  onPress?: () => void;
  /** Rendered beside the pressable part, so it may be a control of its own. */
  trailing?: ReactNode;
  /** Defaults to true for a pressable row with neither `trailing` nor `isSelected`. */
  hasChevron?: boolean;
  /** When defined, the row is a radio button with a check mark while selected. */
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  onPress,
  trailing,
  hasChevron,
  isSelected,
  isDisabled,
  ...content
}: ListRowProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  const contentStyle = [styles.content, !isTextLarge && styles.inlineContent];
  const isRadio = isSelected !== undefined;
  const isChevronVisible = hasChevron ?? (!isRadio && !trailing);
  return (
    <View style={!isTextLarge && styles.inlineRow}>
      {onPress ? (
        <PressableBase
          label={[content.label, content.value, content.subtitle].filter(Boolean).join(', ')}
          role={isRadio ? 'radio' : 'button'}
          aria-checked={isSelected}
          feedback="highlight"
          isDisabled={isDisabled}
          onPress={onPress}
          style={contentStyle}
        >
          <ListRowContent {...content} />
          {isSelected && <Icon name="check" tone="accent" />}
          {isChevronVisible && (
            <View style={styles.chevron}>
              <Icon name="chevron-right" tone="secondary" />
            </View>
          )}
        </PressableBase>
      ) : (
        <View accessible style={contentStyle}>
          <ListRowContent {...content} />
        </View>
      )}
      {trailing ? (
        <View style={isTextLarge ? styles.stackedTrailing : styles.inlineTrailing}>{trailing}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  inlineRow: { flexDirection: 'row', alignItems: 'center' },
  inlineContent: { flex: 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: layout.minRowHeight,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  chevron: { marginLeft: -spacing.md, marginRight: -spacing.xs },
  stackedTrailing: { alignItems: 'flex-end', paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  inlineTrailing: {
    maxWidth: '55%',
    marginLeft: -spacing.sm,
    paddingRight: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
