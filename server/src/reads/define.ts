import { splitRoute } from '@cards/domain/commands/define';
import { shapes, type Shapes } from '@cards/domain/commands/shapes';
import { type Step, Transaction } from '@cards/domain/commands/transaction';
import type { Kind, User } from '@cards/domain/records';
import type { z } from 'zod';
import type { Api } from '../http/api';
import { splitInput } from '../http/commandRoutes';
import type { Services } from '../services';
import { type RecordQuery, runStep, selectRecords } from '../storage/records';
import type { Db } from '../storage/tables';
import { loadBoardAccess } from '../sync/boardAccess';
import { contextFor } from '../sync/runCommand';

/** One user's view of their workspace at one moment. */
export class Snapshot {
  private boardIds: string[] | undefined;

  constructor(
    readonly db: Db,
    readonly user: User,
  ) {}

  /** Reads as a command would, with the same guards. */
  run<T>(step: (tx: Transaction) => Step<T>): Promise<T> {
    return runStep(this.db, this.user.workspaceId, step(new Transaction(contextFor(this.user))));
  }

  /** The start of a query for records of one kind on the boards that the user may see. */
  async onMyBoards(): Promise<(kind: Kind) => RecordQuery> {
    const boardIds = (this.boardIds ??= (await loadBoardAccess(this.db, this.user.workspaceId))(this.user));
    // The empty id matches nothing, and keeps the list from being empty, which SQL does not allow.
    return (kind) => selectRecords(this.db, this.user.workspaceId, kind).where('boardId', 'in', ['', ...boardIds]);
  }
}

export interface Read<Schema extends z.ZodObject = z.ZodObject> {
  /** Each `:name` is an argument. The other arguments come from the query string. */
  route: `GET /${string}`;
  summary: string;
  adminOnly?: true;
  input(s: Shapes): Schema;
  answer(snapshot: Snapshot, args: z.output<Schema>): Promise<unknown>;
}

export const read = <Schema extends z.ZodObject>(definition: Read<Schema>) => definition;

/** A list that a limit keeps short enough for one page. */
export const wholeList = <T>(items: T[]) => ({ items, next: null });

export function readRoutes(api: Api, { database }: Services, reads: Record<string, Read>): void {
  for (const [operationId, { route, summary, adminOnly, input, answer }] of Object.entries(reads)) {
    const { path, params: names } = splitRoute(route);
    const { params, rest: querystring } = splitInput(input(shapes), names);
    api.get(path, { config: { adminOnly }, schema: { operationId, summary, params, querystring } }, (request) =>
      database.read((db) => answer(new Snapshot(db, request.caller.user), { ...request.query, ...request.params })),
    );
  }
}
