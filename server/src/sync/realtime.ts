import { CLOSE_SIGNED_OUT, type RealtimeMessage } from '@cards/domain/feed';
import type { WebSocket } from 'ws';
import { type Caller, findCaller } from '../accounts/sessions';
import type { Database } from '../storage/database';
import { loadBoardAccess } from './boardAccess';
import type { News } from './news';

interface Listener {
  socket: WebSocket;
  caller: Caller;
  boardIds: Set<string>;
}

const CHANGED = JSON.stringify({ type: 'changed' } satisfies RealtimeMessage);
const READY = JSON.stringify({ type: 'ready' } satisfies RealtimeMessage);

/** The open sockets of this instance. */
export class Realtime {
  private readonly listeners = new Map<string, Set<Listener>>();
  /** News is told in order, so that none overtakes the loss of access that came before it. */
  private telling: Promise<void> = Promise.resolve();

  constructor(private readonly database: Database) {}

  join(socket: WebSocket, caller: Caller): void {
    const { workspaceId } = caller.user;
    const listener: Listener = { socket, caller, boardIds: new Set() };
    const listeners = this.listeners.get(workspaceId) ?? new Set();
    this.listeners.set(workspaceId, listeners.add(listener));
    socket.once('close', () => {
      listeners.delete(listener);
      if (listeners.size === 0) this.listeners.delete(workspaceId);
    });
    this.inTurn([listener], async () => {
      await this.checkAccess(workspaceId, [listener]);
      socket.send(READY);
    });
  }

  announce({ workspaceId, accessChanged, notes }: News): void {
    const listeners = [...(this.listeners.get(workspaceId) ?? [])];
    if (listeners.length === 0) return;
    this.inTurn(listeners, async () => {
      if (accessChanged) await this.checkAccess(workspaceId, listeners);
      const texts = notes.map((note) => ({ ...note, text: JSON.stringify(note.message) }));
      for (const { socket, caller, boardIds } of listeners) {
        const mine = texts.filter(
          ({ boardId, ownerId }) => (!boardId || boardIds.has(boardId)) && (!ownerId || ownerId === caller.user.id),
        );
        for (const text of new Set(mine.map((note) => note.text))) socket.send(text);
      }
    });
  }

  /** Closes the sockets of sessions that have just ended. */
  sessionsEnded(workspaceId: string): void {
    this.announce({ workspaceId, accessChanged: true, notes: [] });
  }

  private inTurn(listeners: Listener[], tell: () => Promise<void>): void {
    // With access unknown, the safe thing is to hang up: the phone reconnects and pulls.
    this.telling = this.telling.then(tell).catch(() => listeners.forEach(({ socket }) => socket.terminate()));
  }

  private checkAccess(workspaceId: string, listeners: Listener[]): Promise<void> {
    return this.database.read(async (db) => {
      const boardsOf = await loadBoardAccess(db, workspaceId);
      for (const listener of listeners) {
        const caller = await findCaller(db, listener.caller.sessionId);
        const boardIds = new Set(caller ? boardsOf(caller.user) : []);
        if (!caller) listener.socket.close(CLOSE_SIGNED_OUT);
        else if ([...listener.boardIds].some((id) => !boardIds.has(id))) listener.socket.send(CHANGED);
        listener.boardIds = boardIds;
      }
    });
  }
}
