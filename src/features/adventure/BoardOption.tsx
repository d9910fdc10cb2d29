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
import type { BoardStatus } from './describeBoardStatus';

const THUMBNAIL_SIZE = 88;

interface BoardOptionProps {
  board: Board;
  status: BoardStatus;
  isActive: boolean;
  onPress: () => void;
}

export function BoardOption({ board, status, isActive, onPress }: BoardOptionProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      <View style={styles.thumbnail}>
        <BoardThumbnail board={board} width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />
      </View>
      <View style={styles.texts}>
        <Typography variant="bodyStrong">{board.name}</Typography>
        <Typography variant="caption" tone="secondary">
          {board.description}
        </Typography>
        <View style={styles.status}>
          <Icon name={status.icon} size="xs" tone={status.tone} />
          <Typography variant="caption" weight="semibold" tone={status.tone} style={styles.texts}>
            {status.text}
          </Typography>
        </View>
      </View>
    </>
  );

  if (!status.isSelectable) {
    return (
      <View accessible style={styles.option}>
        {content}
      </View>
    );
  }
  return (
    <PressableBase
      label={`${board.name}, ${status.text}`}
      accessibilityHint={board.description}
      onPress={onPress}
      style={[styles.option, isActive && styles.activeOption]}
    >
      {content}
      <Icon name={isActive ? 'check' : 'chevron-right'} tone={isActive ? 'accent' : 'secondary'} />
    </PressableBase>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.xl,
  },
  activeOption: { backgroundColor: colours.accentContainer },
  thumbnail: { overflow: 'hidden', borderRadius: radii.md },
  texts: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.xs },
}));
