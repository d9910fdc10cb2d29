import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { MatchCandidate } from '../../domain/rescan/MatchCandidate';
import { setMatchIgnored } from '../../domain/review/lineEdits';
import { isLineKept } from '../../domain/review/lineOutcome';
import type { ReviewLine } from '../../domain/review/Review';
import { Icon } from '../../ui/primitives/Icon';
import { PressableBase } from '../../ui/primitives/PressableBase';
import { Typography } from '../../ui/primitives/Typography';
import { useAreas } from '../tasks';
import { LineNote } from './LineNote';
import { formatMatchNote } from './reviewLabels';
import { useReviewActions } from './reviewStore';

interface MatchNoteProps {
  line: ReviewLine;
  match: MatchCandidate;
}

/** Names the task that a line matches. On a kept line, a press switches between that task and a new one. */
export function MatchNote({ line, match }: MatchNoteProps): ReactElement | null {
  const { editLine } = useReviewActions();
  const area = useAreas().data?.find(({ id }) => id === match.areaId);
  if (!area) return null;

  const note = formatMatchNote(line, match, area.name);
  const content = (
    <>
      <Icon name="link" size="xs" tone="secondary" /> {note}
    </>
  );
  if (!isLineKept(line)) return <LineNote>{content}</LineNote>;

  const actionLabel = line.isMatchIgnored ? 'Use that task instead' : 'Add as new instead';
  return (
    <PressableBase
      label={`${line.title}. ${note}. ${actionLabel}`}
      onPress={() => editLine(line.id, (current) => setMatchIgnored(current, !current.isMatchIgnored))}
      style={styles.button}
    >
      <Typography variant="caption" tone="secondary">
        {content}
      </Typography>
      <Typography variant="caption" weight="medium" tone="accent">
        {actionLabel}
      </Typography>
    </PressableBase>
  );
}

const styles = StyleSheet.create({ button: { maxWidth: '100%' } });
