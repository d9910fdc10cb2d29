import type { ReactElement } from 'react';
import { buyCosmetic, equipCosmetic, unequipSlot } from '../../services/cosmetics/cosmeticWrites';
import { useToast } from '../../ui/overlays/useToast';
import { Button } from '../../ui/primitives/Button';
import { useIsTextLarge } from '../../ui/theme/useIsTextLarge';
import { useRequirePro } from '../paywall';
import { useServiceAction } from '../session';
import { CoinPrice } from './CoinPrice';
import type { WardrobeItem } from './listWardrobeItems';
import { SLOT_LABELS } from './slotLabels';

/** The button that buys, equips, unequips or unlocks `item`, depending on its status. */
export function ItemAction({ item }: { item: WardrobeItem }): ReactElement | null {
  const { runAction } = useServiceAction();
  const { showToast } = useToast();
  const requirePro = useRequirePro();
  const isTextLarge = useIsTextLarge();
  const { id, name, slot, coinPrice, status } = item;
  const labels = SLOT_LABELS[slot];

  if (id === undefined && status === 'equipped') return null;
  if (id === undefined || status === 'equipped') {
    const unequipItem = (): void => runAction((context) => unequipSlot(context, slot));
    return <Button label={labels.unequip} variant="secondary" onPress={unequipItem} />;
  }

  const equipItem = (): void => runAction((context) => equipCosmetic(context, id));
  const buyItem = (): void =>
    runAction(async (context) => {
      await buyCosmetic(context, id);
      context.haptics.playEffect('success');
      showToast({ message: `${name} added to your wardrobe`, tone: 'success' });
    });

  switch (status) {
    case 'owned':
      return <Button label={`${labels.equipVerb} ${name}`} onPress={equipItem} />;
    case 'lapsed':
      return <Button label="Renew Pro" icon="lock" onPress={() => requirePro('cosmetic', equipItem)} />;
    case 'premium':
      return <Button label="Unlock with Pro" icon="lock" onPress={() => requirePro('cosmetic')} />;
    case 'affordable':
    case 'unaffordable':
      return (
        <Button
          label={isTextLarge ? 'Get for' : `Get ${name} for`}
          aria-label={`Get ${name} for ${coinPrice} coins`}
          trailing={<CoinPrice coinPrice={coinPrice} variant="bodyStrong" tone="onAccent" />}
          isDisabled={status === 'unaffordable'}
          onPress={buyItem}
        />
      );
  }
}
