import 'fake-indexeddb/auto';
import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { openPageLog as phoneLog } from '../../mobile/services/storage/pageLog';
import { openPageLog as browserLog } from '../../mobile/services/storage/pageLog.web';
import { secrets as phoneSecrets } from '../../mobile/services/storage/secrets';
import { secrets as browserSecrets } from '../../mobile/services/storage/secrets.web';

const mapBacked = vi.hoisted(() => (get, set, remove) => {
  const values = new Map();
  return {
    [get]: async (key) => values.get(key) ?? null,
    [set]: async (key, value) => void values.set(key, value),
    [remove]: async (key) => void values.delete(key),
  };
});
vi.mock('@react-native-async-storage/async-storage', () => ({
  default: mapBacked('getItem', 'setItem', 'removeItem'),
}));
vi.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  ...mapBacked('getItemAsync', 'setItemAsync', 'deleteItemAsync'),
}));
// The phone's SQL runs on a real SQLite, behind the few calls of expo-sqlite that it uses.
vi.mock('expo-sqlite', async () => {
  const { default: Sqlite } = await import('better-sqlite3');
  return {
    async openDatabaseAsync() {
      const db = new Sqlite(':memory:');
      const handle = {
        execAsync: async (sql) => void db.exec(sql),
        runAsync: async (sql, ...values) => db.prepare(sql).run(...values),
        getAllAsync: async (sql, ...values) => db.prepare(sql).all(...values),
        getFirstAsync: async (sql) => db.prepare(sql).get() ?? null,
        withExclusiveTransactionAsync: (work) => work(handle),
      };
      return handle;
    },
  };
});

describe.each([
  ['a phone', phoneLog, phoneSecrets],
  ['a browser', browserLog, browserSecrets],
])('storage on %s', (_platform, openLog, secrets) => {
  test('pages come back in order, and a writer that is behind is refused', async () => {
    const log = await openLog(randomUUID());
    expect(await log.append(0, ['a', 'ë', 'c'], false)).toBe(true);
    expect(await log.append(2, ['late'], false)).toBe(false);
    expect(await log.readAfter(1, 1)).toEqual([{ position: 2, text: 'ë' }]);
    expect(await log.readAfter(3, 9)).toEqual([]);
  });

  test('replacing drops earlier pages and the first screen, and clearing drops all', async () => {
    const log = await openLog(randomUUID());
    await log.append(0, ['old'], false);
    await log.writeFirstScreen('day');
    expect(await log.readFirstScreen()).toBe('day');
    await log.append(1, ['new'], true);
    expect([await log.readAfter(0, 9), await log.readFirstScreen()]).toEqual([
      [{ position: 2, text: 'new' }],
      undefined,
    ]);
    await log.clear();
    expect(await log.readAfter(0, 9)).toEqual([]);
  });

  test('a secret can be read until it is removed', async () => {
    await secrets.write('key', 'value');
    expect(await secrets.read('key')).toBe('value');
    await secrets.remove('key');
    expect(await secrets.read('key')).toBeNull();
  });
});
