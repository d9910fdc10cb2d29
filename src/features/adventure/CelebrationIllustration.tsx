import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-svg';
import { getBoard } from '../../domain/boards/boardCatalogue';
import { BoardThumbnail } from '../../ui/illustrations/board/BoardThumbnail';
import { DecorativeSvg } from '../../ui/illustrations/DecorativeSvg';
import { PALETTE } from '../../ui/illustrations/illustrationPalette';
import { Sparkle } from '../../ui/illustrations/Sparkle';
import { radii } from '../../ui/theme/radii';
import { UserAvatar } from '../avatar';

const SIZE = 80;
const AVATAR_SIZE = 64;

/** The landmark of a finished board, or otherwise the cheering avatar. */
export function CelebrationIllustration({
  finishedBoardId,
}: {
  finishedBoardId: string | null;
}): ReactElement {
  if (finishedBoardId !== null) {
    return (
      <View style={styles.thumbnail}>
        <BoardThumbnail board={getBoard(finishedBoardId)} width={SIZE} height={SIZE} />
      </View>
    );
  }
  return (
    <View>
      <DecorativeSvg width={SIZE} height={SIZE}>
        <Circle cx={40} cy={42} r={35} fill={PALETTE.goldLight} />
        <Sparkle x={7} y={9} radius={7} colour={PALETTE.gold} />
        <Sparkle x={75} y={13} radius={5} colour={PALETTE.white} />
        <Sparkle x={5} y={71} radius={4} colour={PALETTE.white} />
      </DecorativeSvg>
      <View style={styles.avatar}>
        <UserAvatar expression="happy" size={AVATAR_SIZE} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { overflow: 'hidden', borderRadius: radii.md },
  avatar: { position: 'absolute', inset: (SIZE - AVATAR_SIZE) / 2 },
});
