import { type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ProgressSummary } from '../../services/rewards/getProgress';
import type { BoardStyle } from '../../ui/illustrations/board/palettes/getBoardStyle';
import { IconButton } from '../../ui/primitives/IconButton';
import { spacing } from '../../ui/theme/spacing';
import { CoinBalance, NegativeBalanceBanner, WardrobeButton } from '../wardrobe';
import { BoardPicker } from './BoardPicker';
import { BoardTitleButton } from './BoardTitleButton';
import { LevelMeter } from './LevelMeter';
import { RewardsSheet } from './RewardsSheet';

interface AdventureHeaderProps {
  progress: ProgressSummary;
  boardStyle: BoardStyle;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function AdventureHeader({ progress, boardStyle, onLayout }: AdventureHeaderProps): ReactElement {
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const [openSheet, setOpenSheet] = useState<'boards' | 'rewards' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <View onLayout={onLayout} style={[styles.header, { paddingTop }]}>
      <View style={styles.row}>
        <LevelMeter xp={progress.xp} />
        <CoinBalance coins={progress.coins} />
        <WardrobeButton />
      </View>
      {progress.coins < 0 && <NegativeBalanceBanner />}
      <View style={styles.row}>
        <BoardTitleButton
          progress={progress}
          colour={boardStyle.headerTextColour}
          onPress={() => setOpenSheet('boards')}
        />
        <IconButton
          icon="help-circle"
          label="How rewards work"
          variant={boardStyle.isDark ? 'overDarkScene' : 'overLightScene'}
          onPress={() => setOpenSheet('rewards')}
        />
      </View>
      <BoardPicker progress={progress} isOpen={openSheet === 'boards'} onClose={closeSheet} />
      <RewardsSheet isOpen={openSheet === 'rewards'} onClose={closeSheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
});
