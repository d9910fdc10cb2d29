import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getBoard } from '../../domain/boards/boardCatalogue';
import type { ProgressSummary } from '../../services/rewards/getProgress';
import { Icon } from '../../ui/primitives/Icon';
import { PressableBase } from '../../ui/primitives/PressableBase';
import { Typography } from '../../ui/primitives/Typography';
import { spacing } from '../../ui/theme/spacing';
import { MAX_HEADER_FONT_SCALE } from '../../ui/theme/textVariants';
import { formatStep } from './formatStep';

interface BoardTitleButtonProps {
  progress: ProgressSummary;
  colour: string;
  onPress: () => void;
}

export function BoardTitleButton({ progress, colour, onPress }: BoardTitleButtonProps): ReactElement {
  const board = getBoard(progress.activeBoardId);
  const step = formatStep(board, progress.nodeIndex);
  const subtitle = progress.cycleIndex > 0 ? `${step} · Lap ${progress.cycleIndex + 1}` : step;
  const textProps = { colour, maxFontSizeMultiplier: MAX_HEADER_FONT_SCALE };
  return (
    <PressableBase
      label={`Choose a board. ${board.name}, ${subtitle}`}
      onPress={onPress}
      style={styles.shrinkable}
    >
      <View style={styles.title}>
        <Typography
          variant="title"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.shrinkable}
          {...textProps}
        >
          {board.name}
        </Typography>
        <Icon name="chevron-down" colour={colour} />
      </View>
      <Typography variant="label" {...textProps}>
        {subtitle}
      </Typography>
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  shrinkable: { flexShrink: 1 },
});
