import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { RootScreenProps } from '../../navigation/routes';
import { Screen } from '../../ui/primitives/Screen';
import { ScreenHeader } from '../../ui/primitives/ScreenHeader';
import { ScreenScrollView } from '../../ui/primitives/ScreenScrollView';
import { spacing } from '../../ui/theme/spacing';
import { useIsPro } from '../session';
import { HistoryContent } from './HistoryContent';
import { HistoryLockedState } from './HistoryLockedState';

export function HistoryScreen({ navigation }: RootScreenProps<'History'>): ReactElement {
  const isPro = useIsPro();
  return (
    <Screen>
      <ScreenHeader title="Momentum history" onBack={() => navigation.goBack()} />
      <ScreenScrollView contentContainerStyle={styles.content}>
        {isPro ? <HistoryContent /> : <HistoryLockedState />}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: spacing.sm } });
