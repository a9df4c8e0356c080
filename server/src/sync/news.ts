import type { Write } from '@cards/domain/commands/transaction';
import type { RealtimeMessage } from '@cards/domain/feed';
import { boardIdOf, ownerIdOf } from '@cards/domain/links';
import type { AnyRecord, Kind } from '@cards/domain/records';

export interface Note {
  message: RealtimeMessage;
  boardId: string | null;
  ownerId: string | null;
}

/** What open sockets must hear of one commit. */
export interface News {
  workspaceId: string;
  /** Who is signed in, or who sees which board, may have changed. */
  accessChanged: boolean;
  notes: Note[];
}

const ACCESS_KINDS: readonly Kind[] = ['user', 'board', 'share'];
/** Past this, a commit is told as one `changed`: a phone answers any number of messages with one pull. */
const MOST_MESSAGES = 200;

function messageFor(record: AnyRecord, isNew: boolean): RealtimeMessage {
  const { id } = record;
  if (record.kind === 'card') return { type: 'card.updated', id, cardId: id };
  if (record.kind === 'event') return { type: 'event.created', id, cardId: record.cardId };
  if (record.kind === 'comment' && isNew) return { type: 'comment.created', id, cardId: record.cardId };
  return { type: 'changed' };
}

export function newsOf(workspaceId: string, writes: Write[]): News {
  const notes = new Map<string, Note>();
  for (const { record, isNew } of writes) {
    if (record.kind === 'presence') continue;
    const message: RealtimeMessage = writes.length > MOST_MESSAGES ? { type: 'changed' } : messageFor(record, !!isNew);
    const note = { message, boardId: boardIdOf(record), ownerId: ownerIdOf(record) };
    notes.set(JSON.stringify(note), note);
  }
  const accessChanged = writes.some(({ record }) => ACCESS_KINDS.includes(record.kind));
  return { workspaceId, accessChanged, notes: [...notes.values()] };
}
