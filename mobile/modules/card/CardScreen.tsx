import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyNotice } from '@/components/ui/EmptyNotice';
import { Header } from '@/components/ui/Header';
import { IconTabs } from '@/components/ui/IconTabs';
import { LoadingNotice } from '@/components/ui/LoadingNotice';
import { PendingBadge } from '@/components/ui/PendingBadge';
import { Screen } from '@/components/ui/Screen';
import { usePending, useRecord } from '@/hooks/useSelect';
import { useSyncStatus } from '@/hooks/useSession';
import { ActivityTab } from '../activity/ActivityTab';
import { ChecklistTab } from '../checklist/ChecklistTab';
import { InfoTab } from './InfoTab';

const TABS = [
  { value: 'info', icon: 'info' },
  { value: 'checklist', icon: 'check-square' },
  { value: 'activity', icon: 'message-circle' },
] as const;

export function CardScreen() {
  const { t } = useTranslation();
  const { id, tab: linkedTab } = useLocalSearchParams<{ id: string; tab?: string }>();
  const card = useRecord('card', id);
  const collection = useRecord('collection', card?.collectionId);
  const pending = usePending(id);
  const loaded = useSyncStatus('loaded');
  if (!card || card.deletedAt) {
    return (
      <Screen scroll header={<Header back title={t('common.appName')} />}>
        {loaded ? <EmptyNotice icon="search" title={t('card.gone')} /> : <LoadingNotice />}
      </Screen>
    );
  }
  const tab = TABS.find(({ value }) => value === linkedTab)?.value ?? 'info';
  const overline = [card.number && `#${card.number}`, collection?.title].filter(Boolean).join(' · ');
  return (
    <Screen header={<Header back overline={overline} title={card.title} actions={pending && <PendingBadge />} />}>
      <IconTabs
        tabs={TABS.map((entry) => ({ ...entry, label: t(`card.${entry.value}`) }))}
        value={tab}
        onChange={(next) => router.setParams({ tab: next })}
      />
      {tab === 'info' && <InfoTab card={card} />}
      {tab === 'checklist' && <ChecklistTab cardId={id} />}
      {tab === 'activity' && <ActivityTab cardId={id} />}
    </Screen>
  );
}
