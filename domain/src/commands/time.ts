import { LIMITS } from '../limits';
import { amountUpTo } from '../numbers';
import type { TimeEntry } from '../records';
import { Refusal } from '../refusal';
import { command } from './define';
import { newId, visible } from './guards';
import { partOf, type Step } from './transaction';

const MINUTE_MS = 60_000;

function cleanMinutes(minutes: number): number {
  if (Number.isInteger(minutes) && minutes > 0) return amountUpTo(minutes, 'minutes', LIMITS.hours * 60);
  throw new Refusal('invalid', { field: 'minutes' }, 'minutes must be a whole number above 0.');
}

export const logTime = command({
  route: 'POST /time-entries',
  summary: 'Log time that I spent on a card, also one that is locked or in the trash.',
  creates: true,
  input: (s) => s.object({ id: s.id.optional(), cardId: s.id, start: s.instant, minutes: s.number() }),
  *run(tx, { id, cardId, start, ...args }): Step<TimeEntry> {
    const card = yield* visible(tx, 'card', cardId, 'cardId');
    const minutes = cleanMinutes(args.minutes);
    tx.addEvent(card, 'time_logged', { minutes });
    return tx.put({
      kind: 'timeEntry',
      ...partOf(card, yield* newId(tx, 'timeEntry', id)),
      userId: tx.actor.id,
      start,
      end: new Date(Date.parse(start) + minutes * MINUTE_MS).toISOString(),
      minutes,
    });
  },
});
