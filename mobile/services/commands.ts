import type { CardChanges } from '@cards/domain/commands/cards/fields';
import { baseOf } from '@cards/domain/commands/lastWrite';
import type { ArgsOf, CommandName, ResultOf } from '@cards/domain/commands/table';
import type { Card, Stamped } from '@cards/domain/records';
import { Refusal } from '@cards/domain/refusal';
import { showFailure } from './refusals';
import { currentSession } from './session';
import type { Selector } from './sync/selection';

/** Shows an edit at once and queues it. Throws its `Refusal`, for a form that shows that beside a field. */
export const dispatch = <N extends CommandName>(name: N, args: ArgsOf<N>): ResultOf<N> =>
  currentSession().engine.outbox.dispatch(name, args);

/** Like `dispatch`, but a refusal becomes a toast, and the result `undefined`. */
export function perform<N extends CommandName>(name: N, args: ArgsOf<N>): ResultOf<N> | undefined {
  try {
    return dispatch(name, args);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    showFailure(error);
    return undefined;
  }
}

/** For account and admin actions, which are never queued. Rejects with a `Refusal` or `Unreachable`. */
export const sendNow = <N extends CommandName>(name: N, args: ArgsOf<N>): Promise<ResultOf<N>> =>
  currentSession().engine.sendNow(name, args);

/** The arguments of an edit. `seen` is the record as it was when the user began, which is how a clash is noticed. */
export const editOf = <Changes extends object>(seen: Stamped, changes: Changes) => ({
  id: seen.id,
  changes,
  base: baseOf(seen, changes),
});

export const changeCard = (seen: Card, changes: CardChanges): Card | undefined =>
  perform('editCard', editOf(seen, changes));

/** Reads the replica once, in an event handler. A component uses `useSelect`. */
export function select<T>(selector: Selector<T>): T {
  const { engine, userId } = currentSession();
  return selector(engine.replica, userId);
}
