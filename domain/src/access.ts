import { type BoardViewShare, type User, VIEW_TYPES, type ViewType } from './records';
import type { Reader } from './store';

/** The views of a board that are open to a user, given that board's shares. */
export function viewsOpenTo(user: User, shares: readonly BoardViewShare[]): ViewType[] {
  if (user.deactivatedAt) return [];
  return VIEW_TYPES.filter(
    (view) => user.isAdmin || shares.some((share) => share.viewType === view && user.roleIds.includes(share.roleId)),
  );
}

/** Any shared view gives access to all of a board's cards. */
export const hasAccess = (user: User, shares: readonly BoardViewShare[]): boolean =>
  viewsOpenTo(user, shares).length > 0;

/** Those who can be assigned, mentioned or notified on a board, by name. */
export function peopleOnBoard(reader: Reader, boardId: string): User[] {
  const shares = reader.where('share', 'boardId', boardId);
  return reader
    .all('user')
    .filter((user) => hasAccess(user, shares))
    .sort((a, b) => a.name.localeCompare(b.name));
}
