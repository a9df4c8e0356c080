import type { Card, Status } from '@cards/domain/records';
import { changeCard } from '@/services/commands';
import { haptics } from '@/services/haptics';
import { i18n } from '@/services/i18n';
import { showToast } from '@/services/toast';

/** Finishing a card offers to undo that. */
export function setStatus(card: Card, status: Status): void {
  const saved = changeCard(card, { status });
  if (!saved || status !== 'done') return;
  haptics.success();
  const onAction = () => changeCard(saved, { status: card.status, blockedReason: card.blockedReason });
  showToast({ message: i18n.t('today.finished'), actionLabel: i18n.t('common.undo'), onAction });
}
