import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { isReadingLegible } from '../../domain/review/isReadingLegible';
import { isLineKept } from '../../domain/review/lineOutcome';
import { MAX_CHECKLIST_LINE_COUNT } from '../../domain/scan/Checklist';
import { formatCount } from '../../domain/text/formatCount';
import { Banner } from '../../ui/primitives/Banner';
import { spacing } from '../../ui/theme/spacing';
import { useReviewStore } from './reviewStore';

/** Describes the page as it was scanned, so an edit never moves the list. */
export function ReviewBanners(): ReactElement {
  const { lines, omittedLineCount } = useReviewStore().getInitialState();
  const hasMatches = lines.some((line) => line.match);
  const matchMessage = lines.some(isLineKept)
    ? 'Some of these are already in your plan, so they won’t be added twice.'
    : 'Nothing new on this page. These tasks are all in your plan already.';
  return (
    <>
      {hasMatches && <Banner icon="link" message={matchMessage} style={styles.banner} />}
      {!hasMatches && !isReadingLegible(lines, []) && (
        <Banner
          tone="warning"
          icon="camera"
          message="This page was hard to read. Check each line, or retake it closer and in better light."
          style={styles.banner}
        />
      )}
      {omittedLineCount > 0 && (
        <Banner
          tone="warning"
          message={`${formatCount(omittedLineCount, 'line')} left out. One scan holds the first ${MAX_CHECKLIST_LINE_COUNT}.`}
          style={styles.banner}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ banner: { marginTop: spacing.sm } });
