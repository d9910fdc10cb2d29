import type { ReactElement } from 'react';
import { SettingPicker } from './SettingPicker';

export function PermissionControls(): ReactElement {
  return (
    <>
      <SettingPicker label="Camera permission" settingName="cameraPermission" />
      <SettingPicker label="Notification permission" settingName="notificationPermission" />
      <SettingPicker label="Exact alarm permission" settingName="exactAlarmPermission" />
    </>
  );
}
