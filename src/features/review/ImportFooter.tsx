import type { ReactElement } from 'react';
import { filterByOutcome } from '../../domain/review/lineOutcome';
import { ActionFooter } from '../../ui/primitives/ActionFooter';
import { Button } from '../../ui/primitives/Button';
import { useImportQuota } from '../paywall';
import { formatImportAction, formatImportCost } from './reviewLabels';
import { useReviewState } from './reviewStore';
import { useImport } from './useImport';

export function ImportFooter(): ReactElement {
  const createCount = useReviewState((state) => filterByOutcome(state.lines, 'create').length);
  const completeCount = useReviewState((state) => filterByOutcome(state.lines, 'complete').length);
  const quota = useImportQuota();
  const { startImport, isPending } = useImport();

  const isEmpty = createCount + completeCount === 0;
  const costCaption = quota ? formatImportCost(quota.remainingCount) : undefined;
  return (
    <ActionFooter hasDivider caption={isEmpty ? 'Keep at least one line to import' : costCaption}>
      <Button
        label={formatImportAction(createCount, completeCount)}
        isDisabled={isEmpty}
        isLoading={isPending}
        onPress={startImport}
      />
    </ActionFooter>
  );
}
