import { compareText } from '@cards/domain/text';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionBar } from '@/components/ui/ActionBar';
import { EmptyNotice } from '@/components/ui/EmptyNotice';
import { IconButton } from '@/components/ui/IconButton';
import { LoadingNotice } from '@/components/ui/LoadingNotice';
import { TextField } from '@/components/ui/TextField';
import { space } from '@/constants/layout';
import { useSelect } from '@/hooks/useSelect';
import { useSyncStatus, useUserValue } from '@/hooks/useSession';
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
      <CommentBox cardId={cardId} />
    </>
  );
}

function CommentBox({ cardId }: { cardId: string }) {
  const { t } = useTranslation();
  const [draft, setDraft] = useUserValue(`commentDraft/${cardId}`, '');
  function send() {
    if (draft.trim() && perform('addComment', { cardId, body: draft })) setDraft(undefined);
  }
  return (
    <ActionBar>
      <View style={{ flex: 1 }}>
        <TextField
          multiline
          minLines={1}
          hideLabel
          variant="inset"
          label={t('activity.write')}
          placeholder={t('activity.write')}
          value={draft}
          onChangeText={setDraft}
        />
      </View>
      <IconButton variant="primary" icon="arrow-up" label={t('activity.send')} onPress={send} />
    </ActionBar>
  );
}
