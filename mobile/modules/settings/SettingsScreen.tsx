import { type Locale, LOCALES } from '@cards/domain/records';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Segments } from '@/components/ui/Segments';
import { useMe } from '@/hooks/useSelect';
import { useSession } from '@/hooks/useSession';
import { themeChoice } from '@/services/appearance';
import { perform } from '@/services/commands';
import { confirm } from '@/services/confirm';
import { setLanguage, useLanguage } from '@/services/i18n';
import { usePreference } from '@/services/preferences';
import { showFailure } from '@/services/refusals';
import { endSession } from '@/services/session';
import { InviteButton } from '../boards/InviteButton';

const THEMES = ['system', 'light', 'dark'] as const;

export function SettingsScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const { engine } = useSession();
  const language = useLanguage();
  const theme = usePreference(themeChoice);

  function chooseLanguage(locale: Locale) {
    setLanguage(locale);
    perform('editProfile', { changes: { locale } });
  }
  async function signOut() {
    const unsent = engine.status.get().waiting + engine.outbox.notSaved.get().length > 0;
    const question = {
      title: t('settings.signOut'),
      message: t('settings.unsent'),
      confirmLabel: t('settings.signOut'),
    };
    if (!unsent || (await confirm({ ...question, danger: true }))) await endSession().catch(showFailure);
  }
  return (
    <Screen scroll underTabBar header={<Header overline={me.name} title={t('common.tabs.settings')} />}>
      <SectionHeading title={t('settings.language')} />
      <Segments
        label={t('settings.language')}
        value={language}
        onChange={chooseLanguage}
        options={LOCALES.map((value) => ({ value, label: t(`settings.${value}`) }))}
      />
      <SectionHeading title={t('settings.theme')} />
      <Segments
        label={t('settings.theme')}
        value={theme}
        onChange={(choice) => themeChoice.set(choice)}
        options={THEMES.map((value) => ({ value, label: t(`settings.${value}`) }))}
      />
      <SectionHeading title={me.email} />
      {me.isAdmin && <InviteButton />}
      <Button variant="secondary" icon="log-out" label={t('settings.signOut')} onPress={() => void signOut()} />
    </Screen>
  );
}
