import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../domain/text/formatCount';
import { Icon } from '../../ui/primitives/Icon';
import { PressableBase } from '../../ui/primitives/PressableBase';
import { Typography } from '../../ui/primitives/Typography';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { layout } from '../../ui/theme/layout';
import { radii } from '../../ui/theme/radii';
import { spacing } from '../../ui/theme/spacing';
import { CoinPrice } from './CoinPrice';
import type { WardrobeItem } from './listWardrobeItems';
import { SLOT_LABELS } from './slotLabels';

const LOCK_BADGE_SIZE = 24;

interface ItemTileProps {
  item: WardrobeItem;
  width: number;
  isSelected: boolean;
  onPress: () => void;
  /** The thumbnail of the item. */
  children: ReactNode;
}

/** Returns null for an item that is not owned. */
function getOwnershipLabel({ id, slot, status }: WardrobeItem): string | null {
  if (status === 'equipped') return SLOT_LABELS[slot].equipped;
  if (id === undefined) return 'Free';
  return status === 'owned' || status === 'lapsed' ? 'Owned' : null;
}

export function ItemTile({ item, width, isSelected, onPress, children }: ItemTileProps): ReactElement {
  const styles = useStyles();
  const ownershipLabel = getOwnershipLabel(item);
  const isEquipped = item.status === 'equipped';
  const isLocked = item.status === 'premium' || item.status === 'lapsed';
  const description = `${item.name}, ${ownershipLabel ?? formatCount(item.coinPrice, 'coin')}`;
  return (
    <PressableBase
      role="radio"
      aria-checked={isSelected}
      label={isLocked ? `${description}, needs Pro` : description}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selectedTile, { width }]}
    >
      {children}
      <Typography
        variant="label"
        weight="semibold"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.name}
      >
        {item.name}
      </Typography>
      {ownershipLabel === null ? (
        <CoinPrice coinPrice={item.coinPrice} variant="bodySmall" tone="secondary" />
      ) : (
        <Typography
          variant="bodySmall"
          tone={isEquipped ? 'accent' : 'secondary'}
          weight={isEquipped ? 'semibold' : 'regular'}
        >
          {ownershipLabel}
        </Typography>
      )}
      {isLocked && (
        <View style={styles.lockBadge}>
          <Icon name="lock" size="xs" tone="warning" />
        </View>
      )}
    </PressableBase>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  tile: {
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    borderRadius: radii.lg,
    borderWidth: layout.borderWidth,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
  selectedTile: {
    borderColor: colours.accentForeground,
    backgroundColor: colours.accentContainer,
    boxShadow: `0 0 0 1px ${colours.accentForeground}`,
  },
  name: { maxWidth: '100%', marginTop: spacing.sm },
  lockBadge: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    width: LOCK_BADGE_SIZE,
    height: LOCK_BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colours.warningContainer,
  },
}));
