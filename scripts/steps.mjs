import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const NOT_AN_INPUT = /^(node_modules|android|ios|testing|expo-env\.d\.ts|\..*|.*\.test\.tsx?|.*\.tsbuildinfo)$/;

/** @param {string} command @param {Record<string, string>} [environment] @param {string} [cwd] */
export function run(command, environment = {}, cwd = '.') {
  execSync(command, { cwd, stdio: 'inherit', env: { ...process.env, ...environment } });
}

/** @param {string} path @returns {string[]} */
function filesUnder(path) {
  if (!statSync(path).isDirectory()) return [path];
  const names = readdirSync(path).filter((name) => !NOT_AN_INPUT.test(name));
  return names.sort().flatMap((name) => filesUnder(join(path, name)));
}

/**
 * Runs a step unless its output exists and was made from these same inputs.
 * @param {string} name @param {string[]} inputs @param {string} output @param {() => unknown} step
 */
export async function whenChanged(name, inputs, output, step) {
  const hash = createHash('sha256').update(process.versions.modules);
  for (const file of inputs.flatMap(filesUnder)) hash.update(file).update(readFileSync(file));
  // The app's build bakes these in.
  const baked = Object.entries(process.env).filter(([key]) => name === 'web' && key.startsWith('EXPO_PUBLIC_'));
  const fingerprint = hash.update(JSON.stringify(baked)).digest('hex');

  const stamp = join('.cache', `${name}.stamp`);
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;
  console.log(`Preparing: ${name}`);
  rmSync(stamp, { force: true });
  await step();
  mkdirSync('.cache', { recursive: true });
  writeFileSync(stamp, fingerprint);
}
