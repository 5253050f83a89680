import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type * as z from 'zod';

import { SCHEMA_VERSION } from '../records';

export type KeyValueStorage = Omit<AsyncStorage, 'clear' | 'removeMany'>;

/** SQLite on Android 7 to 11 allows 999 variables in a statement. */
const MAX_KEYS_PER_READ = 200;

export function serializeRecord(record: object): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...record });
}

/** Returns null when `json` is not JSON or does not match `schema`. */
export function parseRecord<Value>(json: string, schema: z.ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

export async function listKeys(storage: KeyValueStorage, keyPrefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(keyPrefix));
}

/** Stands for a value that storage cannot return. It is not JSON, so it fails validation. */
const UNREADABLE_VALUE = '';

/** One value can fail a whole batch, as a row too large for Android's cursor window does. */
async function readBatch(storage: KeyValueStorage, keys: string[]): Promise<(string | null)[]> {
  try {
    return Object.values(await storage.getMany(keys));
  } catch {
    const values = [];
    for (const key of keys) {
      values.push(await storage.getItem(key).catch(() => UNREADABLE_VALUE));
    }
    // Rejects if storage as a whole has failed, which is a failed read and not damaged records.
    await storage.getAllKeys();
    return values;
  }
}

/** Reads and validates each record separately. A key with no record is skipped. */
export async function readRecords<Value>(
  storage: KeyValueStorage,
  keys: readonly string[],
  schema: z.ZodType<Value>
): Promise<{ records: Value[]; unreadableCount: number }> {
  const records: Value[] = [];
  let unreadableCount = 0;
  for (let offset = 0; offset < keys.length; offset += MAX_KEYS_PER_READ) {
    const values = await readBatch(storage, keys.slice(offset, offset + MAX_KEYS_PER_READ));
    for (const json of values.filter(value => value !== null)) {
      const record = parseRecord(json, schema);
      if (record === null) {
        unreadableCount++;
      } else {
        records.push(record);
      }
    }
  }
  return { records, unreadableCount };
}
