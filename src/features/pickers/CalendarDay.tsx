import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { formatIsoDate } from '../../domain/dates/dateLabels';
import type { IsoDate } from '../../domain/dates/isoDate';
import { PressableBase } from '../../ui/primitives/PressableBase';
import { Typography } from '../../ui/primitives/Typography';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { layout } from '../../ui/theme/layout';
import { radii } from '../../ui/theme/radii';
import { MAX_HEADER_FONT_SCALE } from '../../ui/theme/textVariants';
import type { Tone } from '../../ui/theme/Theme';
import { useSession } from '../session';

interface CalendarDayProps {
  date: IsoDate;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  /** Added to the name that a screen reader announces. */
  description?: string;
  /** Drawn under the number. */
  children?: ReactNode;
}

export function CalendarDay({
  date,
  isSelected,
  isDisabled,
  onPress,
  description,
  children,
}: CalendarDayProps): ReactElement {
  const styles = useStyles();
  const today = useSession((state) => state.today);
  const isToday = date === today;
  const labelParts = [
    formatIsoDate(date, 'EEEE d MMMM'),
    isToday && 'today',
    description,
    isSelected && 'selected',
  ];
  return (
    <PressableBase
      label={labelParts.filter(Boolean).join(', ')}
      feedback="highlight"
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
        <Typography
          variant={isToday || isSelected ? 'bodyStrong' : 'body'}
          tone={isSelected ? 'onAccent' : getDayTone(date, today)}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {formatIsoDate(date, 'd')}
        </Typography>
      </View>
      {children}
    </PressableBase>
  );
}

function getDayTone(date: IsoDate, today: IsoDate): Tone {
  if (date === today) return 'accent';
  return date < today ? 'secondary' : 'primary';
}

const useStyles = createThemedStyles(({ colours }) => ({
  cell: {
    alignItems: 'center',
    paddingVertical: (layout.minTouchTarget - layout.compactControlSize) / 2,
    borderRadius: radii.md,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: layout.compactControlSize,
    height: layout.compactControlSize,
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
  today: { backgroundColor: colours.accentContainer },
  selected: { backgroundColor: colours.accent },
}));
