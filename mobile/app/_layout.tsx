import { Stack } from 'expo-router';
import { Providers } from '@/components/Providers';
import { useAppReady } from '@/hooks/useAppReady';

export default function RootLayout() {
  if (!useAppReady()) return null;
  return (
    <Providers>
      <Stack screenOptions={{ headerShown: false }} />
    </Providers>
  );
}
