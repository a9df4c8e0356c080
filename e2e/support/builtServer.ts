import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

interface Options {
  command?: 'serve' | 'demo';
  /** Without one, it gets a temporary folder that goes when it stops. */
  dataDir?: string;
  port?: number;
  environment?: Record<string, string>;
}

/** The production build in a process of its own, on a free loopback port. */
export async function startBuiltServer({ command = 'serve', dataDir: given, port = 0, environment }: Options = {}) {
  const dataDir = given ?? (await mkdtemp(join(tmpdir(), 'cards-test-')));
  const child = spawn(process.execPath, ['dist/server/cli.js', command, '--port', String(port), '--data', dataDir], {
    env: { ...process.env, DATABASE_URL: '', LOG_LEVEL: 'error', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    void exited.then(() => reject(new Error('The server did not start')));
    createInterface(child.stdout).on('line', (line) => {
      const address = /is at (http:\S+)\/app\//.exec(line)?.[1];
      if (address) resolve(address);
      else if (line.startsWith('{"level":50')) console.error(line);
    });
  });
  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    await exited;
    if (!given) await rm(dataDir, { recursive: true, force: true });
  }
  return { url, dataDir, pid: child.pid as number, stop };
}
