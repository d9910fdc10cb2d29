import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { COSMETICS } from '../../domain/cosmetics/cosmeticCatalogue';
import type { Inventory } from '../../domain/cosmetics/inventory';
import type { RootNavigation } from '../../navigation/routes';
import { getWardrobe } from '../../services/cosmetics/getWardrobe';
import { IconButton } from '../../ui/primitives/IconButton';
import { useServiceQuery } from '../session';

function canAffordFirstItem({ coins, ownedCosmetics }: Inventory): boolean {
  return (
    ownedCosmetics.length === 0 &&
    COSMETICS.some(({ isPremium, coinPrice }) => !isPremium && coinPrice <= coins)
  );
}

/** Opens the Wardrobe. It takes the accent colour while the user can afford a first item. */
export function WardrobeButton(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { data: isHighlighted } = useServiceQuery(['canAffordFirstItem'], async (context) =>
    canAffordFirstItem(await getWardrobe(context)),
  );
  return (
    <IconButton
      icon="shopping-bag"
      label="Wardrobe"
      variant={isHighlighted ? 'accent' : 'surface'}
      onPress={() => navigation.navigate('Wardrobe')}
    />
  );
}
