import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatIsoDate } from '../../domain/dates/dateLabels';
import type { IsoDate } from '../../domain/dates/isoDate';
import type { RootNavigation } from '../../navigation/routes';
import { LANDSCAPE_FOREGROUNDS } from '../../ui/illustrations/landscape/landscapePalette';
import type { TimeOfDay } from '../../ui/illustrations/landscape/timeOfDay';
import { IconButton } from '../../ui/primitives/IconButton';
import { Typography } from '../../ui/primitives/Typography';
import { spacing } from '../../ui/theme/spacing';
import { MAX_HEADER_FONT_SCALE } from '../../ui/theme/textVariants';

const LINKS = [
  { routeName: 'Upcoming', icon: 'calendar' },
  { routeName: 'Search', icon: 'search' },
  { routeName: 'Settings', icon: 'settings' },
] as const;

interface TodayTitleBarProps {
  today: IsoDate;
  timeOfDay: TimeOfDay;
}

export function TodayTitleBar({ today, timeOfDay }: TodayTitleBarProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const foreground = LANDSCAPE_FOREGROUNDS[timeOfDay];
  const textProps = {
    colour: foreground.text,
    maxFontSizeMultiplier: MAX_HEADER_FONT_SCALE,
    numberOfLines: 1,
  };
  return (
    <View style={styles.bar}>
      <View style={styles.titles}>
        <Typography variant="label" {...textProps}>
          {formatIsoDate(today, 'EEEE d MMM')}
        </Typography>
        <Typography role="heading" variant="largeTitle" {...textProps}>
          Today
        </Typography>
      </View>
      {LINKS.map(({ routeName, icon }) => (
        <IconButton
          key={routeName}
          icon={icon}
          label={routeName}
          variant={foreground.buttonVariant}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  titles: { flex: 1 },
});
