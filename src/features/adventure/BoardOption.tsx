import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Board } from '../../domain/boards/Board';
import { BoardThumbnail } from '../../ui/illustrations/board/BoardThumbnail';
import { Icon } from '../../ui/primitives/Icon';
import { PressableBase } from '../../ui/primitives/PressableBase';
import { Typography } from '../../ui/primitives/Typography';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { radii } from '../../ui/theme/radii';
import { spacing } from '../../ui/theme/spacing';
import { useIsSmallScreen } from '../../ui/theme/useIsSmallScreen';
import { useIsTextLarge } from '../../ui/theme/useIsTextLarge';
import type { BoardStatus } from './describeBoardStatus';

const THUMBNAIL_SIZE = 88;
const SMALL_THUMBNAIL_SIZE = 64;

interface BoardOptionProps {
  board: Board;
  status: BoardStatus;
  isActive: boolean;
  onPress: () => void;
}

export function BoardOption({ board, status, isActive, onPress }: BoardOptionProps): ReactElement {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const thumbnailSize = useIsSmallScreen() ? SMALL_THUMBNAIL_SIZE : THUMBNAIL_SIZE;
  const optionStyle = [styles.option, !isTextLarge && styles.inlineOption];
  const content = (
    <>
      <View style={[styles.thumbnail, { width: thumbnailSize }]}>
        <BoardThumbnail board={board} width={thumbnailSize} height={thumbnailSize} />
      </View>
      <View style={!isTextLarge && styles.flexible}>
        <Typography variant="bodyStrong">{board.name}</Typography>
        <Typography variant="caption" tone="secondary">
          {board.description}
        </Typography>
        <View style={styles.status}>
          <Icon name={status.icon} size="xs" tone={status.tone} />
          <Typography variant="caption" weight="semibold" tone={status.tone} style={styles.flexible}>
            {status.text}
          </Typography>
        </View>
      </View>
    </>
  );

  if (!status.isSelectable) {
    return (
      <View accessible style={optionStyle}>
        {content}
      </View>
    );
  }
  return (
    <PressableBase
      label={`${board.name}. ${board.description} ${status.text}`}
      onPress={onPress}
      style={[optionStyle, isActive && styles.activeOption]}
    >
      {content}
      {!isTextLarge && (
        <Icon name={isActive ? 'check' : 'chevron-right'} tone={isActive ? 'accent' : 'secondary'} />
      )}
    </PressableBase>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  option: {
    gap: spacing.md,
    marginHorizontal: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.xl,
  },
  inlineOption: { flexDirection: 'row', alignItems: 'center' },
  activeOption: { backgroundColor: colours.accentContainer },
  thumbnail: { overflow: 'hidden', borderRadius: radii.md },
  flexible: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.xs },
}));
