import { randomInt, randomUUID } from 'node:crypto';
import { DAY_MS } from '@cards/domain/calendar';
import type { User } from '@cards/domain/records';
import { Refusal } from '@cards/domain/refusal';
import { getRecord } from '../storage/records';
import type { Db } from '../storage/tables';

const VALID_DAYS = 7;
/** No letters or digits that look alike, since codes are read aloud and typed over. */
const ALPHABET = 'ABCDEFGHJKMNPQRSTVWXYZ23456789';
const CODE_LENGTH = 12;

const bareCode = (typed: string) => typed.toUpperCase().replace(/[^A-Z0-9]/g, '');
const readableCode = (code: string) => code.replace(/(.{4})(?=.)/g, '$1-');

export async function createInvite(db: Db, { workspaceId }: User, roleIds: string[]) {
  for (const roleId of roleIds) {
    if (!(await getRecord(db, workspaceId, 'role', roleId))) throw new Refusal('not_found', { field: 'roleIds' });
  }
  const id = randomUUID();
  const code = Array.from({ length: CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
  const expiresAt = new Date(Date.now() + VALID_DAYS * DAY_MS).toISOString();
  await db
    .insertInto('invites')
    .values({ id, workspaceId, code, roleIds: JSON.stringify(roleIds), expiresAt })
    .execute();
  return { id, code: readableCode(code), roleIds, expiresAt };
}

export async function findInvite(db: Db, typedCode: string): Promise<{ workspaceId: string; roleIds: string[] }> {
  const invite = await db
    .selectFrom('invites')
    .select(['workspaceId', 'roleIds'])
    .where('code', '=', bareCode(typedCode))
    .where('expiresAt', '>', new Date().toISOString())
    .executeTakeFirst();
  if (!invite) throw new Refusal('invite_invalid', { field: 'code' });
  return { workspaceId: invite.workspaceId, roleIds: JSON.parse(invite.roleIds) as string[] };
}
