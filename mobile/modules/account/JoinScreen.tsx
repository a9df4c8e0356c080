import { useTranslation } from 'react-i18next';
import { AccountForm } from './AccountForm';

export function JoinScreen() {
  const { t } = useTranslation();
  return (
    <AccountForm
      back
      title={t('account.join')}
      action={t('account.joinAction')}
      path="/auth/join"
      fields={['code', 'name', 'email', 'password']}
    />
  );
}
