import { compareText } from '@cards/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { EmptyNotice } from '@/components/ui/EmptyNotice';
import { Header } from '@/components/ui/Header';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useMe, useSelect } from '@/hooks/useSelect';
import { useUserValue } from '@/hooks/useSession';
import { makeStyles } from '@/hooks/useTheme';
import { sendNow } from '@/services/commands';
import { CardList } from '../card/CardList';
import { openQuickAdd } from '../quickAdd/QuickAddHost';
import { FirstSteps } from './FirstSteps';
import { NamingButton } from './NamingButton';
import { boardsInOrder, stagesOf } from './stages';

export function BoardsScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isAdmin } = useMe();
  const [boardId, setBoardId] = useUserValue('board', '');
  const [stageId, setStageId] = useState('');
  const boards = useSelect(boardsInOrder);
  const hasStage = useSelect((view) => view.all('stage').length > 0);
  const board = boards.find(({ id }) => id === boardId) ?? boards[0];
  const stages = useSelect((view) => (board ? stagesOf(view, board.id) : []));
  const stage = stages.find(({ id }) => id === stageId) ?? stages[0];
  const cardIds = useSelect((view) =>
    (stage ? view.where('card', 'stageId', stage.id) : [])
      .filter((card) => !card.deletedAt)
      .sort((a, b) => compareText(a.createdAt, b.createdAt))
      .map(({ id }) => id),
  );
  const header = <Header title={t('common.tabs.boards')} />;
  if (!board || !hasStage)
    return (
      <Screen scroll underTabBar header={header}>
        <FirstSteps />
      </Screen>
    );

  const empty = stage ? (
    <EmptyNotice
      icon="trello"
      title={t('common.cards', { count: 0 })}
      actionLabel={t('boards.addTo', { stage: stage.name })}
      onAction={() => openQuickAdd({ stageId: stage.id })}
    />
  ) : (
    <EmptyNotice icon="trello" title={t('common.nothingToChoose')} />
  );
  return (
    <Screen header={header}>
      <View style={styles.choices}>
        <Row gap="sm" wrap>
          {boards.map(({ id, name }) => (
            <Chip key={id} icon="trello" label={name} selected={id === board.id} onPress={() => setBoardId(id)} />
          ))}
          {isAdmin && (
            <NamingButton
              label={t('boards.newBoard')}
              create={async (name) => setBoardId((await sendNow('createBoard', { name })).id)}
            />
          )}
        </Row>
        <Row gap="sm" wrap>
          {stages.map(({ id, name }) => (
            <Chip key={id} label={name} selected={id === stage?.id} onPress={() => setStageId(id)} />
          ))}
          {isAdmin && (
            <NamingButton
              label={t('boards.newStage')}
              create={(name) => sendNow('createStage', { boardId: board.id, name })}
            />
          )}
        </Row>
      </View>
      <CardList cardIds={cardIds} empty={empty} />
    </Screen>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  choices: { paddingHorizontal: size.gutter, paddingBottom: space.md, gap: space.sm },
}));
