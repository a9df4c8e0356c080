import { useTranslation } from 'react-i18next';
import { AccountForm } from './AccountForm';

export function CreateWorkspaceScreen() {
  const { t } = useTranslation();
  return (
    <AccountForm
      back
      title={t('account.createWorkspace')}
      action={t('account.createWorkspace')}
      path="/workspaces"
      fields={['workspaceName', 'name', 'email', 'password']}
    />
  );
}
