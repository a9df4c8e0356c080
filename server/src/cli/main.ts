#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { DEMO_SIGN_IN, seedDemo } from '../demo/seed';
import { startServer } from '../server';
import { OperatorError, readSettings, type SettingsInput } from '../settings';
import { describeAddresses } from './addresses';

const HELP = `Usage: work-planning-cards [command] [options]

Commands:
  serve          Serve the API and the app (the default)
  demo           The same in memory, with two users and a week of work

Options:
  --port N       The port to listen on (4000)
  --host H       The address to listen on (127.0.0.1); 0.0.0.0 lets phones on your network in
  --data DIR     The folder for the database and files (./data)
  --help         Show this text`;

async function serve(given: SettingsInput) {
  const settings = readSettings({ ...given, webDir: fileURLToPath(new URL('../web', import.meta.url)) }, process.env);
  const server = await startServer(settings);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
  return { ...server, addresses: describeAddresses(settings.host, server.port) };
}

async function main(): Promise<void> {
  const text = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { port: text, host: text, data: text, help: { type: 'boolean', short: 'h' } },
  });
  const { port, host, data, help } = values;
  const [command = 'serve'] = positionals;
  if (help) return console.log(HELP);
  if (command === 'serve') return console.log((await serve({ port, host, dataDir: data })).addresses);
  if (command !== 'demo') throw new OperatorError(`There is no command "${command}". See --help.`);

  const { services, addresses } = await serve({ port, host: host ?? '127.0.0.1', dataDir: null });
  await seedDemo(services);
  console.log(`${addresses}\n${DEMO_SIGN_IN}`);
}

main().catch((error: unknown) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
});
