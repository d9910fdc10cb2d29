import type { ReactElement } from 'react';
import type { Area } from '../../domain/areas/Area';
import { formatCount } from '../../domain/text/formatCount';
import type { AreaSummary } from '../../services/areas/areaQueries';
import { unarchiveArea } from '../../services/areas/areaWrites';
import { Sheet } from '../../ui/overlays/Sheet';
import { Button } from '../../ui/primitives/Button';
import { EmptyState } from '../../ui/primitives/EmptyState';
import { IconTile } from '../../ui/primitives/IconTile';
import { ListRow } from '../../ui/primitives/ListRow';
import { useServiceAction, useUndoToast } from '../session';

interface ArchivedAreasSheetProps {
  summaries: readonly AreaSummary[];
  isOpen: boolean;
  onClose: () => void;
}

export function ArchivedAreasSheet({ summaries, ...sheetProps }: ArchivedAreasSheetProps): ReactElement {
  const { runAction } = useServiceAction();
  const showUndoToast = useUndoToast();

  function unarchiveWithUndo({ id, name }: Area): void {
    runAction(async (context) => {
      await unarchiveArea(context, id);
      sheetProps.onClose();
      showUndoToast(`${name} unarchived`);
    });
  }

  return (
    <Sheet {...sheetProps} title="Archived areas" hasGutter={false}>
      {summaries.length === 0 && (
        <EmptyState
          icon="archive"
          title="Nothing archived"
          message="Archive an area from its menu to put its tasks away without deleting them."
        />
      )}
      {summaries.map(({ area, openTaskCount }) => (
        <ListRow
          key={area.id}
          label={area.name}
          subtitle={formatCount(openTaskCount, 'open task')}
          leading={<IconTile icon={area.icon} areaColour={area.colour} />}
          trailing={
            <Button
              label="Unarchive"
              aria-label={`Unarchive ${area.name}`}
              variant="secondary"
              size="small"
              onPress={() => unarchiveWithUndo(area)}
            />
          }
        />
      ))}
    </Sheet>
  );
}
