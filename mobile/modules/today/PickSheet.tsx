import { PICK_GROUPS, pickableCards, type PickGroup } from '@cards/domain/pickable';
import type { CalendarDate } from '@cards/domain/records';
import { fold, foldedWords } from '@cards/domain/text';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { EmptyNotice } from '@/components/ui/EmptyNotice';
import { LoadingNotice } from '@/components/ui/LoadingNotice';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Sheet } from '@/components/ui/Sheet';
import { space } from '@/constants/layout';
import { useRecord, useSelect } from '@/hooks/useSelect';
import { useSyncStatus } from '@/hooks/useSession';
import { useToday } from '@/hooks/useToday';
import { perform } from '@/services/commands';

type Entry = { group: PickGroup; count: number } | { cardId: string };

const Gap = () => <View style={{ height: space.sm }} />;

export function PickSheet({ date, title, onClose }: { date: CalendarDate; title: string; onClose: () => void }) {
  const { t } = useTranslation();
  const today = useToday();
  const loaded = useSyncStatus('loaded');
  const [filter, setFilter] = useState('');
  const entries = useSelect((view, userId) => {
    const groups = pickableCards(view, userId, date, today);
    const words = foldedWords(filter);
    return PICK_GROUPS.flatMap((group): Entry[] => {
      const cards = groups[group].filter((card) => words.every((word) => fold(card.title).includes(word)));
      return cards.length > 0 ? [{ group, count: cards.length }, ...cards.map(({ id }) => ({ cardId: id }))] : [];
    });
  });
  const empty = <EmptyNotice icon="inbox" title={t(filter ? 'common.noMatches' : 'common.nothingToChoose')} />;
  return (
    <Sheet tall title={title} onClose={onClose} footer={<Button grow label={t('common.done')} onPress={onClose} />}>
      <View style={{ paddingHorizontal: space.lg }}>
        <SearchField label={t('today.filter')} value={filter} onChangeText={setFilter} />
      </View>
      <FlashList
        data={entries}
        keyExtractor={(entry) => ('group' in entry ? entry.group : entry.cardId)}
        getItemType={(entry) => ('group' in entry ? 'group' : 'card')}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ padding: space.lg }}
        ItemSeparatorComponent={Gap}
        ListEmptyComponent={loaded ? empty : <LoadingNotice />}
        renderItem={({ item }) =>
          'group' in item ? (
            <SectionHeading title={t(`today.${item.group}`)} count={item.count} />
          ) : (
            <PickRow cardId={item.cardId} date={date} />
          )
        }
      />
    </Sheet>
  );
}

function PickRow({ cardId, date }: { cardId: string; date: CalendarDate }) {
  const card = useRecord('card', cardId);
  const collection = useRecord('collection', card?.collectionId);
  const picked = useSelect((view, userId) =>
    view.where('planEntry', 'cardId', cardId).some((pick) => pick.userId === userId && pick.date === date),
  );
  return !card ? null : (
    <ChoiceRow
      multiple
      label={card.title}
      hint={collection?.title}
      checked={picked}
      onPress={() => perform(picked ? 'unpickCard' : 'pickCard', { cardId, date })}
    />
  );
}
