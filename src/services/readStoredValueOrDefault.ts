import type { Dependencies } from '../platform/Dependencies';
import { readStoredValue, type StoredValue } from '../repositories/storedValues';

/** Logs a corrupt or unreadable `storedValue` and resolves with its default. */
export async function readStoredValueOrDefault<Value>(
  { keyValueStore, logError }: Dependencies,
  storedValue: StoredValue<Value>,
): Promise<Value> {
  try {
    return await readStoredValue(keyValueStore, storedValue);
  } catch (error) {
    logError(error);
    return storedValue.defaultValue;
  }
}
