import { type DBSchema, openDB } from 'idb';
import type { LoggedPage, OpenPageLog } from './pageLog.types';

interface Schema extends DBSchema {
  pages: { key: number; value: LoggedPage };
  firstScreen: { key: 1; value: string };
}

const STORES = ['pages', 'firstScreen'] as const;

export const openPageLog: OpenPageLog = async (name) => {
  const db = await openDB<Schema>(name, 1, {
    upgrade(fresh) {
      fresh.createObjectStore('pages', { keyPath: 'position' });
      fresh.createObjectStore('firstScreen');
    },
  });
  return {
    readAfter: (position, limit) => db.getAll('pages', IDBKeyRange.lowerBound(position, true), limit),

    async append(last, texts, replace) {
      const tx = db.transaction(STORES, 'readwrite');
      const pages = tx.objectStore('pages');
      if (((await pages.openKeyCursor(null, 'prev'))?.key ?? 0) !== last) return false;
      await Promise.all([
        ...(replace ? STORES.map((store) => tx.objectStore(store).clear()) : []),
        ...texts.map((text, index) => pages.add({ position: last + index + 1, text })),
        tx.done,
      ]);
      return true;
    },

    readFirstScreen: () => db.get('firstScreen', 1),

    async writeFirstScreen(text) {
      await db.put('firstScreen', text, 1);
    },

    async clear() {
      await Promise.all(STORES.map((store) => db.clear(store)));
    },
  };
};
