import { useTranslation } from 'react-i18next';
import { statusLook } from '@/constants/status';
import { Badge } from './Badge';

interface StatusBadgeProps {
  status: keyof typeof statusLook;
  /** Follows the word, as in "Blocked: nobody home". */
  detail?: string | null;
}

export function StatusBadge({ status, detail }: StatusBadgeProps) {
  const { t } = useTranslation();
  const word = t(`common.status.${status}`);
  return <Badge label={detail ? `${word}: ${detail}` : word} {...statusLook[status]} />;
}
