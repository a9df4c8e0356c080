import type { Shapes } from '@cards/domain/commands/shapes';
import type { Card, Collection } from '@cards/domain/records';
import type { RecordQuery } from '../storage/records';
import type { Snapshot } from './define';

const PAGE_SIZE = 100;
const LISTED_KINDS = ['card', 'collection'] as const;

export interface Listing {
  items: (Card | Collection)[];
  next: string | null;
}

export const listingCursor = (s: Shapes) =>
  s
    .string()
    .regex(/^\d{1,15}$/, "Expected an earlier page's next")
    .optional();

/** A page of the cards and collections that the user may see and that `narrow` keeps, the last changed first. */
export async function listCardsAndCollections(
  snapshot: Snapshot,
  after: string | undefined,
  narrow: (query: RecordQuery) => RecordQuery,
): Promise<Listing> {
  const mine = await snapshot.onMyBoards();
  const rows: { data: string; seq: number }[] = [];
  for (const kind of LISTED_KINDS) {
    const query = narrow(after ? mine(kind).where('seq', '<', Number(after)) : mine(kind));
    const newestFirst = query.select('seq').orderBy('seq', 'desc');
    rows.push(...(await newestFirst.limit(PAGE_SIZE + 1).execute()));
  }
  const page = rows.sort((a, b) => b.seq - a.seq).slice(0, PAGE_SIZE);
  return {
    items: page.map(({ data }) => JSON.parse(data) as Card | Collection),
    next: rows.length > PAGE_SIZE ? String(page.at(-1)?.seq) : null,
  };
}
