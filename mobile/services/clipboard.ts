import { setStringAsync } from 'expo-clipboard';
import { i18n } from '@/services/i18n';
import { showToast } from '@/services/toast';

export async function copyText(text: string): Promise<void> {
  const copied = await setStringAsync(text);
  showToast({ message: i18n.t(copied ? 'sync.copied' : 'common.failed') });
}
