import { randomUUID } from 'node:crypto';
import type { SignedIn } from '@cards/domain/account';
import type { User } from '@cards/domain/records';
import { Refusal } from '@cards/domain/refusal';
import type { Db } from '../storage/tables';
import type { Claims, Tokens } from './tokens';

export interface Caller {
  sessionId: string;
  user: User;
}

export const REFRESH_TOKEN_SECONDS = 180 * 24 * 60 * 60;

export async function findCaller(db: Db, sessionId: string): Promise<Caller | undefined> {
  const row = await db
    .selectFrom('sessions')
    .innerJoin('records', (join) =>
      join
        .onRef('records.workspaceId', '=', 'sessions.workspaceId')
        .on('records.kind', '=', 'user')
        .onRef('records.id', '=', 'sessions.userId'),
    )
    .select('records.data')
    .where('sessions.id', '=', sessionId)
    .executeTakeFirst();
  const user = row && (JSON.parse(row.data) as User);
  return user && !user.deactivatedAt ? { sessionId, user } : undefined;
}

/** One session is one signed-in device. Deleting its row signs that device out at once. */
export class Sessions {
  constructor(
    private readonly db: Db,
    private readonly tokens: Tokens,
    private readonly accessTokenSeconds: number,
  ) {}

  async start(user: User): Promise<SignedIn> {
    const id = randomUUID();
    await this.db
      .insertInto('sessions')
      .values({ id, userId: user.id, workspaceId: user.workspaceId, rotation: 0, usedAt: new Date().toISOString() })
      .execute();
    return this.issue(user, { sessionId: id, rotation: 0 });
  }

  /** A refresh token works until its successor is first used, so a lost reply signs nobody out. */
  async refresh(refreshToken: string): Promise<SignedIn> {
    const { sessionId, rotation, user } = await this.check('refresh', refreshToken);
    const { numUpdatedRows } = await this.db
      .updateTable('sessions')
      .set({ rotation, usedAt: new Date().toISOString() })
      .where('id', '=', sessionId)
      .where('rotation', '<=', rotation)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) throw new Refusal('signed_out');
    return this.issue(user, { sessionId, rotation: rotation + 1 });
  }

  authenticate(accessToken: string): Promise<Caller> {
    return this.check('access', accessToken);
  }

  async end(sessionId: string): Promise<void> {
    await this.db.deleteFrom('sessions').where('id', '=', sessionId).execute();
  }

  private async check(use: 'access' | 'refresh', token: string): Promise<Caller & Claims> {
    const claims = await this.tokens.verify(use, token);
    const caller = claims && (await findCaller(this.db, claims.sessionId));
    if (!claims || !caller) throw new Refusal('signed_out');
    return { ...caller, rotation: claims.rotation };
  }

  private async issue(user: User, claims: Claims): Promise<SignedIn> {
    return {
      accessToken: await this.tokens.sign('access', claims, this.accessTokenSeconds),
      refreshToken: await this.tokens.sign('refresh', claims, REFRESH_TOKEN_SECONDS),
      user,
    };
  }
}
