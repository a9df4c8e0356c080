import { hasAccess } from '@cards/domain/access';
import type { User } from '@cards/domain/records';
import { fetchRecords, selectRecords } from '../storage/records';
import type { Db } from '../storage/tables';

/** Reads a workspace's boards and shares once, and returns a function that gives the boards that a user may see. */
export async function loadBoardAccess(db: Db, workspaceId: string): Promise<(user: User) => string[]> {
  const boards = await fetchRecords<'board'>(selectRecords(db, workspaceId, 'board'));
  const shares = await fetchRecords<'share'>(selectRecords(db, workspaceId, 'share'));
  const sharesOf = new Map(boards.map(({ id }) => [id, [] as typeof shares]));
  for (const share of shares) sharesOf.get(share.boardId)?.push(share);
  return (user) => [...sharesOf].filter(([, ofBoard]) => hasAccess(user, ofBoard)).map(([id]) => id);
}
