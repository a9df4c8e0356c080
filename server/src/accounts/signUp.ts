import { randomUUID } from 'node:crypto';
import { cleanEmail } from '@cards/domain/account';
import { LIMITS } from '@cards/domain/limits';
import type { AnyRecord, Locale, User } from '@cards/domain/records';
import { Refusal } from '@cards/domain/refusal';
import { requiredLine } from '@cards/domain/text';
import type { Services } from '../services';
import { fetchRecords, selectRecords } from '../storage/records';
import type { Batch } from '../sync/writer';
import { findInvite } from './invites';
import { hashNewPassword } from './passwords';

export interface Newcomer {
  name: string;
  email: string;
  password: string;
  locale?: Locale;
}

const WORKING_HOURS = 8;

const asWrites = (...records: AnyRecord[]) => records.map((record) => ({ record, removed: false }));

/** Checks and hashes before the workspace is held, and returns the step that adds the member. */
async function prepareMember({ name, email, password, locale = 'en' }: Newcomer) {
  const profile = { name: requiredLine(name, 'name', LIMITS.name), email: cleanEmail(email), locale };
  const passwordHash = await hashNewPassword(password);
  return async (batch: Batch, rights: Pick<User, 'roleIds' | 'isAdmin'>): Promise<User> => {
    const { db, workspaceId } = batch;
    const id = randomUUID();
    const { numInsertedOrUpdatedRows } = await db
      .insertInto('accounts')
      .values({ userId: id, workspaceId, email: profile.email, passwordHash })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .executeTakeFirstOrThrow();
    if (!numInsertedOrUpdatedRows) throw new Refusal('email_taken', { field: 'email' });
    const user: User = {
      kind: 'user',
      id,
      workspaceId,
      ...profile,
      ...rights,
      workingHours: WORKING_HOURS,
      deactivatedAt: null,
    };
    await batch.store(asWrites(user));
    return user;
  };
}

export async function createWorkspace({ writer }: Services, workspaceName: string, founder: Newcomer): Promise<User> {
  const name = requiredLine(workspaceName, 'workspaceName', LIMITS.name);
  const addMember = await prepareMember(founder);
  const workspaceId = randomUUID();
  const everyoneId = randomUUID();
  return writer.write(workspaceId, async (batch) => {
    await batch.store(
      asWrites(
        { kind: 'workspace', id: workspaceId, name, createdAt: new Date().toISOString() },
        { kind: 'role', id: everyoneId, workspaceId, name: 'Everyone', isEveryone: true },
      ),
    );
    return addMember(batch, { roleIds: [everyoneId], isAdmin: true });
  });
}

export async function joinWorkspace({ database, writer }: Services, code: string, newcomer: Newcomer): Promise<User> {
  const { workspaceId, roleIds } = await findInvite(database.db, code);
  const addMember = await prepareMember(newcomer);
  return writer.write(workspaceId, async (batch) => {
    const roles = await fetchRecords<'role'>(selectRecords(batch.db, workspaceId, 'role'));
    const granted = roles.filter((role) => role.isEveryone || roleIds.includes(role.id));
    return addMember(batch, { roleIds: granted.map((role) => role.id), isAdmin: false });
  });
}
