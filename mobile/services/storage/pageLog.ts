import { openDatabaseAsync } from 'expo-sqlite';
import type { LoggedPage, OpenPageLog } from './pageLog.types';

export const openPageLog: OpenPageLog = async (name) => {
  const db = await openDatabaseAsync(`${name}.sqlite`);
  await db.execAsync(`
    pragma journal_mode = wal;
    create table if not exists pages (position integer primary key, text text not null);
    create table if not exists first_screen (id integer primary key, text text not null);
  `);
  return {
    readAfter: (position, limit) =>
      db.getAllAsync<LoggedPage>('select * from pages where position > ? order by position limit ?', position, limit),

    async append(last, texts, replace) {
      let isNext = false;
      await db.withExclusiveTransactionAsync(async (tx) => {
        const stored = await tx.getFirstAsync<{ last: number | null }>('select max(position) as last from pages');
        isNext = (stored?.last ?? 0) === last;
        if (!isNext) return;
        if (replace) await tx.execAsync('delete from pages; delete from first_screen');
        for (const [index, text] of texts.entries()) {
          await tx.runAsync('insert into pages values (?, ?)', last + index + 1, text);
        }
      });
      return isNext;
    },

    readFirstScreen: async () => (await db.getFirstAsync<{ text: string }>('select text from first_screen'))?.text,

    async writeFirstScreen(text) {
      await db.runAsync('insert or replace into first_screen values (1, ?)', text);
    },

    // Deleted rows stay in the file until it is rebuilt.
    clear: () => db.execAsync('delete from pages; delete from first_screen; vacuum; pragma wal_checkpoint(truncate)'),
  };
};
