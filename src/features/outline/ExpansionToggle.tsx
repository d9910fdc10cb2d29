import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { AreaColour } from '../../domain/areas/Area';
import type { OutlineRow } from '../../domain/outline/flattenOutline';
import { toPercent } from '../../domain/outline/outline';
import { Icon } from '../../ui/primitives/Icon';
import { PressableBase } from '../../ui/primitives/PressableBase';
import { Typography } from '../../ui/primitives/Typography';
import { spacing } from '../../ui/theme/spacing';
import { useIsTextLarge } from '../../ui/theme/useIsTextLarge';
import { useTheme } from '../../ui/theme/useTheme';

interface ExpansionToggleProps {
  row: OutlineRow;
  areaColour: AreaColour;
  onPress: () => void;
}

/** A parent's weighted percent and its collapse arrow. */
export function ExpansionToggle({ row, areaColour, onPress }: ExpansionToggleProps): ReactElement {
  const { areaColours } = useTheme();
  const isTextLarge = useIsTextLarge();
  const percent = toPercent(row.progress);
  return (
    <PressableBase
      label={`Subtasks of ${row.task.title}, ${percent}% done`}
      aria-expanded={row.isExpanded}
      onPress={onPress}
      style={[styles.toggle, isTextLarge && styles.stacked]}
    >
      <Typography variant="label" weight="semibold" colour={areaColours[areaColour].foreground}>
        {percent}%
      </Typography>
      <Icon name={row.isExpanded ? 'chevron-down' : 'chevron-right'} tone="secondary" />
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  toggle: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.gutter,
  },
  stacked: { flexDirection: 'column', justifyContent: 'center', gap: 0 },
});
