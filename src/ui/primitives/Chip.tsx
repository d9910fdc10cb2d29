import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { layout } from '../theme/layout';
import { radii } from '../theme/radii';
import { spacing } from '../theme/spacing';
import { Icon, type IconName } from './Icon';
import { PressableBase } from './PressableBase';
import { Typography } from './Typography';

const BACKGROUND_INSET = (layout.minTouchTarget - layout.compactControlSize) / 2;

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  iconColour?: string;
  isSelected?: boolean;
  /** A `radio` or `checkbox` chip reports `isSelected` to screen readers. */
  role?: 'button' | 'radio' | 'checkbox';
  hasDropdown?: boolean;
  /** Adds a second button, named "Remove <label>". */
  onRemove?: () => void;
  isDisabled?: boolean;
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  iconColour,
  isSelected = false,
  role = 'button',
  hasDropdown = false,
  onRemove,
  isDisabled,
  'aria-label': accessibleName,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const tone = isSelected ? 'accent' : 'primary';
  return (
    <View style={styles.chip}>
      <View style={[styles.background, isSelected && styles.selectedBackground]} />
      <PressableBase
        label={accessibleName ?? label}
        role={role}
        aria-checked={role === 'button' ? undefined : isSelected}
        isDisabled={isDisabled}
        onPress={onPress}
        style={[styles.content, onRemove && styles.removableContent]}
      >
        {icon && <Icon name={icon} size="sm" tone={tone} colour={iconColour} />}
        <Typography variant="label" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Typography>
        {hasDropdown && <Icon name="chevron-down" size="sm" tone={tone} />}
      </PressableBase>
      {onRemove && (
        <PressableBase
          label={`Remove ${label}`}
          isDisabled={isDisabled}
          onPress={onRemove}
          style={styles.removeButton}
        >
          <Icon name="x" size="sm" tone={tone} />
        </PressableBase>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  chip: { flexDirection: 'row', flexShrink: 1, maxWidth: '100%' },
  background: {
    position: 'absolute',
    top: BACKGROUND_INSET,
    bottom: BACKGROUND_INSET,
    left: 0,
    right: 0,
    borderRadius: radii.md,
    backgroundColor: colours.surfaceRaised,
  },
  selectedBackground: { backgroundColor: colours.accentContainer },
  content: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  removableContent: { paddingRight: 0 },
  label: { flexShrink: 1 },
  // The touch target extends into the gap between chips, which keeps the drawn chip compact.
  removeButton: { justifyContent: 'center', paddingLeft: spacing.sm, marginRight: -spacing.sm },
}));
