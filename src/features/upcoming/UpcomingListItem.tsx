import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatIsoDate, formatRelativeDate, formatShortDate } from '../../domain/dates/dateLabels';
import { countDaysBetween, type IsoDate } from '../../domain/dates/isoDate';
import { formatCount } from '../../domain/text/formatCount';
import { Card } from '../../ui/primitives/Card';
import { Icon } from '../../ui/primitives/Icon';
import { IconButton } from '../../ui/primitives/IconButton';
import { PressableBase } from '../../ui/primitives/PressableBase';
import { Typography } from '../../ui/primitives/Typography';
import { spacing } from '../../ui/theme/spacing';
import { useTheme } from '../../ui/theme/useTheme';
import { useQuickAdd } from '../quick-add';
import { useSession } from '../session';
import { GroupedTaskRow } from '../tasks';
import type { UpcomingItem } from './buildUpcomingItems';
import { ProjectionRow } from './ProjectionRow';

interface UpcomingListItemProps {
  item: UpcomingItem;
  onUndatedExpandedChange: (isExpanded: boolean) => void;
}

export function UpcomingListItem({ item, onUndatedExpandedChange }: UpcomingListItemProps): ReactElement {
  switch (item.type) {
    case 'task':
      return <GroupedTaskRow item={item} impliedDate={item.task.dueDate ?? undefined} showsArea />;
    case 'projection':
      return <ProjectionRow item={item} />;
    case 'day':
      return <DayHeader date={item.date} />;
    case 'emptyDay':
      return (
        <Card style={styles.emptyDay}>
          <Typography tone="secondary">Nothing planned yet</Typography>
        </Card>
      );
    case 'undated':
      return (
        <PressableBase
          label={`No date, ${formatCount(item.taskCount, 'task')}`}
          aria-expanded={item.isExpanded}
          feedback="highlight"
          onPress={() => onUndatedExpandedChange(!item.isExpanded)}
          style={[styles.header, styles.undatedHeader]}
        >
          <Typography variant="bodyStrong">No date</Typography>
          <Typography variant="bodySmall" tone="secondary" style={styles.subtitle}>
            {formatCount(item.taskCount, 'task')}
          </Typography>
          <Icon name={item.isExpanded ? 'chevron-down' : 'chevron-right'} tone="secondary" />
        </PressableBase>
      );
  }
}

function DayHeader({ date }: { date: IsoDate }): ReactElement {
  const { colours } = useTheme();
  const { openQuickAdd } = useQuickAdd();
  const today = useSession((state) => state.today);
  const dayLabel =
    countDaysBetween(today, date) > 1 ? formatIsoDate(date, 'EEEE') : formatRelativeDate(date, today);
  const dateLabel = formatShortDate(date, today);
  return (
    <View style={styles.header}>
      <Typography role="heading" variant="bodyStrong">
        {dayLabel}
      </Typography>
      <Typography variant="bodySmall" tone="secondary" style={styles.subtitle}>
        {dateLabel}
      </Typography>
      <IconButton
        icon="plus"
        label={`Add a task on ${dateLabel}`}
        variant="plain"
        colour={colours.accentForeground}
        onPress={() => openQuickAdd({ dueDate: date })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
  },
  undatedHeader: { paddingRight: spacing.xl },
  subtitle: { flex: 1 },
  emptyDay: { marginHorizontal: spacing.gutter },
});
