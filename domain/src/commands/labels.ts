import { stableId } from '../ids';
import { LIMITS } from '../limits';
import type { Label } from '../records';
import { fold, requiredLine } from '../text';
import { command } from './define';
import { newId } from './guards';
import type { Step } from './transaction';

export const createLabel = command({
  route: 'POST /labels',
  summary: 'Create a label. With no id, a name that is in use gives the label that has it.',
  creates: true,
  input: (s) => s.object({ id: s.id.optional(), name: s.string(), color: s.string().regex(/^#[0-9a-f]{6}$/i) }),
  *run(tx, args): Step<Label> {
    const name = requiredLine(args.name, 'name', LIMITS.name);
    const labels = yield* tx.all('label');
    const namesake = labels.find((label) => fold(label.name) === fold(name));
    if (namesake && !args.id) return namesake;
    // The id follows from the name, so two phones that make the same label offline end up with one.
    const idFromName = stableId('label', fold(name));
    const freeId = labels.some((label) => label.id === idFromName) ? undefined : idFromName;
    const id = yield* newId(tx, 'label', args.id ?? freeId);
    return tx.put({ kind: 'label', id, workspaceId: tx.actor.workspaceId, name, color: args.color });
  },
});
