export { DataSettingsSection } from './DataSettingsSection';
export { RestoreFromExportButton } from './RestoreFromExportButton';
