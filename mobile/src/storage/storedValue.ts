import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

/** A value on the device, saved under `key` as `{ version, value }`. */
export interface StoredValueFormat<Value> {
  key: string;
  schema: z.ZodType<Value>;
  /** `migrations[0]` converts version 1 to version 2, and so on. Append one to change the format. */
  migrations: ((value: unknown) => unknown)[];
}

function getCurrentVersion<Value>(format: StoredValueFormat<Value>): number {
  return format.migrations.length + 1;
}

function parseStoredText<Value>(format: StoredValueFormat<Value>, text: string): Value {
  const { version, value } = z
    .object({ version: z.int().min(1).max(getCurrentVersion(format)), value: z.unknown() })
    .parse(JSON.parse(text));
  const pendingMigrations = format.migrations.slice(version - 1);
  return format.schema.parse(
    pendingMigrations.reduce((olderValue, migrateValue) => migrateValue(olderValue), value),
  );
}

/**
 * Returns null if nothing valid is stored. Text that cannot be parsed is moved to a key of its
 * own, so that a later write does not destroy it.
 */
export async function readStoredValue<Value>(
  format: StoredValueFormat<Value>,
): Promise<Value | null> {
  const text = await AsyncStorage.getItem(format.key);
  if (text === null) return null;

  try {
    return parseStoredText(format, text);
  } catch {
    await AsyncStorage.setItem(`${format.key}.unreadable.${Date.now()}`, text);
    await AsyncStorage.removeItem(format.key);
    return null;
  }
}

export function writeStoredValue<Value>(
  format: StoredValueFormat<Value>,
  value: Value,
): Promise<void> {
  const text = JSON.stringify({ version: getCurrentVersion(format), value });
  return AsyncStorage.setItem(format.key, text);
}
