import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyNotice } from '@/components/ui/EmptyNotice';
import { LoadingNotice } from '@/components/ui/LoadingNotice';
import { space } from '@/constants/layout';
import { useMe, useSelect } from '@/hooks/useSelect';
import { useSyncStatus } from '@/hooks/useSession';
import { sendNow } from '@/services/commands';
import { showFailure } from '@/services/refusals';
import { InviteButton } from './InviteButton';
import { NamingButton } from './NamingButton';
import { boardsInOrder } from './stages';

/** What a workspace shows until it has a stage to put cards in. */
export function FirstSteps() {
  const { t } = useTranslation();
  const { isAdmin } = useMe();
  const boardId = useSelect((view) => boardsInOrder(view)[0]?.id);
  const [busy, setBusy] = useState(false);
  const loaded = useSyncStatus('loaded');
  if (!loaded) return <LoadingNotice />;
  if (!isAdmin) return <EmptyNotice icon="trello" title={t('boards.noBoards')} message={t('boards.askAdmin')} />;

  function addStarter() {
    setBusy(true);
    void sendNow('createBoard', { name: t('boards.starterName'), stages: t('boards.starterStages').split(',') })
      .catch(showFailure)
      .finally(() => setBusy(false));
  }
  return (
    <View style={{ gap: space.md }}>
      <EmptyNotice icon="trello" title={t('boards.firstSteps')} message={t('boards.firstStepsHint')} />
      {boardId ? (
        <NamingButton
          key="stage"
          label={t('boards.newStage')}
          create={(name) => sendNow('createStage', { boardId, name })}
        />
      ) : (
        <NamingButton key="board" label={t('boards.newBoard')} create={(name) => sendNow('createBoard', { name })} />
      )}
      {!boardId && <Button label={t('boards.starter')} busy={busy} onPress={addStarter} />}
      <InviteButton />
    </View>
  );
}
