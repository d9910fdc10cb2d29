import type { ImportQuota } from '../../domain/quota/importQuota';
import { getImportQuota } from '../../services/scan/getImportQuota';
import { useIsPro, useServiceQuery } from '../session';

/** Returns the free tier's quota, or null for a Pro user and until it has loaded. */
export function useImportQuota(): ImportQuota | null {
  const isPro = useIsPro();
  const { data: quota = null } = useServiceQuery(['importQuota'], getImportQuota);
  return isPro ? null : quota;
}
