import * as SecureStore from 'expo-secure-store';

const KEY = 'session';
// Background location uploads while the phone is locked.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Holds the session's tokens. */
export const vault = {
  read: () => SecureStore.getItemAsync(KEY, options),
  write: (value: string) => SecureStore.setItemAsync(KEY, value, options),
  clear: () => SecureStore.deleteItemAsync(KEY, options),
};
