import type { Kind } from '@cards/domain/records';
import type { Kysely } from 'kysely';

/** Every synced record: its JSON, and beside it the columns by which it is found. */
export interface RecordRow {
  workspaceId: string;
  kind: Kind;
  id: string;
  /** The workspace's change counter at the last write. No two rows share one. */
  seq: number;
  /** 1 for a tombstone. */
  removed: number;
  data: string;

  /** Who sees it: those with access to the board, and only the owner if there is one. */
  boardId: string | null;
  ownerId: string | null;

  cardId: string | null;
  stageId: string | null;
  collectionId: string | null;
  parentCardId: string | null;
  userId: string | null;
  fieldId: string | null;
  blobId: string | null;
  date: string | null;

  firstDay: string | null;
  lastDay: string | null;
  createdAt: string | null;
  arrivedAt: string | null;
  deletedAt: string | null;
  searchText: string | null;
}

export interface Tables {
  meta: { key: string; value: string };
  workspaces: { id: string; seq: number; cardNumber: number };
  records: RecordRow;
  receipts: { userId: string; commandId: string; name: string; seq: number; outcome: string };
  accounts: { userId: string; workspaceId: string; email: string; passwordHash: string };
  sessions: { id: string; userId: string; workspaceId: string; rotation: number; usedAt: string };
  invites: { id: string; workspaceId: string; code: string; roleIds: string; expiresAt: string };
}

export type Db = Kysely<Tables>;
