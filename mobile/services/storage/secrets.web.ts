import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Secrets } from './secrets.types';

// A browser has no keychain. The server's content security policy keeps other scripts away from this storage.
export const secrets: Secrets = {
  read: (key) => AsyncStorage.getItem(key),
  write: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
};
