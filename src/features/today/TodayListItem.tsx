import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IsoDate } from '../../domain/dates/isoDate';
import { Typography } from '../../ui/primitives/Typography';
import { spacing } from '../../ui/theme/spacing';
import { AreaIcon, GroupedTaskRow } from '../tasks';
import type { TodayItem } from './buildTodayItems';

interface TodayListItemProps {
  item: TodayItem;
  today: IsoDate;
}

export function TodayListItem({ item, today }: TodayListItemProps): ReactElement {
  if (item.type === 'task') return <GroupedTaskRow item={item} impliedDate={today} />;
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
