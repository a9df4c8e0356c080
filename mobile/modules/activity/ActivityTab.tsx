import { compareText } from '@cards/domain/text';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { DraftBar } from '@/components/DraftBar';
import { EmptyNotice } from '@/components/ui/EmptyNotice';
import { LoadingNotice } from '@/components/ui/LoadingNotice';
import { space } from '@/constants/layout';
import { useSelect } from '@/hooks/useSelect';
import { useSyncStatus } from '@/hooks/useSession';
import { perform } from '@/services/commands';
import { CommentBubble, EventLine } from './entries';
import { useWholeThread } from './useWholeThread';

const FROM_THE_END = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

export function ActivityTab({ cardId }: { cardId: string }) {
  const { t } = useTranslation();
  const loaded = useSyncStatus('loaded');
  const entries = useSelect((view) =>
    [...view.where('comment', 'cardId', cardId), ...view.where('event', 'cardId', cardId)].sort(
      (a, b) => compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id),
    ),
  );
  useWholeThread(cardId);
  return (
    <>
      <FlashList
        data={entries}
        keyExtractor={({ id }) => id}
        getItemType={({ kind }) => kind}
        maintainVisibleContentPosition={FROM_THE_END}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ padding: space.lg }}
        ListEmptyComponent={
          loaded ? <EmptyNotice icon="message-circle" title={t('activity.empty')} /> : <LoadingNotice />
        }
        renderItem={({ item }) =>
          item.kind === 'comment' ? <CommentBubble comment={item} /> : <EventLine event={item} />
        }
      />
      <DraftBar
        draftKey={`commentDraft/${cardId}`}
        label={t('activity.write')}
        action={{ icon: 'arrow-up', label: t('activity.send') }}
        onSubmit={(body) => perform('addComment', { cardId, body })}
      />
    </>
  );
}
