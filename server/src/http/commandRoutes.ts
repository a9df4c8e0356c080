import { splitRoute } from '@cards/domain/commands/define';
import { commandNamed } from '@cards/domain/commands/execute';
import { shapes } from '@cards/domain/commands/shapes';
import { type ArgsOf, COMMAND_NAMES, type CommandName } from '@cards/domain/commands/table';
import { z } from 'zod';
import type { Services } from '../services';
import { runCommand } from '../sync/runCommand';
import type { Api } from './api';
import { envelopeHeaders, envelopeOf } from './envelope';

/** Parts a route's arguments into those in its path and the rest. */
export function splitInput(input: z.ZodObject, names: string[]): { params: z.ZodObject; rest: z.ZodObject } {
  const fields = Object.entries(input.shape);
  const where = (inPath: boolean) =>
    z.object(Object.fromEntries(fields.filter(([name]) => names.includes(name) === inPath)));
  return { params: where(true), rest: where(false) };
}

export function commandRoutes(api: Api, { writer }: Services): void {
  for (const name of COMMAND_NAMES) {
    const { route, summary, creates, multipart, input } = commandNamed(name);
    if (multipart) continue;
    const { method, path, params: names } = splitRoute(route);
    const { params, rest } = splitInput(input(shapes), names);
    const body = rest.safeParse({}).success ? rest.nullish() : rest;
    api.route({
      method,
      url: path,
      schema: { operationId: name, summary, params, headers: envelopeHeaders, body },
      async handler(request, reply) {
        const args = { ...request.body, ...request.params };
        const envelope = envelopeOf(request, args.updatedAt as string | undefined);
        const result = await runCommand(writer, request.caller.user, name, args as ArgsOf<CommandName>, envelope);
        return reply.code(creates ? 201 : 200).send(result);
      },
    });
  }
}
