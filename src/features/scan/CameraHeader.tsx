import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatIsoDate } from '../../domain/dates/dateLabels';
import { addDaysToIsoDate } from '../../domain/dates/isoDate';
import type { ImportQuota } from '../../domain/quota/importQuota';
import { formatCount } from '../../domain/text/formatCount';
import { IconButton } from '../../ui/primitives/IconButton';
import { Typography } from '../../ui/primitives/Typography';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { radii } from '../../ui/theme/radii';
import { spacing } from '../../ui/theme/spacing';
import { MAX_HEADER_FONT_SCALE } from '../../ui/theme/textVariants';
import { useTheme } from '../../ui/theme/useTheme';
import { useImportQuota } from '../paywall';

interface CameraHeaderProps {
  isTorchOn: boolean;
  onTorchChange: (isTorchOn: boolean) => void;
}

function formatQuota({ remainingCount, resetDate }: ImportQuota): string {
  const monthName = formatIsoDate(addDaysToIsoDate(resetDate, -1), 'MMM');
  return `${formatCount(remainingCount, 'free import')} left in ${monthName}`;
}

export function CameraHeader({ isTorchOn, onTorchChange }: CameraHeaderProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const quota = useImportQuota();
  return (
    <View style={[styles.header, { marginTop: top }]}>
      <IconButton
        icon="x"
        label="Close"
        variant="overDarkScene"
        onPress={() => navigation.goBack()}
        style={styles.control}
      />
      {quota && (
        <View style={[styles.control, styles.quota]}>
          <Typography
            variant="label"
            colour={colours.onCamera}
            align="center"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {formatQuota(quota)}
          </Typography>
        </View>
      )}
      <IconButton
        icon={isTorchOn ? 'zap' : 'zap-off'}
        label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
        variant={isTorchOn ? 'overLightScene' : 'overDarkScene'}
        onPress={() => onTorchChange(!isTorchOn)}
        style={isTorchOn ? styles.activeControl : styles.control}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  control: { backgroundColor: colours.cameraScrim },
  activeControl: { backgroundColor: colours.onCamera },
  quota: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.xl,
  },
}));
