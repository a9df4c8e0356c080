import { createHash } from 'node:crypto';
import { Refusal } from '@cards/domain/refusal';
import { z } from 'zod';

const seq = z.int32().nonnegative();
const boards = z.array(z.string());

const schema = z.object({
  generation: z.string(),
  /** The phone holds everything up to `seq` for `boards`, and for records that are on no board. */
  seq,
  boards,
  /** Boards that are being loaded from their start. `began` is the counter when that load began. */
  fill: z.object({ seq, began: seq, boards }).optional(),
});

export type Cursor = z.output<typeof schema>;

/** Short enough that a cursor with every board of a workspace fits in an address. */
export const boardTag = (boardId: string): string =>
  createHash('sha256').update(boardId).digest('base64url').slice(0, 7);

export const writeCursor = (cursor: Cursor): string => Buffer.from(JSON.stringify(cursor)).toString('base64url');

export function readCursor(text: string): Cursor {
  try {
    return schema.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
  } catch {
    throw new Refusal('invalid', { field: 'cursor' });
  }
}
