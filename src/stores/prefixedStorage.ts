import AsyncStorage from '@react-native-async-storage/async-storage';

export async function listKeysWithPrefix(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function readEntriesWithPrefix(prefix: string): Promise<{ key: string; value: string }[]> {
  const keys = await listKeysWithPrefix(prefix);
  // `multiGet` rejects an empty list.
  const entries = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
  return entries.flatMap(([key, value]) => (value ? { key, value } : []));
}
