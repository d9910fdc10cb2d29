import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { Board } from '../../domain/boards/Board';
import type { EquippedCosmetics } from '../../domain/cosmetics/Cosmetic';
import { Avatar } from '../../ui/illustrations/avatar/Avatar';
import { BoardThumbnail } from '../../ui/illustrations/board/BoardThumbnail';
import { radii } from '../../ui/theme/radii';
import { spacing } from '../../ui/theme/spacing';
import { useIsTextLarge } from '../../ui/theme/useIsTextLarge';
import { ItemTile } from './ItemTile';
import type { WardrobeItem } from './listWardrobeItems';

const COLUMN_COUNT = 3;
const LARGE_TEXT_COLUMN_COUNT = 2;
const TILE_GAP = spacing.sm;
const MAX_THUMBNAIL_HEIGHT = 88;

interface ItemGridProps {
  items: WardrobeItem[];
  previewCosmetics: EquippedCosmetics;
  board: Board;
  onSelect: (item: WardrobeItem) => void;
}

export function ItemGrid({ items, previewCosmetics, board, onSelect }: ItemGridProps): ReactElement {
  const columnCount = useIsTextLarge() ? LARGE_TEXT_COLUMN_COUNT : COLUMN_COUNT;
  const gridWidth = useSafeAreaFrame().width - 2 * spacing.gutter;
  const tileWidth = Math.floor((gridWidth - (columnCount - 1) * TILE_GAP) / columnCount);
  const thumbnailWidth = tileWidth - 2 * spacing.sm;
  const thumbnailHeight = Math.min(thumbnailWidth, MAX_THUMBNAIL_HEIGHT);
  return (
    <View role="radiogroup" aria-label="Items to try on" style={styles.grid}>
      {items.map((item) => (
        <ItemTile
          key={item.name}
          item={item}
          width={tileWidth}
          isSelected={previewCosmetics[item.slot] === item.id}
          onPress={() => onSelect(item)}
        >
          {item.slot === 'theme' ? (
            <View style={styles.thumbnail}>
              <BoardThumbnail
                board={board}
                themeId={item.id}
                width={thumbnailWidth}
                height={thumbnailHeight}
              />
            </View>
          ) : (
            <Avatar cosmetics={{ ...previewCosmetics, [item.slot]: item.id }} size={thumbnailHeight} />
          )}
        </ItemTile>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
  thumbnail: { overflow: 'hidden', borderRadius: radii.sm },
});
