import { createContext, use, useSyncExternalStore } from 'react';
import type { Session } from '@/services/session';
import type { SyncStatus } from '@/services/sync/status';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('This screen belongs behind the sign-in');
  return session;
}

/** One property, so that a screen that waits for `loaded` is not redrawn each time the queue grows. */
export function useSyncStatus<Key extends keyof SyncStatus>(key: Key): SyncStatus[Key] {
  const { status } = useSession().engine;
  return useSyncExternalStore(status.subscribe, () => status.get()[key]);
}

/** A small value that this user keeps on this device, through restarts. Setting `undefined` removes it. */
export function useUserValue<T>(name: string, fallback: T): [T, (value: T | undefined) => void] {
  const { values } = useSession();
  const stored = useSyncExternalStore(values.subscribe, () => values.read<T>(name));
  return [stored ?? fallback, (value) => values.write(name, value)];
}
