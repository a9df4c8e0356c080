import { Redirect, Stack } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { LoadingNotice } from '@/components/ui/LoadingNotice';
import { Screen } from '@/components/ui/Screen';
import { useObservable } from '@/hooks/useObservable';
import { useSelect } from '@/hooks/useSelect';
import { useSession, useSyncStatus } from '@/hooks/useSession';
import { keepConnected } from '@/services/connection';
import { keepAppOffline } from '@/services/offlineApp';
import { activeSession } from '@/services/session';
import { QuickAddHost } from '../quickAdd/QuickAddHost';
import { StatusLine } from './StatusLine';
import { useLastRoute } from './useLastRoute';

export function SignedInLayout() {
  const session = useObservable(activeSession);
  useEffect(() => (session ? keepConnected(session) : undefined), [session]);
  return session ? <Workspace key={session.storageName} /> : <Redirect href="/sign-in" />;
}

function Workspace() {
  const { t } = useTranslation();
  const { engine } = useSession();
  const knowsMe = useSelect((view, userId) => !!view.get('user', userId));
  const online = useSyncStatus('online');
  const signedOut = useSyncStatus('signedOut');
  if (knowsMe) return <Screens />;
  if (signedOut) return <Redirect href="/sign-in" />;
  return (
    <Screen scroll>
      {online ? <LoadingNotice /> : <ErrorNotice message={t('refusals.unreachable')} onRetry={engine.wake} />}
    </Screen>
  );
}

function Screens() {
  useLastRoute();
  useEffect(() => keepAppOffline(), []);
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <StatusLine />
      <QuickAddHost />
    </>
  );
}
