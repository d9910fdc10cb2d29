import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IsoDate } from '../../domain/dates/isoDate';
import { GroupedRow } from '../../ui/primitives/GroupedRow';
import { Typography } from '../../ui/primitives/Typography';
import { spacing } from '../../ui/theme/spacing';
import { AreaIcon, SwipeableTaskRow } from '../tasks';
import type { TodayItem } from './buildTodayItems';

interface TodayListItemProps {
  item: TodayItem;
  today: IsoDate;
}

export function TodayListItem({ item, today }: TodayListItemProps): ReactElement {
  if (item.type === 'task') {
    return (
      <GroupedRow isFirst={item.isFirst} isLast={item.isLast} style={styles.row}>
        <SwipeableTaskRow
          task={item.task}
          area={item.area}
          parentTitle={item.task.parentTitle}
          impliedDate={today}
        />
      </GroupedRow>
    );
  }
  return (
    <View style={styles.areaHeader}>
      <AreaIcon area={item.area} size="sm" />
      <Typography role="heading" variant="bodyStrong" numberOfLines={1} style={styles.areaName}>
        {item.area.name}
      </Typography>
      <Typography variant="caption" tone="secondary">
        {item.openTaskCount === 0 ? 'All done' : `${item.openTaskCount} left`}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: spacing.gutter },
  areaHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  areaName: { flex: 1 },
});
