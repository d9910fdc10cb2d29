import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RootNavigation } from '../../navigation/routes';
import type { ServiceContext } from '../../services/ServiceContext';
import { ListGroup } from '../../ui/primitives/ListGroup';
import { ListRow } from '../../ui/primitives/ListRow';
import { SectionLabel } from '../../ui/primitives/SectionLabel';
import { spacing } from '../../ui/theme/spacing';
import { useDraftRegistration, useServiceAction } from '../session';
import { DELETE_FAILURE_MESSAGE, useDeleteAllFlow } from './useDeleteAllFlow';
import { useExportFlow } from './useExportFlow';
import { RESTORE_FAILURE_MESSAGE, useRestoreFlow } from './useRestoreFlow';

export function DataSettingsSection(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const runExportFlow = useExportFlow();
  const runRestoreFlow = useRestoreFlow();
  const runDeleteAllFlow = useDeleteAllFlow();
  // The three rows share one action, so no flow starts while another runs.
  const { runAction, isPending } = useServiceAction();
  useDraftRegistration(isPending);

  /** The screens below Settings can show an area or a task that the restore removed. */
  async function restoreAndResetNavigation(context: ServiceContext): Promise<void> {
    if (await runRestoreFlow(context)) navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
  }

  return (
    <View>
      <SectionLabel label="Your data" />
      <ListGroup>
        <ListRow icon="share" label="Export data" onPress={() => runAction(runExportFlow)} />
        <ListRow
          icon="download"
          label="Restore from an export"
          onPress={() => runAction(restoreAndResetNavigation, { failureMessage: RESTORE_FAILURE_MESSAGE })}
        />
      </ListGroup>
      <ListGroup style={styles.deleteGroup}>
        <ListRow
          icon="trash-2"
          label="Delete all data"
          tone="danger"
          onPress={() => runAction(runDeleteAllFlow, { failureMessage: DELETE_FAILURE_MESSAGE })}
        />
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({ deleteGroup: { marginTop: spacing.lg } });
