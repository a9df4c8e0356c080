import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/services/confirm';
import { Overlay } from './Overlay';
import { SheetPanel } from './SheetPanel';

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** A row that stays under the content, usually buttons with `grow`. */
  footer?: ReactNode;
  /** Nearly full height, with content that fills it edge to edge, as a FlashList needs. Otherwise it fits and scrolls. */
  tall?: boolean;
  /** Asks before closing, because typed text would be lost. */
  dirty?: boolean;
  children: ReactNode;
}

/** Render it only while it is open. Its children see the app's providers, but no context from the screen. */
export function Sheet({ onClose, ...panel }: SheetProps) {
  const { t } = useTranslation();
  const askToDiscard = () =>
    confirm({
      title: t('common.discard.title'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      danger: true,
    });

  async function requestClose() {
    if (!panel.dirty || (await askToDiscard())) onClose();
  }

  return (
    <Overlay label={panel.title} onDismiss={requestClose}>
      <SheetPanel {...panel} onClose={requestClose} />
    </Overlay>
  );
}
