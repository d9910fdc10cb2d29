import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/spacing';
import type { Tone } from '../theme/Theme';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

export interface ListRowContentProps {
  label: string;
  /** Truncates a longer `label`. */
  maxLabelLineCount?: number;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  iconColour?: string;
  /** A non-interactive node in place of `icon`. */
  leading?: ReactNode;
  /** Colours the icon and the label, for example `danger`. */
  tone?: Tone;
  valueTone?: Tone;
  /** The stronger text: `label` in settings and menus, `value` in details. */
  emphasis?: 'label' | 'value';
}

export function ListRowContent({
  label,
  maxLabelLineCount,
  subtitle,
  value,
  icon,
  iconColour,
  leading,
  tone,
  valueTone,
  emphasis = 'label',
}: ListRowContentProps): ReactElement {
  const isLabelStrong = emphasis === 'label';
  return (
    <>
      {leading}
      {icon && <Icon name={icon} tone={tone ?? 'secondary'} colour={iconColour} />}
      <View style={styles.texts}>
        <View style={styles.firstLine}>
          <Typography
            variant={isLabelStrong ? 'bodyMedium' : 'body'}
            tone={tone ?? (isLabelStrong ? 'primary' : 'secondary')}
            numberOfLines={maxLabelLineCount}
            style={styles.shrinkable}
          >
            {label}
          </Typography>
          {value !== undefined && (
            <Typography
              variant={isLabelStrong ? 'bodySmall' : 'bodyMedium'}
              tone={valueTone ?? (isLabelStrong ? 'secondary' : 'primary')}
              numberOfLines={2}
              style={styles.shrinkable}
            >
              {value}
            </Typography>
          )}
        </View>
        {subtitle !== undefined && (
          <Typography variant="caption" tone="secondary">
            {subtitle}
          </Typography>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  // The value moves below the label when the two do not fit side by side.
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  shrinkable: { flexShrink: 1 },
});
