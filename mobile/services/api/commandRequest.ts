import { splitRoute } from '@cards/domain/commands/define';
import { commandNamed } from '@cards/domain/commands/execute';
import { HEADERS } from '@cards/domain/feed';
import type { AxiosRequestConfig } from 'axios';
import type { IssuedCommand } from '../sync/queue';

/** The REST call for a command, from its entry in the command table. */
export function commandRequest({ id, name, args, at, today }: IssuedCommand): AxiosRequestConfig {
  const { method, path, params } = splitRoute(commandNamed(name).route);
  const values = args as Record<string, unknown>;
  return {
    method,
    url: path.replace(/:(\w+)/g, (_, key: string) => encodeURIComponent(String(values[key]))),
    data: Object.fromEntries(Object.entries(values).filter(([key]) => !params.includes(key))),
    headers: { [HEADERS.commandId]: id, [HEADERS.editTime]: at, [HEADERS.editDate]: today },
  };
}
