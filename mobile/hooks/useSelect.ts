import type { Kind, RecordOf, User } from '@cards/domain/records';
import { useMemo, useSyncExternalStore } from 'react';
import { type Selector, watchSelection } from '@/services/sync/selection';
import { useSession } from './useSession';

/**
 * Reads the replica, and redraws only when the result differs. A list should select ids, and each row its own record.
 * React Compiler keeps an inline selector's identity for as long as what it captures stays the same.
 */
export function useSelect<T>(selector: Selector<T>): T {
  const { replica } = useSession().engine;
  const read = useMemo(() => watchSelection(replica, selector), [replica, selector]);
  return useSyncExternalStore(replica.version.subscribe, read);
}

export function useRecord<K extends Kind>(kind: K, id: string | null | undefined): RecordOf<K> | undefined {
  const { replica } = useSession().engine;
  return useSyncExternalStore(replica.version.subscribe, () => replica.get(kind, id));
}

/** Whether an edit to this record, or to any part of this card, has yet to be confirmed. */
export function usePending(id: string): boolean {
  const { replica } = useSession().engine;
  return useSyncExternalStore(replica.version.subscribe, () => replica.isPending(id));
}

/** The signed-in layout shows no screen before this record is there. */
export function useMe(): User {
  return useRecord('user', useSession().userId) as User;
}
