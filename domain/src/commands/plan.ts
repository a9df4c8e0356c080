import { dayOrderId } from '../day';
import { stableId } from '../ids';
import type { CalendarDate, Card, DayOrder, PlanEntry } from '../records';
import { command } from './define';
import { distinct, liveCard, newId, visible } from './guards';
import { partOf, type Step, type Transaction } from './transaction';

function* myPick(tx: Transaction, card: Card, date: CalendarDate): Step<PlanEntry | undefined> {
  const picks = yield* tx.where('planEntry', 'cardId', card.id);
  return picks.find((pick) => pick.userId === tx.actor.id && pick.date === date);
}

function* pick(tx: Transaction, card: Card, date: CalendarDate, chosenId?: string): Step<PlanEntry> {
  const present = yield* myPick(tx, card, date);
  if (present) return present;
  const id = yield* newId(tx, 'planEntry', chosenId ?? stableId('planEntry', card.id, tx.actor.id, date));
  return tx.put({ kind: 'planEntry', ...partOf(card, id), userId: tx.actor.id, date });
}

function* unpick(tx: Transaction, card: Card, date: CalendarDate): Step<void> {
  const present = yield* myPick(tx, card, date);
  if (present) tx.remove(present);
}

export const pickCard = command({
  route: 'POST /plan-entries',
  summary: 'Put a card on my day. Its dates and resources stay as they are.',
  creates: true,
  input: (s) => s.object({ id: s.id.optional(), cardId: s.id, date: s.date }),
  *run(tx, { id, cardId, date }) {
    return yield* pick(tx, yield* liveCard(tx, cardId, 'cardId'), date, id);
  },
});

export const unpickCard = command({
  route: 'DELETE /days/:date/picks/:cardId',
  summary: 'Take a picked card off my day.',
  input: (s) => s.object({ cardId: s.id, date: s.date }),
  *run(tx, { cardId, date }) {
    yield* unpick(tx, yield* visible(tx, 'card', cardId, 'cardId'), date);
    return {};
  },
});

export const movePick = command({
  route: 'POST /days/:date/picks/:cardId/move',
  summary: 'Move my pick to another day.',
  input: (s) => s.object({ cardId: s.id, date: s.date, to: s.date }),
  *run(tx, { cardId, date, to }) {
    const card = yield* liveCard(tx, cardId, 'cardId');
    yield* unpick(tx, card, date);
    return yield* pick(tx, card, to);
  },
});

export const orderDay = command({
  route: 'PUT /days/:date/order',
  summary: 'Set my own order for a day.',
  input: (s) => s.object({ date: s.date, cardIds: s.ids }),
  *run(tx, { date, cardIds }): Step<DayOrder> {
    const userId = tx.actor.id;
    const id = dayOrderId(userId, date);
    const present = yield* tx.get('dayOrder', id);
    if (present && present.updatedAt > tx.at) return present;
    return tx.put({ kind: 'dayOrder', id, userId, date, cardIds: distinct(cardIds), updatedAt: tx.at });
  },
});
