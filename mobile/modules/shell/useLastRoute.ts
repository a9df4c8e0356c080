import type { Href } from 'expo-router';
import { router, usePathname } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useSelect } from '@/hooks/useSelect';
import { useSession, useSyncStatus } from '@/hooks/useSession';

const LAST_ROUTE = 'lastRoute';

/** Reopens the screen that the user left, unless its card is gone or the app was opened by a link to another. */
export function useLastRoute(): void {
  const { values } = useSession();
  const pathname = usePathname();
  const loaded = useSyncStatus('loaded');
  const [left] = useState(() => values.read<string>(LAST_ROUTE) ?? '/');
  const cardId = /^\/card\/(.+)/.exec(left)?.[1];
  const exists = useSelect((view) => !cardId || view.get('card', cardId)?.deletedAt === null);
  const settled = useRef(false);

  useEffect(() => {
    if (settled.current) return values.write(LAST_ROUTE, pathname);
    if (!exists && !loaded) return;
    settled.current = true;
    if (exists && pathname === '/' && left !== '/') router.navigate(left as Href);
    else if (!exists && pathname === left) router.replace('/');
    else values.write(LAST_ROUTE, pathname);
  }, [exists, left, loaded, pathname, values]);
}
