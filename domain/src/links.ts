import type { AnyRecord, Kind } from './records';

/** The fields by which each kind can be looked up. The phone keeps a map for each, and the server an indexed column. */
export const LINKS = {
  workspace: [],
  user: [],
  presence: [],
  role: [],
  board: [],
  stage: ['boardId'],
  share: ['boardId'],
  collection: ['boardId'],
  card: ['boardId', 'stageId', 'collectionId', 'parentCardId'],
  label: [],
  planEntry: ['cardId', 'userId', 'date'],
  dayOrder: [],
  checklistItem: ['cardId'],
  checklistTemplate: [],
  fieldDef: [],
  fieldValue: ['cardId', 'fieldId'],
  attachment: ['cardId', 'blobId'],
  comment: ['cardId'],
  event: ['cardId'],
  readMark: ['cardId'],
  notice: ['cardId', 'userId'],
  timeEntry: ['cardId', 'userId'],
  demoRequest: ['userId'],
} as const satisfies Record<Kind, readonly string[]>;

export type LinkOf<K extends Kind> = (typeof LINKS)[K][number];
export type Link = LinkOf<Kind>;

export const KINDS = Object.keys(LINKS) as Kind[];
export const linksOf = (kind: Kind): readonly Link[] => LINKS[kind];
export const CARD_PART_KINDS = KINDS.filter((kind) => linksOf(kind).includes('cardId'));

export const linkValue = (record: AnyRecord, link: Link): string | null =>
  (record as Partial<Record<Link, string | null>>)[link] ?? null;

/** The board that a user needs access to for this record, or null when the whole workspace sees it. */
export const boardIdOf = (record: AnyRecord): string | null =>
  record.kind === 'board' ? record.id : linkValue(record, 'boardId');

const PRIVATE_KINDS: readonly Kind[] = ['dayOrder', 'readMark', 'notice', 'demoRequest'];

/** The only user who sees this record, if it is private. */
export const ownerIdOf = (record: AnyRecord): string | null =>
  PRIVATE_KINDS.includes(record.kind) ? linkValue(record, 'userId') : null;
