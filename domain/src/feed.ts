import type { Change } from './records';

/** The answer of `GET /sync`. */
export interface FeedPage {
  cursor: string;
  more: boolean;
  /** The cursor was from before a restore: forget every record, then apply this page. */
  reset: boolean;
  /** Every board that the user may see. Records of any other board must be dropped. */
  boardIds: string[];
  changes: Change[];
  /** The user's commands whose whole effect has now been delivered. */
  applied: string[];
}

/** What the socket sends. A message holds ids only, and prompts a pull. */
export type RealtimeMessage =
  | { type: 'ready' | 'changed' }
  | { type: 'card.updated' | 'comment.created' | 'event.created'; id: string; cardId: string };

export const HEADERS = {
  commandId: 'idempotency-key',
  /** The sender's clock as it sends. */
  clientTime: 'x-client-time',
  /** The sender's clock and calendar date when the command was made. */
  editTime: 'x-edit-time',
  editDate: 'x-edit-date',
  /** On every answer, so that a phone can tell its server from a proxy or a wifi sign-in page. */
  server: 'x-work-planning-cards',
} as const;

/** The socket's close code for a token that is wrong, expired or revoked. */
export const CLOSE_SIGNED_OUT = 4401;
