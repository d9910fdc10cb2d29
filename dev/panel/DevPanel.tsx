import { reloadAppAsync } from 'expo';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import type { DevSettings } from '../settings/DevSettings';
import { devSettingsStore } from '../settings/devSettingsStore';
import { BillingControls } from './BillingControls';
import { ClockControls } from './ClockControls';
import { ControlGroup } from './ControlGroup';
import { DevButton } from './DevButton';
import { PermissionControls } from './PermissionControls';
import { SettingPicker } from './SettingPicker';

async function restartApp(sampleDataRequest: DevSettings['sampleDataRequest']): Promise<void> {
  await devSettingsStore.setState({ sampleDataRequest });
  await reloadAppAsync();
}

export function DevPanel(): ReactElement {
  return (
    <>
      <ControlGroup label="Replace all data">
        <DevButton label="Sample planner" onPress={() => void restartApp({})} />
        <DevButton label="10,000 tasks" onPress={() => void restartApp({ taskCount: 10_000 })} />
      </ControlGroup>
      <ClockControls />
      <BillingControls />
      {Platform.OS === 'web' && (
        <>
          <PermissionControls />
          <SettingPicker label="Camera page (without a webcam)" settingName="cameraPage" />
        </>
      )}
      <SettingPicker label="Recognizer" settingName="recognizer" />
      <SettingPicker label="Storage" settingName="storage" />
      <DevButton label="Restart app" onPress={() => void restartApp(null)} />
    </>
  );
}
