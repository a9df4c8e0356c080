/* eslint-disable @typescript-eslint/no-explicit-any -- tests read whatever the server answers */
import { randomUUID } from 'node:crypto';
import type { SignedIn } from '@cards/domain/account';
import { splitRoute } from '@cards/domain/commands/define';
import { commandNamed } from '@cards/domain/commands/execute';
import type { ArgsOf, CommandName, ResultOf } from '@cards/domain/commands/table';
import type { FeedPage } from '@cards/domain/feed';
import { RecordStore } from '@cards/domain/store';

export const PASSWORD = 'correct horse';

type Headers = Record<string, string>;

export async function call(url: string, method: string, path: string, body?: unknown, headers: Headers = {}) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(url + path, {
    method,
    headers: { ...(isJson && { 'content-type': 'application/json' }), ...headers },
    body: isJson ? JSON.stringify(body) : body,
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const answeredJson = response.headers.get('content-type')?.includes('application/json');
  const json: any = answeredJson ? JSON.parse(bytes.toString()) : undefined;
  return { status: response.status, headers: response.headers, body: json, bytes };
}

/** A signed-in user of a real server, over HTTP. */
export class Member {
  readonly id: string;

  constructor(
    readonly url: string,
    readonly session: SignedIn,
  ) {
    this.id = session.user.id;
  }

  call(method: string, path: string, body?: unknown, headers: Headers = {}) {
    return call(this.url, method, path, body, { authorization: `Bearer ${this.session.accessToken}`, ...headers });
  }

  /** Sends a command by its route, and returns the whole answer. */
  attempt<N extends CommandName>(name: N, args: ArgsOf<N>, headers?: Headers) {
    const { method, path } = splitRoute(commandNamed(name).route);
    const address = path.replace(/:(\w+)/g, (_, key) => encodeURIComponent((args as any)[key]));
    return this.call(method, address, args, headers);
  }

  /** Sends a command that must succeed. */
  async act<N extends CommandName>(name: N, args: ArgsOf<N>, headers?: Headers): Promise<ResultOf<N>> {
    return succeeded(await this.attempt(name, args, headers));
  }

  async get(path: string) {
    return succeeded(await this.call('GET', path));
  }

  /** Everything that the feed gives this user. */
  async pullAll(): Promise<RecordStore> {
    const store = new RecordStore();
    let page: FeedPage | undefined;
    do {
      page = (await this.get(`/sync?cursor=${page?.cursor ?? ''}`)) as FeedPage;
      store.apply(page.changes);
    } while (page.more);
    return store;
  }

  /** Invites a colleague and has them join. */
  async invite(name: string, roleIds: string[] = []): Promise<Member> {
    const { code } = succeeded(await this.call('POST', '/invites', { roleIds }));
    return signUp(this.url, '/auth/join', { code, name });
  }
}

function succeeded({ status, body }: { status: number; body: any }) {
  if (status >= 300) throw new Error(`${status} ${JSON.stringify(body)}`);
  return body;
}

async function signUp(url: string, path: string, details: object): Promise<Member> {
  const body = { email: `${randomUUID()}@example.com`, password: PASSWORD, ...details };
  return new Member(url, succeeded(await call(url, 'POST', path, body)));
}

export const createAdmin = (url: string, name = 'Noor de Vries'): Promise<Member> =>
  signUp(url, '/workspaces', { workspaceName: 'Zon & Co', name });

/** A new workspace with an admin, a worker, and a board of two stages that both can see. */
export async function createFirm(url: string) {
  const admin = await createAdmin(url);
  const worker = await admin.invite('Bram Koster');
  const board = await admin.act('createBoard', { name: 'Installations' });
  const stage = await admin.act('createStage', { boardId: board.id, name: 'Prepare' });
  const nextStage = await admin.act('createStage', { boardId: board.id, name: 'On site' });
  const addCard = (title: string, details: Partial<ArgsOf<'createCard'>> = {}, by = admin) =>
    by.act('createCard', { stageId: stage.id, title, ...details });
  return { admin, worker, board, stage, nextStage, addCard };
}

export type Firm = Awaited<ReturnType<typeof createFirm>>;
