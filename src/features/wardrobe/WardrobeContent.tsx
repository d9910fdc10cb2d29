import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { getBoard } from '../../domain/boards/boardCatalogue';
import type { Wardrobe } from '../../services/cosmetics/getWardrobe';
import { useBoardStyle } from '../../ui/illustrations/board/useBoardStyle';
import { LANDSCAPE_FOREGROUNDS } from '../../ui/illustrations/landscape/landscapePalette';
import { ActionFooter } from '../../ui/primitives/ActionFooter';
import { Screen } from '../../ui/primitives/Screen';
import { ScreenHeader } from '../../ui/primitives/ScreenHeader';
import { spacing } from '../../ui/theme/spacing';
import { useTimeOfDay } from '../session';
import { CoinBalance } from './CoinBalance';
import { getItemCaption } from './getItemCaption';
import { ItemAction } from './ItemAction';
import { ItemGrid } from './ItemGrid';
import { NegativeBalanceBanner } from './NegativeBalanceBanner';
import { SlotTabs } from './SlotTabs';
import { useItemSelection } from './useItemSelection';
import { WardrobePreview } from './WardrobePreview';

interface WardrobeContentProps {
  wardrobe: Wardrobe;
  onBack: () => void;
}

export function WardrobeContent({ wardrobe, onBack }: WardrobeContentProps): ReactElement {
  const { slot, items, selectedItem, previewCosmetics, selectSlot, selectItem } = useItemSelection(wardrobe);
  const { coins } = wardrobe;
  const board = getBoard(wardrobe.activeBoardId);
  const boardStyle = useBoardStyle(board, previewCosmetics.theme);
  const timeOfDay = useTimeOfDay();
  const isBoardShown = slot === 'theme';
  const foreground = isBoardShown
    ? { text: boardStyle.headerTextColour, statusBarStyle: boardStyle.statusBarStyle }
    : LANDSCAPE_FOREGROUNDS[timeOfDay];

  return (
    <Screen edges={[]} statusBarStyle={foreground.statusBarStyle}>
      <WardrobePreview
        cosmetics={previewCosmetics}
        expression={selectedItem ? 'happy' : 'idle'}
        timeOfDay={timeOfDay}
        board={isBoardShown ? board : null}
        header={
          <ScreenHeader
            title="Wardrobe"
            titleColour={foreground.text}
            onBack={onBack}
            trailing={<CoinBalance coins={coins} />}
          />
        }
      />
      <SlotTabs selectedSlot={slot} onSelect={selectSlot} />
      <ScrollView key={slot} contentContainerStyle={styles.items}>
        {coins < 0 && <NegativeBalanceBanner />}
        <ItemGrid items={items} previewCosmetics={previewCosmetics} board={board} onSelect={selectItem} />
      </ScrollView>
      <ActionFooter hasDivider caption={getItemCaption(selectedItem, coins)}>
        {selectedItem && <ItemAction item={selectedItem} />}
      </ActionFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  items: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
