import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { MatchCandidate } from '../../domain/rescan/MatchCandidate';
import { setMatchIgnored } from '../../domain/review/lineEdits';
import type { ReviewLine } from '../../domain/review/Review';
import { Icon } from '../../ui/primitives/Icon';
import { PressableBase } from '../../ui/primitives/PressableBase';
import { Typography } from '../../ui/primitives/Typography';
import { spacing } from '../../ui/theme/spacing';
import { useAreas } from '../tasks';
import { formatMatchNote } from './reviewLabels';
import { useReviewActions } from './reviewStore';

interface MatchNoteProps {
  line: ReviewLine;
  match: MatchCandidate;
}

/** Names the task that a line matches. A press switches between that task and a new one. */
export function MatchNote({ line, match }: MatchNoteProps): ReactElement | null {
  const { editLine } = useReviewActions();
  const area = useAreas().data?.find(({ id }) => id === match.areaId);
  if (!area) return null;

  const note = formatMatchNote(line, match, area.name);
  const actionLabel = line.isMatchIgnored ? 'Use existing task' : 'Add as new';
  return (
    <PressableBase
      label={`${note}. ${actionLabel}: ${line.title}`}
      onPress={() => editLine(line.id, (current) => setMatchIgnored(current, !current.isMatchIgnored))}
      style={styles.note}
    >
      <Typography variant="caption" tone="secondary">
        <Icon name="link" size="xs" tone="secondary" /> {note}
      </Typography>
      <Typography variant="caption" weight="semibold" tone="accent">
        {actionLabel}
      </Typography>
    </PressableBase>
  );
}

const styles = StyleSheet.create({ note: { maxWidth: '100%', gap: spacing.xs / 2 } });
