import { type ReactElement, useState } from 'react';
import type { Area } from '../../domain/areas/Area';
import { archiveArea } from '../../services/areas/areaWrites';
import { ActionSheet } from '../../ui/overlays/ActionSheet';
import { useServiceAction, useUndoToast } from '../session';
import { AreaFormSheet } from './AreaFormSheet';

interface AreaMenuProps {
  /** Null while the menu is closed. */
  area: Area | null;
  onClose: () => void;
  onArchived?: () => void;
}

export function AreaMenu({ area, onClose, onArchived }: AreaMenuProps): ReactElement {
  const [editedArea, setEditedArea] = useState<Area | null>(null);
  const { runAction } = useServiceAction();
  const showUndoToast = useUndoToast();

  function archiveWithUndo({ id, name }: Area): void {
    runAction(async (context) => {
      await archiveArea(context, id);
      showUndoToast(`${name} archived`);
      onArchived?.();
    });
  }

  return (
    <>
      {area && (
        <ActionSheet
          isOpen
          title={area.name}
          onClose={onClose}
          actions={[
            {
              label: 'Edit area',
              subtitle: 'Name, colour and icon',
              icon: 'edit-2',
              onPress: () => setEditedArea(area),
            },
            {
              label: 'Archive area',
              subtitle: 'Hides its tasks and deletes nothing',
              icon: 'archive',
              onPress: () => archiveWithUndo(area),
            },
          ]}
        />
      )}
      {editedArea && (
        <AreaFormSheet
          areaId={editedArea.id}
          initialFields={editedArea}
          onClose={() => setEditedArea(null)}
        />
      )}
    </>
  );
}
