import { formatCount } from '../../domain/text/formatCount';
import type { WardrobeItem } from './listWardrobeItems';

/** Returns the reason why `item` is unavailable, or a hint while no item is selected. */
export function getItemCaption(item: WardrobeItem | undefined, coins: number): string | undefined {
  if (!item) return 'Tap anything to try it on.';
  switch (item.status) {
    case 'unaffordable':
      return `You need ${formatCount(item.coinPrice - coins, 'more coin')}.`;
    case 'premium':
      return `With Pro, get ${item.name} for ${formatCount(item.coinPrice, 'coin')}.`;
    case 'lapsed':
      return 'Still yours. Renew Pro to use it again.';
    default:
      return undefined;
  }
}
