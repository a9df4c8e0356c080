import { useTranslation } from 'react-i18next';
import { Badge } from './Badge';

/** Marks an edit that the server has not confirmed yet. */
export function PendingBadge() {
  const { t } = useTranslation();
  return <Badge label={t('common.pending')} tone="amber" icon="clock" />;
}
