export { QuickAddProvider } from './QuickAddProvider';
export { useQuickAdd } from './useQuickAdd';
export { useQuickAddDefaults } from './useQuickAddDefaults';
