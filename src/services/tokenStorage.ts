import * as SecureStore from 'expo-secure-store';

export type TokenKey = 'sessionToken' | 'pendingRevocations';

export interface TokenStorage {
  getItem: (key: TokenKey) => Promise<string | null>;
  setItem: (key: TokenKey, value: string) => Promise<void>;
  removeItem: (key: TokenKey) => Promise<void>;
}

// A push can launch the app while the phone is locked.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeTokenStorage: TokenStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, options),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
  removeItem: (key) => SecureStore.deleteItemAsync(key, options),
};
