import { isEmail, type SignedIn } from '@cards/domain/account';
import { Refusal } from '@cards/domain/refusal';
import { router } from 'expo-router';
import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { object, string } from 'yup';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { ApiClient } from '@/services/api/client';
import { getLanguage } from '@/services/i18n';
import { devicePreference } from '@/services/preferences';
import { failureText } from '@/services/refusals';
import { startSession } from '@/services/session';

const INPUTS = {
  workspaceName: { autoComplete: 'organization' },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  name: { autoComplete: 'name', autoCapitalize: 'words' },
  email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
  password: { secureTextEntry: true, autoCapitalize: 'none' },
  server: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
} as const;

type Field = keyof typeof INPUTS;

const lastServer = devicePreference<string>('server', process.env.EXPO_PUBLIC_SERVER_URL ?? '');

interface AccountFormProps {
  title: string;
  action: string;
  path: string;
  fields: Field[];
  back?: boolean;
  children?: ReactNode;
}

/** The form behind each way of signing in. A browser talks to the server that served it; a phone asks for one. */
export function AccountForm({ title, action, path, fields, back, children }: AccountFormProps) {
  const { t } = useTranslation();
  const [failure, setFailure] = useState<string>();
  const inBrowser = Platform.OS === 'web';
  const shown: Field[] = inBrowser ? fields : [...fields, 'server'];
  const filled = string().trim().required(t('common.required'));
  const rules: Partial<Record<Field, typeof filled>> = {
    email: filled.test('email', t('account.badEmail'), (typed) => !typed || isEmail(typed)),
    server: filled.matches(/^https?:\/\/\S+$/i, t('account.badServer')),
  };

  const form = useFormik<Record<Field, string>>({
    initialValues: { workspaceName: '', code: '', name: '', email: '', password: '', server: lastServer.get() },
    validationSchema: object(Object.fromEntries(shown.map((field) => [field, rules[field] ?? filled]))),
    async onSubmit({ server, ...values }, { setFieldError }) {
      setFailure(undefined);
      // People paste the address of the web app, which ends in /app/.
      const serverUrl = inBrowser ? window.location.origin : server.trim().replace(/(\/app)?\/*$/, '');
      const data = { ...values, locale: getLanguage() };
      try {
        await startSession(
          serverUrl,
          await new ApiClient({ serverUrl }).open<SignedIn>({ method: 'POST', url: path, data }),
        );
        lastServer.set(serverUrl);
        router.dismissTo('/');
      } catch (error) {
        const field = shown.find((name) => error instanceof Refusal && error.body.field === name);
        if (field) setFieldError(field, failureText(error));
        else setFailure(failureText(error));
      }
    },
  });
  const submit = () => void form.submitForm();

  return (
    <Screen scroll header={<Header back={back} overline={t('common.appName')} title={title} />}>
      {shown.map((field) => (
        <FormField
          key={field}
          form={form}
          name={field}
          label={t(`account.${field}`)}
          onSubmitEditing={submit}
          {...INPUTS[field]}
        />
      ))}
      {failure && (
        <Text role="alert" variant="detail" tone="red">
          {failure}
        </Text>
      )}
      <Button label={action} busy={form.isSubmitting} onPress={submit} />
      {children}
    </Screen>
  );
}
