import { Stack } from 'expo-router';
import { Providers } from '@/components/Providers';
import { useAppReady } from '@/hooks/useAppReady';
import { SessionContext } from '@/hooks/useSession';
import { useRestoredSession } from '@/modules/shell/useRestoredSession';

export default function RootLayout() {
  const { restored, session } = useRestoredSession();
  if (!useAppReady(restored)) return null;
  return (
    <SessionContext value={session}>
      <Providers>
        <Stack screenOptions={{ headerShown: false }} />
      </Providers>
    </SessionContext>
  );
}
