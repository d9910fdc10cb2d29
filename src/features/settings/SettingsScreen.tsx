import type { ReactElement } from 'react';
import type { RootScreenProps } from '../../navigation/routes';
import { Screen } from '../../ui/primitives/Screen';
import { ScreenHeader } from '../../ui/primitives/ScreenHeader';
import { ScreenScrollView } from '../../ui/primitives/ScreenScrollView';
import { DataSettingsSection } from '../backup';
import { AboutSection } from './AboutSection';
import { AppearanceSection } from './AppearanceSection';
import { DayStartSection } from './DayStartSection';
import { RemindersSection } from './RemindersSection';
import { SubscriptionSection } from './SubscriptionSection';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Settings" onBack={() => navigation.goBack()} />
      <ScreenScrollView>
        <SubscriptionSection />
        <RemindersSection />
        <DayStartSection />
        <AppearanceSection />
        <DataSettingsSection />
        <AboutSection />
      </ScreenScrollView>
    </Screen>
  );
}
