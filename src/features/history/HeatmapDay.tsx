import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatIsoDate } from '../../domain/dates/dateLabels';
import type { IsoDate } from '../../domain/dates/isoDate';
import { MAX_MOMENTUM } from '../../domain/momentum/momentum';
import { PressableBase } from '../../ui/primitives/PressableBase';
import { Typography } from '../../ui/primitives/Typography';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { layout } from '../../ui/theme/layout';
import { radii } from '../../ui/theme/radii';
import { MAX_HEADER_FONT_SCALE } from '../../ui/theme/textVariants';
import { useTheme } from '../../ui/theme/useTheme';
import { useSession } from '../session';
import { getHeatmapBand } from './heatmapBands';

const FILL_INSET = 3;
const TODAY_OUTLINE_WIDTH = 1.5;

interface HeatmapDayProps {
  date: IsoDate;
  /** Undefined for a date before the first launch or after today. */
  total: number | undefined;
  onPress: () => void;
}

export function HeatmapDay({ date, total, onPress }: HeatmapDayProps): ReactElement {
  const styles = useStyles();
  const { heatmapLevels } = useTheme();
  const isToday = useSession((state) => state.today === date);
  const dayNumber = formatIsoDate(date, 'd');

  if (total === undefined) {
    return (
      <View aria-hidden style={styles.cell}>
        <Typography variant="bodySmall" tone="secondary" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {dayNumber}
        </Typography>
      </View>
    );
  }

  const { fill, text } = heatmapLevels[getHeatmapBand(total).levelIndex];
  const labelParts = [formatIsoDate(date, 'EEEE d MMMM'), isToday && 'today', `${total} of ${MAX_MOMENTUM}`];
  return (
    <PressableBase label={labelParts.filter(Boolean).join(', ')} onPress={onPress} style={styles.cell}>
      <View style={[styles.fill, { backgroundColor: fill }]} />
      {isToday && <View style={styles.todayOutline} />}
      <Typography
        variant="label"
        weight="semibold"
        colour={text}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      >
        {dayNumber}
      </Typography>
    </PressableBase>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  cell: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    height: layout.minTouchTarget,
  },
  fill: { position: 'absolute', inset: FILL_INSET, borderRadius: radii.md },
  todayOutline: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.md + FILL_INSET,
    borderWidth: TODAY_OUTLINE_WIDTH,
    borderColor: colours.text,
  },
}));
