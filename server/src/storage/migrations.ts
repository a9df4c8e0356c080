import { type Kysely, type Migration, Migrator, sql } from 'kysely';
import type { Db } from './tables';

const LINK_COLUMNS = ['cardId', 'stageId', 'collectionId', 'parentCardId', 'userId', 'fieldId', 'blobId', 'date'];
const OTHER_COLUMNS = [
  'boardId',
  'ownerId',
  'firstDay',
  'lastDay',
  'createdAt',
  'arrivedAt',
  'deletedAt',
  'searchText',
];

async function createRecordTables({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('workspaces')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('seq', 'integer', (column) => column.notNull())
    .addColumn('cardNumber', 'integer', (column) => column.notNull())
    .execute();

  let records = schema
    .createTable('records')
    .addColumn('workspaceId', 'text', (column) => column.notNull())
    .addColumn('kind', 'text', (column) => column.notNull())
    .addColumn('id', 'text', (column) => column.notNull())
    .addColumn('seq', 'integer', (column) => column.notNull())
    .addColumn('removed', 'integer', (column) => column.notNull())
    .addPrimaryKeyConstraint('records_key', ['workspaceId', 'kind', 'id']);
  for (const name of [...LINK_COLUMNS, ...OTHER_COLUMNS]) records = records.addColumn(name, 'text');
  await records.addColumn('data', 'text', (column) => column.notNull()).execute();

  const indexWhereSet = (column: string, columns: string[]) =>
    schema.createIndex(`records_${column}`).on('records').columns(columns).where(sql.ref(column), 'is not', null);
  await schema.createIndex('records_feed').on('records').columns(['workspaceId', 'seq']).unique().execute();
  await indexWhereSet('cardId', ['cardId', 'workspaceId', 'kind', 'createdAt', 'id']).execute();
  for (const column of ['boardId', ...LINK_COLUMNS.filter((name) => name !== 'cardId')]) {
    await indexWhereSet(column, [column, 'workspaceId', 'kind']).execute();
  }
  await indexWhereSet('lastDay', ['workspaceId', 'kind', 'lastDay']).execute();
  await indexWhereSet('deletedAt', ['workspaceId', 'kind', 'deletedAt']).execute();

  await schema
    .createTable('receipts')
    .addColumn('userId', 'text', (column) => column.notNull())
    .addColumn('commandId', 'text', (column) => column.notNull())
    .addColumn('name', 'text', (column) => column.notNull())
    .addColumn('seq', 'integer', (column) => column.notNull())
    .addColumn('outcome', 'text', (column) => column.notNull())
    .addPrimaryKeyConstraint('receipts_key', ['userId', 'commandId'])
    .execute();
  await schema.createIndex('receipts_feed').on('receipts').columns(['userId', 'seq']).execute();
}

async function createAccountTables({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('meta')
    .addColumn('key', 'text', (column) => column.primaryKey())
    .addColumn('value', 'text', (column) => column.notNull())
    .execute();
  await schema
    .createTable('accounts')
    .addColumn('userId', 'text', (column) => column.primaryKey())
    .addColumn('workspaceId', 'text', (column) => column.notNull())
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('passwordHash', 'text', (column) => column.notNull())
    .execute();
  await schema
    .createTable('sessions')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('userId', 'text', (column) => column.notNull())
    .addColumn('workspaceId', 'text', (column) => column.notNull())
    .addColumn('rotation', 'integer', (column) => column.notNull())
    .addColumn('usedAt', 'text', (column) => column.notNull())
    .execute();
  await schema.createIndex('sessions_user').on('sessions').column('userId').execute();
  await schema
    .createTable('invites')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('workspaceId', 'text', (column) => column.notNull())
    .addColumn('code', 'text', (column) => column.notNull().unique())
    .addColumn('roleIds', 'text', (column) => column.notNull())
    .addColumn('expiresAt', 'text', (column) => column.notNull())
    .execute();
}

/** A released migration never changes: add the next one. */
const MIGRATIONS: Record<string, Migration> = {
  '001-records': { up: createRecordTables },
  '002-accounts': { up: createAccountTables },
};

export async function migrate(db: Db): Promise<void> {
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } }).migrateToLatest();
  if (error) throw error;
}
