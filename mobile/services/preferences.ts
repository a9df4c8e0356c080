import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';
import { Observable } from './observable';

export type Preference<T> = Pick<Observable<T>, 'get' | 'set' | 'subscribe'>;

const PREFIX = 'preference:';

// Holds every stored preference, so that one declared in a lazily loaded module has its value at once.
const values = new Observable<Record<string, unknown>>({});

/** A small JSON value that belongs to this device, whoever is signed in. */
export function devicePreference<T>(name: string, fallback: T): Preference<T> {
  return {
    get: () => (name in values.get() ? (values.get()[name] as T) : fallback),
    set(value) {
      values.set({ ...values.get(), [name]: value });
      // With storage full or blocked, the choice still holds until the app closes.
      AsyncStorage.setItem(PREFIX + name, JSON.stringify(value)).catch(() => {});
    },
    subscribe: values.subscribe,
  };
}

export function usePreference<T>(preference: Preference<T>): T {
  return useSyncExternalStore(preference.subscribe, preference.get);
}

function parseEntry([key, json]: readonly [string, string | null]): [string, unknown][] {
  try {
    return json === null ? [] : [[key.slice(PREFIX.length), JSON.parse(json)]];
  } catch {
    return [];
  }
}

/** Never rejects: whatever cannot be read keeps its fallback. */
export async function loadPreferences(): Promise<void> {
  const entries = await AsyncStorage.getAllKeys()
    .then((keys) => AsyncStorage.multiGet(keys.filter((key) => key.startsWith(PREFIX))))
    .catch(() => []);
  values.set({ ...Object.fromEntries(entries.flatMap(parseEntry)), ...values.get() });
}
