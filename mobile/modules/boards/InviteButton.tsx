import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/hooks/useSession';
import { copyText } from '@/services/clipboard';
import { showFailure } from '@/services/refusals';

export function InviteButton() {
  const { t } = useTranslation();
  const { api } = useSession();
  const [code, setCode] = useState<string>();
  const invite = () =>
    api
      .request<{ code: string }>({ method: 'POST', url: '/invites', data: {} })
      .then((made) => setCode(made.code), showFailure);
  return (
    <>
      <Button variant="secondary" icon="user-plus" label={t('admin.invite')} onPress={() => void invite()} />
      {code && (
        <Sheet
          title={t('admin.invite')}
          onClose={() => setCode(undefined)}
          footer={<Button grow label={t('sync.copy')} onPress={() => void copyText(code)} />}
        >
          <Text variant="display" center>
            {code}
          </Text>
          <Text tone="quiet">{t('admin.inviteHint')}</Text>
        </Sheet>
      )}
    </>
  );
}
