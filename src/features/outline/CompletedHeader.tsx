import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../domain/text/formatCount';
import { Icon } from '../../ui/primitives/Icon';
import { PressableBase } from '../../ui/primitives/PressableBase';
import { Typography } from '../../ui/primitives/Typography';
import { layout } from '../../ui/theme/layout';
import { spacing } from '../../ui/theme/spacing';
import type { CompletedSection } from './useOutlineRows';

interface CompletedHeaderProps {
  section: CompletedSection;
  onPress: () => void;
}

export function CompletedHeader({ section, onPress }: CompletedHeaderProps): ReactElement {
  return (
    <PressableBase
      label={`Completed, ${formatCount(section.rootCount, 'task')}`}
      aria-expanded={section.isExpanded}
      feedback="highlight"
      onPress={onPress}
      style={styles.header}
    >
      <Icon name="check-circle" size="lg" tone="secondary" />
      <Typography variant="bodyMedium" tone="secondary" style={styles.title}>
        Completed
      </Typography>
      <Typography variant="label" tone="secondary">
        {section.rootCount}
      </Typography>
      <Icon name={section.isExpanded ? 'chevron-down' : 'chevron-right'} tone="secondary" />
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: layout.minRowHeight,
    paddingHorizontal: spacing.gutter,
  },
  title: { flex: 1, paddingLeft: spacing.xs },
});
