import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_CHECKLIST_LINE_COUNT } from '../../domain/scan/Checklist';
import { formatCount } from '../../domain/text/formatCount';
import { Banner } from '../../ui/primitives/Banner';
import { spacing } from '../../ui/theme/spacing';
import { useReviewStore } from './reviewStore';

/** Describes the page as it was scanned, so an edit never moves the list. */
export function ReviewBanners(): ReactElement {
  const { lines, omittedLineCount } = useReviewStore().getInitialState();
  return (
    <>
      {lines.some((line) => line.match) && (
        <Banner
          icon="link"
          message="Some of these are already in your plan, so they won’t be added twice."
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
