import { Refusal } from '@cards/domain/refusal';
import { i18n } from '@/services/i18n';
import { showToast } from '@/services/toast';
import { Unreachable } from './api/client';
import type { RefusedCommand } from './sync/queue';

export function failureText(error: unknown): string {
  if (error instanceof Unreachable) return i18n.t('refusals.unreachable');
  if (!(error instanceof Refusal)) return i18n.t('common.failed');
  // A newer server may have a code that this app has no words for.
  const { code, limit = 0 } = error.body;
  return i18n.t(`refusals.${code}`, { limit, defaultValue: error.message });
}

export const showFailure = (error: unknown): void => showToast({ message: failureText(error), tone: 'error' });

export function announceRollback({ command, refusal }: RefusedCommand): void {
  const subject = [i18n.t('sync.rolledBack'), command.cardTitle].filter(Boolean).join(': ');
  showToast({ message: `${subject}. ${failureText(Refusal.from(refusal))}`, tone: 'warning' });
}
