export { PaywallScreen } from './PaywallScreen';
export { RestorePurchasesRow } from './RestorePurchasesRow';
export { useRequirePro } from './useRequirePro';
