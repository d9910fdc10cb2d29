import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatRelativeDate } from '../../domain/dates/dateLabels';
import { Chip } from '../../ui/primitives/Chip';
import { Typography } from '../../ui/primitives/Typography';
import { spacing } from '../../ui/theme/spacing';
import { useIsSmallScreen } from '../../ui/theme/useIsSmallScreen';
import { AreaChip, AreaPicker, DatePicker } from '../pickers';
import { useSession } from '../session';
import { useAreas } from '../tasks';
import { useReviewActions, useReviewState } from './reviewStore';

/** The area and the date that the new tasks get. */
export function ImportTarget(): ReactElement {
  const isSmallScreen = useIsSmallScreen();
  const today = useSession((state) => state.today);
  const areaId = useReviewState((state) => state.areaId);
  const dueDate = useReviewState((state) => state.dueDate);
  const { setTarget } = useReviewActions();
  const area = useAreas().data?.find(({ id }) => id === areaId);
  const [openPicker, setOpenPicker] = useState<'area' | 'date' | null>(null);
  const dateLabel = dueDate === null ? 'No date' : formatRelativeDate(dueDate, today);

  return (
    <View style={styles.row}>
      {!isSmallScreen && (
        <Typography variant="bodySmall" tone="secondary" style={styles.label}>
          Add to
        </Typography>
      )}
      {area && <AreaChip area={area} onPress={() => setOpenPicker('area')} />}
      <Chip
        label={dateLabel}
        aria-label={`Date, ${dateLabel}`}
        icon="calendar"
        hasDropdown
        onPress={() => setOpenPicker('date')}
      />
      <AreaPicker
        isOpen={openPicker === 'area'}
        onClose={() => setOpenPicker(null)}
        value={areaId}
        onChange={(value) => setTarget({ areaId: value })}
      />
      <DatePicker
        isOpen={openPicker === 'date'}
        onClose={() => setOpenPicker(null)}
        value={dueDate}
        onChange={(value) => setTarget({ dueDate: value })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  label: { paddingLeft: spacing.xs },
});
