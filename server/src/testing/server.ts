import { afterAll, beforeAll } from 'vitest';
import { type RunningServer, startServer } from '../server';
import { readSettings, type SettingsInput } from '../settings';

export type TestServer = RunningServer & { url: string };

/** The real server on a free loopback port, in memory unless told otherwise. */
export async function startTestServer(given: SettingsInput = {}): Promise<TestServer> {
  const server = await startServer(readSettings({ port: 0, dataDir: null, logLevel: 'error', ...given }));
  return { ...server, url: `http://127.0.0.1:${server.port}` };
}

/** One server for a whole test file. Its fields are there once the tests run. */
export function serverForFile(given: SettingsInput = {}): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer(given)));
  afterAll(() => server.close());
  return server;
}
