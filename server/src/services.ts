import { randomBytes } from 'node:crypto';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Sessions } from './accounts/sessions';
import { Tokens } from './accounts/tokens';
import type { Settings } from './settings';
import { type Database, lastingValue } from './storage/database';
import { migrate } from './storage/migrations';
import { openSqlite } from './storage/sqlite';
import { newsOf } from './sync/news';
import { Realtime } from './sync/realtime';
import { Writer } from './sync/writer';

/** What routes and background work share. */
export interface Services {
  settings: Settings;
  /** The data folder, or a temporary one when the database is in memory. */
  folder: string;
  database: Database;
  writer: Writer;
  sessions: Sessions;
  realtime: Realtime;
  /** Part of every cursor. A restore replaces it, which makes phones reload. */
  generation: string;
  close(): Promise<void>;
}

export const DATABASE_FILE = 'cards.sqlite';

export async function openServices(settings: Settings): Promise<Services> {
  const { dataDir } = settings;
  const folder = dataDir ?? (await mkdtemp(join(tmpdir(), 'work-planning-cards-')));
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const database = openSqlite(dataDir ? join(dataDir, DATABASE_FILE) : ':memory:');
  await migrate(database.db);

  const signingKey = await lastingValue(database.db, 'signingKey', randomBytes(32).toString('hex'));
  const writer = new Writer(database);
  const realtime = new Realtime(database);
  writer.on('committed', (workspaceId, writes) => realtime.announce(newsOf(workspaceId, writes)));

  return {
    settings,
    folder,
    database,
    writer,
    realtime,
    sessions: new Sessions(database.db, new Tokens(Buffer.from(signingKey, 'hex')), settings.accessTokenSeconds),
    generation: await lastingValue(database.db, 'generation', randomBytes(6).toString('hex')),
    async close() {
      await database.close();
      if (!dataDir) await rm(folder, { recursive: true });
    },
  };
}
