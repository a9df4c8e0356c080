import Sqlite from 'better-sqlite3';
import { Kysely, SqliteAdapter, SqliteDialect, sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Database } from './database';
import type { Db, Tables } from './tables';

/** SQLite can roll back schema changes, so a migration that is cut off leaves nothing behind. */
class AtomicMigrationsDialect extends SqliteDialect {
  override createAdapter() {
    return new (class extends SqliteAdapter {
      override get supportsTransactionalDdl() {
        return true;
      }
    })();
  }
}

export function openSqlite(file: string): Database {
  const connection = new Sqlite(file, { timeout: 10_000 });
  connection.pragma('journal_mode = WAL');
  // In WAL mode the default syncs only at checkpoints, and a power cut would lose answered writes.
  connection.pragma('synchronous = FULL');

  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 500,
    memoMethod: (text) => connection.prepare(text),
  });
  const db = new Kysely<Tables>({
    dialect: new AtomicMigrationsDialect({
      database: { prepare: (text) => statements.memo(text), close: () => connection.close() },
    }),
  });

  const transaction =
    (begin: string) =>
    <T>(work: (db: Db) => Promise<T>) =>
      db.connection().execute(async (held) => {
        await sql.raw(begin).execute(held);
        try {
          const result = await work(held);
          await sql`commit`.execute(held);
          return result;
        } finally {
          if (connection.inTransaction) connection.exec('rollback');
        }
      });

  return { db, read: transaction('begin'), write: transaction('begin immediate'), close: () => db.destroy() };
}
