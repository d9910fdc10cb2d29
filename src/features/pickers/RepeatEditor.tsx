import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatRelativeDate } from '../../domain/dates/dateLabels';
import { parseIsoDate, type IsoDate } from '../../domain/dates/isoDate';
import { getNextOccurrenceDate } from '../../domain/recurrence/getNextOccurrenceDate';
import { MAX_REPEAT_INTERVAL, WEEKDAYS, type RepeatRule } from '../../domain/recurrence/RepeatRule';
import { getCarryDate } from '../../domain/tasks/carry';
import { formatCount } from '../../domain/text/formatCount';
import { SegmentedControl } from '../../ui/primitives/SegmentedControl';
import { Stepper } from '../../ui/primitives/Stepper';
import { Typography } from '../../ui/primitives/Typography';
import { spacing } from '../../ui/theme/spacing';
import { useSession } from '../session';
import { WeekdaySelector } from './WeekdaySelector';

const UNIT_OPTIONS = [
  { value: 'day', label: 'Days' },
  { value: 'week', label: 'Weeks' },
  { value: 'month', label: 'Months' },
  { value: 'year', label: 'Years' },
] as const;

interface RepeatEditorProps {
  rule: RepeatRule;
  /** The date from which `rule` counts. */
  anchorDate: IsoDate;
  dueDate: IsoDate;
  onChange: (rule: RepeatRule) => void;
}

export function RepeatEditor({ rule, anchorDate, dueDate, onChange }: RepeatEditorProps): ReactElement {
  const today = useSession((state) => state.today);
  const anchorWeekdays = WEEKDAYS.filter((weekday) => weekday === parseIsoDate(anchorDate).getDay());
  const nextDate = getNextOccurrenceDate(rule, anchorDate, getCarryDate(dueDate, today));
  return (
    <View style={styles.editor}>
      <SegmentedControl
        label="Repeat unit"
        options={UNIT_OPTIONS}
        value={rule.unit}
        onChange={(unit) => onChange({ ...rule, unit, weekdays: unit === 'week' ? rule.weekdays : [] })}
      />
      <View style={styles.intervalRow}>
        <View style={styles.summary}>
          <Typography variant="subheading">
            Every {rule.interval === 1 ? rule.unit : formatCount(rule.interval, rule.unit)}
          </Typography>
          <Typography variant="caption" tone="secondary">
            Next: {formatRelativeDate(nextDate, today)}
          </Typography>
        </View>
        <Stepper
          label="interval"
          value={rule.interval}
          min={1}
          max={MAX_REPEAT_INTERVAL}
          onChange={(interval) => onChange({ ...rule, interval })}
        />
      </View>
      {rule.unit === 'week' && (
        <WeekdaySelector
          weekdays={rule.weekdays.length > 0 ? rule.weekdays : anchorWeekdays}
          onChange={(weekdays) => onChange({ ...rule, weekdays })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.lg, paddingBottom: spacing.xs },
  intervalRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: spacing.xs },
  summary: { flex: 1 },
});
