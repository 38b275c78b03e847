import AsyncStorage from '@react-native-async-storage/async-storage';

/** Returns every key and value of AsyncStorage as one text. */
export async function readStoredData() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}
