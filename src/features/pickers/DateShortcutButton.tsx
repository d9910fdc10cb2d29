import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatIsoDate } from '../../domain/dates/dateLabels';
import type { DateShortcut } from '../../domain/dates/getDateShortcuts';
import { Icon, type IconName } from '../../ui/primitives/Icon';
import { PressableBase } from '../../ui/primitives/PressableBase';
import { Typography } from '../../ui/primitives/Typography';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { radii } from '../../ui/theme/radii';
import { spacing } from '../../ui/theme/spacing';

const ICONS: Record<DateShortcut['kind'], IconName> = {
  today: 'sun',
  tomorrow: 'sunrise',
  weekend: 'coffee',
  nextWeek: 'arrow-right-circle',
};

interface DateShortcutButtonProps {
  shortcut: DateShortcut;
  isSelected: boolean;
  onPress: () => void;
}

export function DateShortcutButton({ shortcut, isSelected, onPress }: DateShortcutButtonProps): ReactElement {
  const styles = useStyles();
  const dateLabel = formatIsoDate(shortcut.date, 'EEE d MMM');
  return (
    <PressableBase
      label={`${shortcut.label}, ${dateLabel}`}
      onPress={onPress}
      style={[styles.button, isSelected && styles.selected]}
    >
      <Icon name={ICONS[shortcut.kind]} tone="accent" />
      <View style={styles.texts}>
        <Typography variant="label" weight="semibold" tone={isSelected ? 'accent' : 'primary'}>
          {shortcut.label}
        </Typography>
        <Typography variant="footnote" tone="secondary">
          {dateLabel}
        </Typography>
      </View>
    </PressableBase>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  button: {
    flexBasis: '40%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colours.surfaceRaised,
  },
  selected: { backgroundColor: colours.accentContainer },
  texts: { flex: 1 },
}));
