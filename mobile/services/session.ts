import type { SignedIn } from '@cards/domain/account';
import { stableId } from '@cards/domain/ids';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { ApiClient, type TokenPair, type TokenStore } from './api/client';
import { newId } from './ids';
import { Observable } from './observable';
import { announceRollback } from './refusals';
import { openPageLog } from './storage/pageLog';
import type { PageLog } from './storage/pageLog.types';
import { secrets } from './storage/secrets';
import { Shelf } from './storage/shelf';
import { UserValues } from './storage/userValues';
import { SyncEngine } from './sync/engine';

interface Account {
  serverUrl: string;
  userId: string;
}

/** One user, signed in to one server. */
export interface Session extends Account {
  /** Names everything that this user keeps on the device. */
  storageName: string;
  api: ApiClient;
  engine: SyncEngine;
  log: PageLog;
  values: UserValues;
}

const ACCOUNT_KEY = 'account';

export const activeSession = new Observable<Session | null>(null);

/** For code that can only run behind the sign-in. */
export function currentSession(): Session {
  const session = activeSession.get();
  if (!session) throw new Error('Nobody is signed in');
  return session;
}

const storageNameOf = ({ serverUrl, userId }: Account) => `user-${stableId(serverUrl, userId)}`;

const tokenStoreOf = (storageName: string): TokenStore => ({
  read: async () => JSON.parse((await secrets.read(`${storageName}.tokens`)) ?? 'null') as TokenPair | null,
  write: (tokens) => secrets.write(`${storageName}.tokens`, JSON.stringify(tokens)),
});

async function openSession(account: Account): Promise<void> {
  const storageName = storageNameOf(account);
  const api = new ApiClient({ serverUrl: account.serverUrl, tokens: tokenStoreOf(storageName) });
  const log = await openPageLog(storageName);
  const values = new UserValues(new Shelf(AsyncStorage, `${storageName}/values/`));
  const engine = new SyncEngine({
    userId: account.userId,
    api,
    log,
    keyValues: AsyncStorage,
    keyPrefix: `${storageName}/`,
    newId,
    now: () => new Date(),
    onRefused: announceRollback,
    withFile: async (_command, request) => request,
  });
  await Promise.all([engine.open(), values.load()]);
  activeSession.set({ ...account, storageName, api, engine, log, values });
}

/** Needs no network. */
export async function restoreSession(): Promise<void> {
  const stored = await AsyncStorage.getItem(ACCOUNT_KEY);
  if (stored) await openSession(JSON.parse(stored) as Account);
}

/** A user whose sign-in had expired finds their cache and queue again. */
export async function startSession(serverUrl: string, { accessToken, refreshToken, user }: SignedIn): Promise<void> {
  const account = { serverUrl, userId: user.id };
  await activeSession.get()?.engine.close();
  await tokenStoreOf(storageNameOf(account)).write({ accessToken, refreshToken });
  await AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(account));
  await openSession(account);
}

const LOGOUT_TIMEOUT_MS = 3_000;

/** Signs out, and clears all that the user has on this device, unsent work included. */
export async function endSession(): Promise<void> {
  const { api, engine, log, storageName } = currentSession();
  const closed = engine.close();
  // Without signal the server is not told, but the only copy of the tokens is about to go.
  await api.request({ method: 'POST', url: '/auth/logout', timeout: LOGOUT_TIMEOUT_MS }).catch(() => undefined);
  await closed;
  await AsyncStorage.removeItem(ACCOUNT_KEY);
  activeSession.set(null);
  await Promise.all([
    secrets.remove(`${storageName}.tokens`),
    log.clear(),
    new Shelf(AsyncStorage, storageName).clear(),
  ]);
}
