import type { z } from 'zod';
import type { Shapes } from './shapes';
import type { Step, Transaction } from './transaction';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
export type Route = `${Method} /${string}`;

export interface Command<Schema extends z.ZodObject = z.ZodObject, Result = unknown> {
  /** Each `:name` is an argument. The other arguments travel in the body. */
  route: Route;
  summary: string;
  /** Answers 201. */
  creates?: true;
  adminOnly?: true;
  /** Commands about files queue apart from other edits, so that a slow upload holds none of those up. */
  lane?: 'files';
  /** The request carries a file, so the server gives it a route of its own. */
  multipart?: true;
  /** Housekeeping, such as a read mark: never shown as pending, and dropped without a word when refused. */
  quiet?: true;
  input(s: Shapes): Schema;
  /** Pure: it reads and writes through `tx` alone, and throws a `Refusal` to say no. */
  run(tx: Transaction, args: z.output<Schema>): Step<Result>;
}

export const command = <Schema extends z.ZodObject, Result>(definition: Command<Schema, Result>) => definition;

export function splitRoute(route: Route): { method: Method; path: string; params: string[] } {
  const [method, path] = route.split(' ') as [Method, string];
  return { method, path, params: Array.from(path.matchAll(/:(\w+)/g), (match) => match[1] as string) };
}
