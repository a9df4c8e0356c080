import { useObservable } from '@/hooks/useObservable';
import { Observable } from '@/services/observable';
import { activeSession, restoreSession } from '@/services/session';

const restored = new Observable(false);

// Starts on import, so that reading the cache overlaps with the router's start-up. If it fails, the user signs in again.
void restoreSession().finally(() => restored.set(true));

export const useRestoredSession = () => ({ restored: useObservable(restored), session: useObservable(activeSession) });
