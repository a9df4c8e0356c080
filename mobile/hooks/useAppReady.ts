import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { loadFonts } from '@/services/fonts';
import { Observable } from '@/services/observable';
import { loadPreferences } from '@/services/preferences';
import { useObservable } from './useObservable';

const loaded = new Observable(false);

// Starts on import, so that loading overlaps with the router's own start-up.
void preventAutoHideAsync();
void Promise.all([loadPreferences(), loadFonts()]).then(() => loaded.set(true));

/** Keeps the splash screen up until preferences, fonts and whatever else the caller waits for are there. */
export function useAppReady(restIsReady = true): boolean {
  const ready = useObservable(loaded) && restIsReady;
  useEffect(() => {
    if (ready) void hideAsync();
  }, [ready]);
  return ready;
}
