import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { FontDisplay, loadAsync } from 'expo-font';
import { Platform } from 'react-native';

const outfit = { Outfit_400Regular, Outfit_500Medium, Outfit_600SemiBold, Outfit_700Bold };

/** Phones wait for the bundled fonts. A browser paints at once and swaps them in. Never rejects. */
export async function loadFonts(): Promise<void> {
  const onWeb = Platform.OS === 'web';
  const faces = Object.entries(outfit).map(([name, uri]) => [name, onWeb ? { uri, display: FontDisplay.SWAP } : uri]);
  const loading = loadAsync({ ...Object.fromEntries(faces), ...Feather.font }).catch(() => {});
  if (!onWeb) await loading;
}
