import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { getLineError } from '../../domain/review/lineOutcome';
import type { RootNavigation } from '../../navigation/routes';
import { isSessionOutdated, refreshSession } from '../../services/launch/refreshSession';
import { importChecklist, type ImportSummary } from '../../services/scan/importChecklist';
import type { ServiceContext } from '../../services/ServiceContext';
import { useToast } from '../../ui/overlays/useToast';
import { useRequirePro } from '../paywall';
import { useDefaultReminderOffset } from '../pickers';
import { useServiceAction } from '../session';
import { useAreas } from '../tasks';
import { getImportDestination } from './getImportDestination';
import { formatImportSummary } from './reviewLabels';
import { useReviewActions, useReviewStore } from './reviewStore';

/** Imports the Review and shows the result. After a failure or the Paywall, the lines are unchanged. */
export function useImport(): { startImport: () => void; isPending: boolean } {
  const navigation = useNavigation<RootNavigation>();
  const store = useReviewStore();
  const { activateLine, markImported } = useReviewActions();
  const { data: areas = [] } = useAreas();
  const { runAction, isPending } = useServiceAction();
  const { showToast } = useToast();
  const requirePro = useRequirePro();
  const reminderOffsetMin = useDefaultReminderOffset();

  function showSummary({ haptics, session }: ServiceContext, summary: ImportSummary): void {
    markImported();
    haptics.playEffect('success');
    showToast({ message: formatImportSummary(summary, areas), tone: 'success' });
    navigation.popTo('Tabs', getImportDestination(summary, session.getState().today));
  }

  function startImport(): void {
    const review = store.getState();
    const invalidLine = review.lines.find((line) => getLineError(line) !== null);
    if (invalidLine) {
      activateLine(invalidLine.id);
      const lineNumber = review.lines.indexOf(invalidLine) + 1;
      showToast({ message: `Line ${lineNumber} is too long. Shorten it or split it.`, tone: 'danger' });
      return;
    }

    Keyboard.dismiss();
    runAction(async (context) => {
      // The subscription may have ended since the session last checked it.
      if (isSessionOutdated(context)) await refreshSession(context);
      const result = await importChecklist(context, review, reminderOffsetMin);
      if (result.status === 'imported') showSummary(context, result);
      if (result.status === 'quotaExceeded') requirePro('quota', startImport);
    });
  }

  return { startImport, isPending };
}
