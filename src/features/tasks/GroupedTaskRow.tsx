import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GroupedRow } from '../../ui/primitives/GroupedRow';
import { spacing } from '../../ui/theme/spacing';
import type { TaskRowItem } from './buildTaskRowItems';
import type { MetadataOptions } from './getMetadataItems';
import { SwipeableTaskRow } from './SwipeableTaskRow';

interface GroupedTaskRowProps extends Pick<MetadataOptions, 'impliedDate' | 'showsArea' | 'notesExcerpt'> {
  item: TaskRowItem;
}

export function GroupedTaskRow({ item, ...options }: GroupedTaskRowProps): ReactElement {
  const { task, area, isFirst, isLast } = item;
  return (
    <GroupedRow isFirst={isFirst} isLast={isLast} style={styles.row}>
      <SwipeableTaskRow task={task} area={area} parentTitle={task.parentTitle} {...options} />
    </GroupedRow>
  );
}

const styles = StyleSheet.create({ row: { marginHorizontal: spacing.gutter } });
