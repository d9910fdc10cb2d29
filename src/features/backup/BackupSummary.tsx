import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Backup } from '../../domain/backup/Backup';
import { getLevel } from '../../domain/rewards/Progress';
import { formatCount } from '../../domain/text/formatCount';
import { Icon, type IconName } from '../../ui/primitives/Icon';
import { Typography } from '../../ui/primitives/Typography';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { radii } from '../../ui/theme/radii';
import { spacing } from '../../ui/theme/spacing';

export function BackupSummary({ backup }: { backup: Backup }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.summary}>
      {listSummaryRows(backup).map(({ icon, text }) => (
        <View key={icon} style={styles.row}>
          <Icon name={icon} tone="accent" />
          <Typography variant="bodyMedium" style={styles.text}>
            {text}
          </Typography>
        </View>
      ))}
    </View>
  );
}

function listSummaryRows({
  tasks,
  areas,
  momentumDays,
  progress,
}: Backup): { icon: IconName; text: string }[] {
  const openCount = tasks.filter(({ status }) => status === 'open').length;
  return [
    {
      icon: 'check-circle',
      text: `${formatCount(tasks.length, 'task')}, ${openCount.toLocaleString('en')} open`,
    },
    { icon: 'folder', text: formatCount(areas.length, 'area') },
    { icon: 'bar-chart-2', text: `${formatCount(momentumDays.length, 'day')} of Momentum` },
    { icon: 'map', text: `Level ${getLevel(progress.xp)}, ${formatCount(progress.coins, 'coin')}` },
  ];
}

const useStyles = createThemedStyles(({ colours }) => ({
  summary: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colours.accentContainer,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
}));
