import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { BOARDS, getBoard } from '../../domain/boards/boardCatalogue';
import type { EquippedCosmetics } from '../../domain/cosmetics/Cosmetic';
import { isActiveBoardFrozen } from '../../domain/rewards/boardProgress';
import { formatCount } from '../../domain/text/formatCount';
import { type AdventureProgress, recordBoardVisit } from '../../services/rewards/boardVisits';
import { Avatar } from '../../ui/illustrations/avatar/Avatar';
import { BoardMap } from '../../ui/illustrations/board/BoardMap';
import { BOARD_AVATAR_SIZE } from '../../ui/illustrations/board/layout/viewport';
import { useBoardStyle } from '../../ui/illustrations/board/useBoardStyle';
import { useElementSize } from '../../ui/illustrations/board/useElementSize';
import { Screen } from '../../ui/primitives/Screen';
import { Typography } from '../../ui/primitives/Typography';
import { spacing } from '../../ui/theme/spacing';
import { useTabBarClearance } from '../../ui/theme/useTabBarClearance';
import { useIsPro, useServiceContext } from '../session';
import { AdventureHeader } from './AdventureHeader';
import { describeMap } from './describeMap';
import { FrozenBoardCard } from './FrozenBoardCard';

/** Keeps the avatar on the first nodes above the Undo toast of the tick that moved it. */
const TOAST_CLEARANCE = spacing.lg;

interface AdventureContentProps {
  progress: AdventureProgress;
  cosmetics: EquippedCosmetics;
  /** While true, the avatar waits where the user last saw it. */
  isPreloading: boolean;
}

export function AdventureContent({ progress, cosmetics, isPreloading }: AdventureContentProps): ReactElement {
  const context = useServiceContext();
  const isPro = useIsPro();
  const board = getBoard(progress.activeBoardId);
  const isFrozen = isActiveBoardFrozen(progress, { boards: BOARDS, isPro });
  const boardStyle = useBoardStyle(board, cosmetics.theme, isFrozen);
  const tabBarClearance = useTabBarClearance();
  const [headerSize, handleHeaderLayout] = useElementSize();
  const [frozenCardSize, handleFrozenCardLayout] = useElementSize();
  const previousNodeIndex = isFrozen
    ? progress.nodeIndex
    : Math.min(progress.visitedNodeIndex, progress.nodeIndex);

  useEffect(() => {
    if (!isPreloading) void recordBoardVisit(context, progress);
  }, [context, progress, isPreloading]);

  return (
    <Screen edges={[]} statusBarStyle={boardStyle.statusBarStyle}>
      <BoardMap
        board={board}
        themeId={cosmetics.theme}
        nodeIndex={isPreloading ? previousNodeIndex : progress.nodeIndex}
        previousNodeIndex={previousNodeIndex}
        onHopEnd={() => context.haptics.playEffect('selection')}
        avatar={
          <Avatar cosmetics={cosmetics} expression={isFrozen ? 'asleep' : 'idle'} size={BOARD_AVATAR_SIZE} />
        }
        caption={
          !isFrozen && (
            <Typography variant="caption" weight="semibold">
              {formatCount(progress.remainingTaskCount, 'task')} to move on
            </Typography>
          )
        }
        isFrozen={isFrozen}
        topInset={headerSize.height}
        bottomInset={tabBarClearance + (isFrozen ? frozenCardSize.height : TOAST_CLEARANCE)}
        aria-label={describeMap(board, progress.nodeIndex)}
      />
      <View style={[styles.overlay, { paddingBottom: tabBarClearance }]}>
        <AdventureHeader progress={progress} boardStyle={boardStyle} onLayout={handleHeaderLayout} />
        {isFrozen && <FrozenBoardCard onLayout={handleFrozenCardLayout} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, justifyContent: 'space-between', pointerEvents: 'box-none' },
});
