import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { isAreaActive } from '../../domain/areas/areaChanges';
import { formatCount } from '../../domain/text/formatCount';
import type { AreaSummary } from '../../services/areas/areaQueries';
import { ActionSheet } from '../../ui/overlays/ActionSheet';
import { IconButton } from '../../ui/primitives/IconButton';
import { LargeTitleHeader } from '../../ui/primitives/LargeTitleHeader';
import { ListGroup } from '../../ui/primitives/ListGroup';
import { ListRow } from '../../ui/primitives/ListRow';
import { spacing } from '../../ui/theme/spacing';
import { ArchivedAreasSheet } from './ArchivedAreasSheet';
import { AreaFormSheet } from './AreaFormSheet';
import { AreaGrid } from './AreaGrid';
import { getNewAreaFields } from './getNewAreaFields';
import { ReorderAreasSheet } from './ReorderAreasSheet';

type SheetName = 'new' | 'menu' | 'reorder' | 'archived';

interface AreasOverviewProps {
  summaries: readonly AreaSummary[];
  onOpenArea: (areaId: string) => void;
}

export function AreasOverview({ summaries, onOpenArea }: AreasOverviewProps): ReactElement {
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const activeSummaries = summaries.filter(({ area }) => isAreaActive(area));
  const archivedSummaries = summaries.filter(({ area }) => !isAreaActive(area));
  const activeAreas = activeSummaries.map(({ area }) => area);
  const openTaskCount = activeSummaries.reduce((count, summary) => count + summary.openTaskCount, 0);

  function closeSheet(): void {
    setSheetName(null);
  }

  return (
    <>
      <LargeTitleHeader
        title="Areas"
        caption={openTaskCount === 0 ? 'No open tasks' : formatCount(openTaskCount, 'open task')}
        trailing={
          <>
            <IconButton icon="folder-plus" label="New area" onPress={() => setSheetName('new')} />
            <IconButton icon="more-horizontal" label="Manage areas" onPress={() => setSheetName('menu')} />
          </>
        }
      />
      <AreaGrid summaries={activeSummaries} onOpenArea={onOpenArea} />
      {archivedSummaries.length > 0 && (
        <ListGroup style={styles.archivedGroup}>
          <ListRow
            icon="archive"
            label="Archived"
            value={String(archivedSummaries.length)}
            onPress={() => setSheetName('archived')}
          />
        </ListGroup>
      )}
      <ActionSheet
        isOpen={sheetName === 'menu'}
        title="Manage areas"
        onClose={closeSheet}
        actions={[
          { label: 'Reorder areas', icon: 'list', onPress: () => setSheetName('reorder') },
          { label: 'Archived areas', icon: 'archive', onPress: () => setSheetName('archived') },
        ]}
      />
      {sheetName === 'new' && (
        <AreaFormSheet initialFields={getNewAreaFields(activeAreas)} onClose={closeSheet} />
      )}
      <ReorderAreasSheet areas={activeAreas} isOpen={sheetName === 'reorder'} onClose={closeSheet} />
      <ArchivedAreasSheet
        summaries={archivedSummaries}
        isOpen={sheetName === 'archived'}
        onClose={closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  archivedGroup: { marginTop: spacing.xl, marginHorizontal: spacing.gutter },
});
