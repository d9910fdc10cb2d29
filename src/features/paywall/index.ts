export { PaywallScreen } from './PaywallScreen';
export { RestorePurchasesRow } from './RestorePurchasesRow';
export { useImportQuota } from './useImportQuota';
export { useRequirePro } from './useRequirePro';
