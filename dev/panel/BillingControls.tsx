import type { ReactElement } from 'react';
import { SettingPicker } from './SettingPicker';

export function BillingControls(): ReactElement {
  return (
    <>
      <SettingPicker label="Billing" settingName="billing" />
      <SettingPicker label="Next purchase" settingName="purchase" />
    </>
  );
}
