import type { Settings } from '../../domain/settings/Settings';
import { updateSettings } from '../../services/settings/updateSettings';
import { useServiceAction, useSession } from '../session';

interface EditableSettings {
  settings: Settings;
  /** After a failure, a toast appears and `settings` is unchanged. */
  saveSettings: (edits: Parameters<typeof updateSettings>[1]) => void;
}

export function useSettings(): EditableSettings {
  const settings = useSession((state) => state.settings);
  const { runAction } = useServiceAction();
  return {
    settings,
    saveSettings: (edits) => runAction((context) => updateSettings(context, edits), { allowsOverlap: true }),
  };
}
