import type { ReactElement } from 'react';
import { useToast } from '../../ui/overlays/useToast';
import { ListRow } from '../../ui/primitives/ListRow';
import { STORE_NOTICES } from './storeNotices';
import { useStoreRequests } from './useStoreRequests';

export function RestorePurchasesRow(): ReactElement {
  const { showToast } = useToast();
  const { startRestore, activeRequest } = useStoreRequests((outcome) => showToast(STORE_NOTICES[outcome]));
  return (
    <ListRow
      icon="refresh-cw"
      label="Restore purchases"
      value={activeRequest ? 'Checking…' : undefined}
      onPress={startRestore}
    />
  );
}
