/** JSON records in AsyncStorage. Each has its own key, so a corrupt one affects no other. */
import AsyncStorage from '@react-native-async-storage/async-storage';

// The schema version. A release that changes a record's shape migrates it to a new prefix.
const KEY_PREFIX = 'v1/';

export type Records = Map<string, unknown>;

/** Resolves to each record's JSON text, by key. */
export async function readRecords(): Promise<Map<string, string | null>> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const pairs = await AsyncStorage.multiGet(keys);
  return new Map(pairs.map(([key, text]) => [key.slice(KEY_PREFIX.length), text]));
}

/** Writes the records that differ by identity, and removes those that are now undefined. */
export async function writeChangedRecords(previous: Records, current: Records): Promise<void> {
  const keys = new Set([...previous.keys(), ...current.keys()]);
  const changedKeys = [...keys].filter((key) => previous.get(key) !== current.get(key));
  await Promise.all(changedKeys.map((key) => writeRecord(key, current.get(key))));
}

function writeRecord(key: string, value: unknown): Promise<void> {
  return value === undefined
    ? AsyncStorage.removeItem(KEY_PREFIX + key)
    : AsyncStorage.setItem(KEY_PREFIX + key, JSON.stringify(value));
}
