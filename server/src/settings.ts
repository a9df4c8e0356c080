import { z } from 'zod';

const schema = z.object({
  port: z.coerce.number().int().min(0).max(65_535).default(4000),
  host: z.string().min(1).default('127.0.0.1'),
  /** Null keeps everything in memory, with files in a temporary folder. */
  dataDir: z.string().min(1).nullable().default('./data'),
  /** The web build, served at /app/. */
  webDir: z.string().optional(),
  logLevel: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  accessTokenSeconds: z.coerce.number().int().positive().default(900),
});

export type Settings = z.output<typeof schema>;
export type SettingsInput = Partial<Record<keyof Settings, unknown>>;

/** The environment variable for each setting that has one. */
const VARIABLES: Partial<Record<keyof Settings, string>> = {
  port: 'PORT',
  host: 'LISTEN_HOST',
  dataDir: 'DATA_DIR',
  logLevel: 'LOG_LEVEL',
  accessTokenSeconds: 'ACCESS_TOKEN_SECONDS',
};

/** A mistake that the operator can mend: printed as one line, with no stack. */
export class OperatorError extends Error {}

/** `given` comes before the environment. */
export function readSettings(given: SettingsInput, environment: NodeJS.ProcessEnv = {}): Settings {
  const fromEnvironment = Object.entries(VARIABLES).map(([key, name]) => [key, environment[name] || undefined]);
  const fromGiven = Object.entries(given).filter(([, value]) => value !== undefined);
  const parsed = schema.safeParse(Object.fromEntries([...fromEnvironment, ...fromGiven]));
  if (parsed.success) return parsed.data;
  const problems = parsed.error.issues.map(({ path, message }) => {
    const key = path[0] as keyof Settings;
    return `Bad setting ${given[key] === undefined ? VARIABLES[key] : key}: ${message}`;
  });
  throw new OperatorError(problems.join('\n'));
}
