import type { ReactElement } from 'react';
import { SectionLabel } from '../../ui/primitives/SectionLabel';
import { SegmentedControl } from '../../ui/primitives/SegmentedControl';
import { useSettings } from './useSettings';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function AppearanceSection(): ReactElement {
  const { settings, saveSettings } = useSettings();
  return (
    <>
      <SectionLabel label="Appearance" />
      <SegmentedControl
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={settings.appearance}
        onChange={(appearance) => saveSettings({ appearance })}
      />
    </>
  );
}
