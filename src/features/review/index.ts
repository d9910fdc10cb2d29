export { ReviewStep } from './ReviewStep';
export { useImportQuota } from './useImportQuota';
