import { startBuiltServer } from './builtServer';

/** One server for all browser tests: each test makes a workspace of its own. */
export default async function globalSetup() {
  const server = await startBuiltServer();
  process.env.E2E_URL = server.url;
  process.env.E2E_DATA_DIR = server.dataDir;
  return server.stop;
}
