import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { type ChoiceSettingName, SETTING_OPTIONS } from '../settings/DevSettings';
import { devSettingsStore } from '../settings/devSettingsStore';
import { ControlGroup } from './ControlGroup';
import { DevButton } from './DevButton';

interface SettingPickerProps {
  label: string;
  settingName: ChoiceSettingName;
}

export function SettingPicker({ label, settingName }: SettingPickerProps): ReactElement {
  const selectedOption = useStore(devSettingsStore, (settings) => settings[settingName]);

  return (
    <ControlGroup label={label} role="radiogroup">
      {SETTING_OPTIONS[settingName].map((option) => (
        <DevButton
          key={option}
          label={option}
          isChecked={option === selectedOption}
          onPress={() => devSettingsStore.setState({ [settingName]: option })}
        />
      ))}
    </ControlGroup>
  );
}
