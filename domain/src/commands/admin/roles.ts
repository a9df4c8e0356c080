import { LIMITS } from '../../limits';
import type { Role } from '../../records';
import { requiredLine } from '../../text';
import { command } from '../define';
import { newId } from '../guards';
import type { Step } from '../transaction';

export const createRole = command({
  route: 'POST /roles',
  summary: 'Create a role.',
  creates: true,
  adminOnly: true,
  input: (s) => s.object({ id: s.id.optional(), name: s.string() }),
  *run(tx, { id, name }): Step<Role> {
    return tx.put({
      kind: 'role',
      id: yield* newId(tx, 'role', id),
      workspaceId: tx.actor.workspaceId,
      name: requiredLine(name, 'name', LIMITS.name),
      isEveryone: false,
    });
  },
});
