import type { Db } from './tables';

/** What the server needs of a database engine. */
export interface Database {
  /** For single statements. Inside `read` or `write`, use the handle that they pass. */
  db: Db;
  /** Runs reads that all see one moment. */
  read<T>(work: (db: Db) => Promise<T>): Promise<T>;
  /** Runs a transaction that is on disk before it resolves. */
  write<T>(work: (db: Db) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

/** A value that is made once for the database, and then shared by every start and instance. */
export async function lastingValue(db: Db, key: string, fresh: string): Promise<string> {
  await db
    .insertInto('meta')
    .values({ key, value: fresh })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return (await db.selectFrom('meta').select('value').where('key', '=', key).executeTakeFirstOrThrow()).value;
}
