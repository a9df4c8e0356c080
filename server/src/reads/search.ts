import { distinct } from '@cards/domain/commands/guards';
import { LIMITS } from '@cards/domain/limits';
import { cleanText, foldedWords } from '@cards/domain/text';
import { sql } from 'kysely';
import { read, wholeList } from './define';
import { listCardsAndCollections, listingCursor } from './listing';

function holds(word: string) {
  const pattern = `%${word.replace(/[!%_]/g, '!$&')}%`;
  return sql<boolean>`${sql.ref('searchText')} like ${pattern} escape '!'`;
}

export const search = read({
  route: 'GET /search',
  summary: 'Cards and collections that hold every word of q, in any order, case or accents. The last changed first.',
  input: (s) => s.object({ q: s.string(), after: listingCursor(s) }),
  async answer(snapshot, { q, after }) {
    const words = distinct(foldedWords(cleanText(q, 'q', LIMITS.title)));
    if (words.length === 0) return wholeList([]);
    return listCardsAndCollections(snapshot, after, (query) =>
      query.where('deletedAt', 'is', null).where(({ and }) => and(words.map(holds))),
    );
  },
});
