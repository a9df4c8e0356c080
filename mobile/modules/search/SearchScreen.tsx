import type { Reader } from '@cards/domain/store';
import { fold, foldedWords } from '@cards/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyNotice } from '@/components/ui/EmptyNotice';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { space } from '@/constants/layout';
import { useSelect } from '@/hooks/useSelect';
import { CardList } from '../card/CardList';

function cardsMatching(reader: Reader, query: string): string[] {
  const words = foldedWords(query);
  if (words.length === 0) return [];
  const holdsEveryWord = (text: string) => words.every((word) => text.includes(word));
  return reader
    .all('card')
    .filter((card) => !card.deletedAt && holdsEveryWord(fold(`#${card.number ?? ''} ${card.title}`)))
    .map(({ id }) => id);
}

export function SearchScreen() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const cardIds = useSelect((view) => cardsMatching(view, query));
  return (
    <Screen header={<Header title={t('common.tabs.search')} />}>
      <View style={{ padding: space.lg, paddingTop: 0 }}>
        <SearchField label={t('search.field')} value={query} onChangeText={setQuery} />
      </View>
      <CardList
        cardIds={cardIds}
        empty={<EmptyNotice icon="search" title={t(query.trim() ? 'common.noMatches' : 'search.hint')} />}
      />
    </Screen>
  );
}
