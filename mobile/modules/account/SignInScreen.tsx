import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { AccountForm } from './AccountForm';

export function SignInScreen() {
  const { t } = useTranslation();
  return (
    <AccountForm
      title={t('account.signIn')}
      action={t('account.signIn')}
      path="/auth/login"
      fields={['email', 'password']}
    >
      <Button
        variant="secondary"
        label={t('account.createWorkspace')}
        onPress={() => router.push('/create-workspace')}
      />
      <Button variant="secondary" label={t('account.join')} onPress={() => router.push('/join')} />
    </AccountForm>
  );
}
