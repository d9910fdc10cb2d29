import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Board } from '../../domain/boards/Board';
import type { EquippedCosmetics } from '../../domain/cosmetics/Cosmetic';
import { Avatar } from '../../ui/illustrations/avatar/Avatar';
import type { AvatarExpression } from '../../ui/illustrations/avatar/AvatarExpression';
import { BoardThumbnail } from '../../ui/illustrations/board/BoardThumbnail';
import { Landscape } from '../../ui/illustrations/landscape/Landscape';
import type { TimeOfDay } from '../../ui/illustrations/landscape/timeOfDay';
import { radii } from '../../ui/theme/radii';
import { spacing } from '../../ui/theme/spacing';
import { useTheme } from '../../ui/theme/useTheme';

const HEADER_HEIGHT = 52;
/** Relative to the screen's height. */
const AVATAR_SIZE_RATIO = 0.19;
/** On a board the avatar is smaller and stands to the left, clear of the landmark. */
const BOARD_AVATAR_SCALE = 0.62;

interface WardrobePreviewProps {
  cosmetics: EquippedCosmetics;
  expression: AvatarExpression;
  timeOfDay: TimeOfDay;
  /** Replaces the landscape with this board in the theme of `cosmetics`. */
  board: Board | null;
  header: ReactNode;
}

export function WardrobePreview({
  cosmetics,
  expression,
  timeOfDay,
  board,
  header,
}: WardrobePreviewProps): ReactElement {
  const { colours } = useTheme();
  const { top } = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const avatarSize = Math.round(frame.height * AVATAR_SIZE_RATIO);
  const size = { width: frame.width, height: top + HEADER_HEIGHT + avatarSize + spacing.xl };
  return (
    <View style={[styles.preview, board && styles.boardPreview, size, { paddingTop: top }]}>
      <View style={StyleSheet.absoluteFill}>
        {board ? (
          <BoardThumbnail board={board} themeId={cosmetics.theme} topInset={top + HEADER_HEIGHT} {...size} />
        ) : (
          <Landscape timeOfDay={timeOfDay} backgroundColour={colours.background} {...size} />
        )}
      </View>
      {header}
      <View style={board ? styles.boardAvatar : styles.landscapeAvatar}>
        <Avatar
          cosmetics={cosmetics}
          expression={expression}
          size={board ? avatarSize * BOARD_AVATAR_SCALE : avatarSize}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { marginBottom: spacing.xs },
  boardPreview: {
    overflow: 'hidden',
    borderBottomLeftRadius: radii.xl,
    borderBottomRightRadius: radii.xl,
  },
  landscapeAvatar: { position: 'absolute', bottom: spacing.xl, alignSelf: 'center' },
  boardAvatar: { position: 'absolute', bottom: spacing.sm, left: spacing.xxl },
});
