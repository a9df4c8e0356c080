import type { User } from '@cards/domain/records';
import { LRUCache } from 'lru-cache';
import type { Writer } from './writer';

const PRESENCE_STEP_MS = 10 * 60_000;

/** Notes that a user has synced, but rarely enough that pulling stays a read. */
export function presenceKeeper(writer: Writer): (user: User) => Promise<void> {
  const noted = new LRUCache<string, true>({ max: 50_000, ttl: PRESENCE_STEP_MS });
  return async ({ id, workspaceId }) => {
    if (noted.has(id)) return;
    noted.set(id, true);
    const record = { kind: 'presence', id, syncedAt: new Date().toISOString() } as const;
    await writer.write(workspaceId, (batch) => batch.store([{ record, removed: false }]));
  };
}
