import { LIMITS } from '../limits';
import { amountUpTo } from '../numbers';
import { LOCALES } from '../records';
import { requiredLine } from '../text';
import { command } from './define';
import { visible } from './guards';

export const editProfile = command({
  route: 'PATCH /me',
  summary: 'Change my name, language or working day.',
  input: (s) =>
    s.object({
      changes: s.strictObject({ name: s.string(), locale: s.enum(LOCALES), workingHours: s.number() }).partial(),
    }),
  *run(tx, { changes }) {
    const me = yield* visible(tx, 'user', tx.actor.id);
    return tx.put({
      ...me,
      name: requiredLine(changes.name ?? me.name, 'name', LIMITS.name),
      locale: changes.locale ?? me.locale,
      workingHours: amountUpTo(changes.workingHours ?? me.workingHours, 'workingHours', 24),
    });
  },
});
