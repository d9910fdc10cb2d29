import { calculateImportQuota, getQuotaMonthKey, type ImportQuota } from '../../domain/quota/importQuota';
import type { SqlExecutor } from '../../platform/Database';
import { countImportRecords } from '../../repositories/importRecordRepository';
import type { ServiceContext } from '../ServiceContext';

/** Returns the free tier's quota for the current calendar month, whether or not the user has Pro. */
export function getImportQuota({ database, clock }: ServiceContext): Promise<ImportQuota> {
  return database.runQuery((executor) => readImportQuota(executor, clock.getNow()));
}

export async function readImportQuota(executor: SqlExecutor, now: Date): Promise<ImportQuota> {
  return calculateImportQuota(await countImportRecords(executor, getQuotaMonthKey(now)), now);
}
