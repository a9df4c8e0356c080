import { peopleOnBoard } from '@cards/domain/access';
import type { Card } from '@cards/domain/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { DateSheet } from '@/components/ui/DateSheet';
import { FactRow } from '@/components/ui/FactRow';
import { FactsCard } from '@/components/ui/FactsCard';
import { PromptSheet } from '@/components/ui/PromptSheet';
import { useFormat } from '@/hooks/useFormat';
import { useSelect } from '@/hooks/useSelect';
import { changeCard, perform } from '@/services/commands';
import { stagesOf } from '../boards/stages';

type Fact = 'title' | 'description' | 'start' | 'end' | 'stage' | 'resources';

/** `frozen` is set when a lock keeps this user from the title, the dates and the stage. */
export function CardFacts({ card, frozen }: { card: Card; frozen: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  // The card as it was when the editor opened, so that a colleague's change meanwhile counts as a clash.
  const [editing, setEditing] = useState<{ fact: Fact; seen: Card }>();
  const { boardId } = card;
  const stages = useSelect((view) => stagesOf(view, boardId));
  const people = useSelect((view) => peopleOnBoard(view, boardId));
  const names = useSelect((view) => card.resourceIds.map((id) => view.get('user', id)?.name).join(', '));
  const row = (fact: Fact) => ({
    label: t(`card.${fact}`),
    placeholder: t('common.add'),
    onPress: () => setEditing({ fact, seen: card }),
  });
  const { fact, seen = card } = editing ?? {};
  const sheet = { title: fact ? t(`card.${fact}`) : '', onClose: () => setEditing(undefined) };
  const date = fact === 'start' ? 'startDate' : 'endDate';
  return (
    <>
      <FactsCard>
        <FactRow {...row('title')} icon="type" value={card.title} disabled={frozen} />
        <FactRow {...row('description')} icon="align-left" value={card.description ? t('common.edit') : undefined} />
        <FactRow
          {...row('start')}
          icon="calendar"
          value={card.startDate ? format.shortDay(card.startDate) : undefined}
          disabled={frozen}
        />
        <FactRow
          {...row('end')}
          icon="flag"
          value={card.endDate ? format.shortDay(card.endDate) : undefined}
          disabled={frozen}
        />
        <FactRow {...row('resources')} icon="users" value={names || undefined} />
        <FactRow
          {...row('stage')}
          icon="trello"
          value={stages.find(({ id }) => id === card.stageId)?.name}
          disabled={frozen}
        />
      </FactsCard>
      {(fact === 'title' || fact === 'description') && (
        <PromptSheet
          {...sheet}
          initialValue={seen[fact]}
          multiline={fact === 'description'}
          optional={fact === 'description'}
          onSubmit={(text) => !!changeCard(seen, { [fact]: text })}
        />
      )}
      {(fact === 'start' || fact === 'end') && (
        <DateSheet
          {...sheet}
          value={card[date] ?? undefined}
          onChange={(day) => changeCard(seen, { [date]: day })}
          onClear={() => changeCard(seen, { [date]: null })}
        />
      )}
      {fact === 'stage' && (
        <ChoiceSheet
          {...sheet}
          value={card.stageId}
          options={stages.map(({ id, name }) => ({ value: id, label: name }))}
          onChange={(stageId) => changeCard(seen, { stageId })}
        />
      )}
      {fact === 'resources' && (
        <ChoiceSheet
          {...sheet}
          multiple
          value={card.resourceIds}
          options={people.map(({ id, name, email }) => ({ value: id, label: name, hint: email }))}
          onChange={(_all, id, on) => perform('changeCardResources', { id: card.id, [on ? 'add' : 'remove']: [id] })}
        />
      )}
    </>
  );
}
