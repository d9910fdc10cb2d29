import { useNavigation } from '@react-navigation/native';
import type { RootNavigation, RootStackParams } from '../../navigation/routes';
import { getImportQuota } from '../../services/scan/getImportQuota';
import { useRequirePro } from '../paywall';
import { useServiceAction } from '../session';

/** Returns a function that opens Scan, or the Paywall first when a free user has no import left. */
export function useOpenScan(): (params?: RootStackParams['Scan']) => void {
  const navigation = useNavigation<RootNavigation>();
  const requirePro = useRequirePro();
  const { runAction } = useServiceAction();

  return function openScan(params) {
    const showScanScreen = (): void => navigation.navigate('Scan', params);
    runAction(
      async (context) => {
        const { remainingCount } = await getImportQuota(context);
        if (remainingCount > 0) showScanScreen();
        else requirePro('quota', showScanScreen);
      },
      { failureMessage: 'Scan could not open. Try again.' },
    );
  };
}
