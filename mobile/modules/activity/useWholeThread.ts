import type { CardEvent } from '@cards/domain/events';
import type { Comment } from '@cards/domain/records';
import { useEffect } from 'react';
import { useSession, useSyncStatus } from '@/hooks/useSession';
import type { Session } from '@/services/session';

interface ThreadPage {
  items: (Comment | CardEvent)[];
  next: string | null;
}

async function fetchThread(
  { api, engine }: Pick<Session, 'api' | 'engine'>,
  cardId: string,
  after?: string,
): Promise<void> {
  const { items, next } = await api.get<ThreadPage>(`/cards/${cardId}/activity`, { after });
  await engine.remember((replica) =>
    replica.get('card', cardId) ? items.filter(({ kind, id }) => !replica.get(kind, id)) : [],
  );
  if (next) await fetchThread({ api, engine }, cardId, next);
}

/** The feed brings recent entries only, so an open thread fetches the older ones whenever there is a link. */
export function useWholeThread(cardId: string): void {
  const session = useSession();
  const online = useSyncStatus('online');
  useEffect(() => {
    if (online) fetchThread(session, cardId).catch(() => undefined);
  }, [cardId, online, session]);
}
