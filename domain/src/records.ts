import type { CardEvent } from './events';

/** `2027-03-10`. A calendar date never shifts with the time zone. */
export type CalendarDate = string;
/** `2027-03-10T08:05:00.000Z`: always UTC with milliseconds, so that text order is time order. */
export type Instant = string;

export const STATUSES = ['todo', 'in_progress', 'blocked', 'done'] as const;
export const VIEW_TYPES = ['board', 'timeline', 'agenda'] as const;
export const FIELD_TYPES = ['text', 'number', 'date', 'select', 'checkbox'] as const;
export const LOCALES = ['en', 'nl'] as const;
export const BUDGET_MODES = ['status', 'time'] as const;

export type Status = (typeof STATUSES)[number];
export type ViewType = (typeof VIEW_TYPES)[number];
export type FieldType = (typeof FIELD_TYPES)[number];
export type Locale = (typeof LOCALES)[number];
export type BudgetMode = (typeof BUDGET_MODES)[number];

/** Who last wrote a field. `writer` is the id of the command. */
export interface Stamp {
  at: Instant;
  writer: string;
  userId: string;
}

/** A record whose fields merge by last write. A field with no stamp still holds the value it was created with. */
export interface Stamped {
  id: string;
  createdAt: Instant;
  createdBy: string;
  updatedAt: Instant;
  stamps: Partial<Record<string, Stamp>>;
}

/** Cards never change board, so their parts can carry the board that decides who sees them. */
export interface CardPart {
  id: string;
  cardId: string;
  boardId: string;
}

export interface Workspace {
  kind: 'workspace';
  id: string;
  name: string;
  createdAt: Instant;
}

export interface User {
  kind: 'user';
  id: string;
  workspaceId: string;
  name: string;
  email: string;
  roleIds: string[];
  isAdmin: boolean;
  locale: Locale;
  workingHours: number;
  deactivatedAt: Instant | null;
}

/** When one of a user's devices last synced, to the nearest few minutes. Its id is the user's. */
export interface Presence {
  kind: 'presence';
  id: string;
  syncedAt: Instant;
}

export interface Role {
  kind: 'role';
  id: string;
  workspaceId: string;
  name: string;
  isEveryone: boolean;
}

export interface Board {
  kind: 'board';
  id: string;
  workspaceId: string;
  name: string;
  order: number;
}

export interface Stage {
  kind: 'stage';
  id: string;
  boardId: string;
  name: string;
  order: number;
}

export interface BoardViewShare {
  kind: 'share';
  id: string;
  boardId: string;
  viewType: ViewType;
  roleId: string;
}

export interface Trashable {
  deletedAt: Instant | null;
  /** Shared by all that one deletion took, so that a restore brings back just those. */
  deletionId: string | null;
}

export interface Collection extends Stamped, Trashable {
  kind: 'collection';
  boardId: string;
  title: string;
  budgetHours: number | null;
  budgetMode: BudgetMode;
}

export interface Dates {
  startDate: CalendarDate | null;
  endDate: CalendarDate | null;
}

export interface Card extends Stamped, Trashable, Dates {
  kind: 'card';
  boardId: string;
  /** Null until the card has reached the server. */
  number: number | null;
  collectionId: string | null;
  parentCardId: string | null;
  stageId: string;
  title: string;
  description: string;
  status: Status;
  blockedReason: string | null;
  completedAt: Instant | null;
  completedBy: string | null;
  plannedHours: number;
  weight: number;
  locked: boolean;
  lockedBy: string | null;
  resourceIds: string[];
  labelIds: string[];
}

export interface Label {
  kind: 'label';
  id: string;
  workspaceId: string;
  name: string;
  color: string;
}

export interface PlanEntry extends CardPart {
  kind: 'planEntry';
  userId: string;
  date: CalendarDate;
}

export interface DayOrder {
  kind: 'dayOrder';
  id: string;
  userId: string;
  date: CalendarDate;
  cardIds: string[];
  updatedAt: Instant;
}

export interface ChecklistItem extends CardPart, Stamped {
  kind: 'checklistItem';
  text: string;
  done: boolean;
  /** A fractional key, so that a move writes one item. The API derives the whole-number `order` from it. */
  position: string;
  doneBy: string | null;
  doneAt: Instant | null;
  deletedAt: Instant | null;
}

export interface ChecklistTemplate {
  kind: 'checklistTemplate';
  id: string;
  name: string;
  items: string[];
  createdBy: string;
}

export interface OptionRename {
  from: string;
  to: string;
}

export interface CustomFieldDef {
  kind: 'fieldDef';
  id: string;
  workspaceId: string;
  name: string;
  type: FieldType;
  options: string[];
  /** Former names of options, so that a value picked offline before a rename still follows it. */
  renamedOptions?: OptionRename[];
  unit: string;
  /** Null means every board. */
  boardIds: string[] | null;
  order: number;
  showOnRow: boolean;
  archived: boolean;
}

export interface CustomFieldValue extends CardPart, Stamped {
  kind: 'fieldValue';
  fieldId: string;
  /** The empty string is a cleared value. */
  value: string;
}

export interface Attachment extends CardPart {
  kind: 'attachment';
  url: string;
  mime: string;
  sizeBytes: number;
  fileName: string;
  /** Names the stored bytes, which a duplicated card shares with its original. */
  blobId: string;
  annotatedFromId: string | null;
  commentId: string | null;
  uploadedBy: string;
  createdAt: Instant;
  deletedAt: Instant | null;
}

/** `createdAt` is when it was done, perhaps offline; `arrivedAt` is when the server got it. */
export interface ThreadEntry extends CardPart {
  createdAt: Instant;
  arrivedAt: Instant;
}

export interface Comment extends ThreadEntry {
  kind: 'comment';
  authorId: string;
  body: string;
  mentions: string[];
  replyToId: string | null;
  thumbsUpIds: string[];
  editedAt: Instant | null;
  deletedAt: Instant | null;
}

export interface ReadMark extends CardPart {
  kind: 'readMark';
  userId: string;
  /** Entries that arrived later than this are unread. */
  readUpTo: Instant;
}

/** The days on which a card is on one user's day. */
export interface Placement extends Dates {
  picks: CalendarDate[];
}

export type NoticeType =
  'mentioned' | 'replied' | 'commented' | 'assigned' | 'unassigned' | 'moved' | 'deleted' | 'blocked' | 'overwritten';

export interface Notice extends ThreadEntry {
  kind: 'notice';
  userId: string;
  type: NoticeType;
  actorId: string;
  /** The comment or event that it leads to. */
  entryId: string;
  /** Set when the change touched the user's days. */
  days: { before: Placement; after: Placement } | null;
  readAt: Instant | null;
}

export interface TimeEntry extends CardPart {
  kind: 'timeEntry';
  userId: string;
  start: Instant;
  end: Instant | null;
  minutes: number;
}

export interface DemoRequest {
  kind: 'demoRequest';
  id: string;
  userId: string;
  topic: string;
  preferredDate: CalendarDate;
  message: string;
  status: 'sent' | 'queued';
  createdAt: Instant;
}

export type AnyRecord =
  | Workspace
  | User
  | Presence
  | Role
  | Board
  | Stage
  | BoardViewShare
  | Collection
  | Card
  | Label
  | PlanEntry
  | DayOrder
  | ChecklistItem
  | ChecklistTemplate
  | CustomFieldDef
  | CustomFieldValue
  | Attachment
  | Comment
  | CardEvent
  | ReadMark
  | Notice
  | TimeEntry
  | DemoRequest;

export type Kind = AnyRecord['kind'];
export type RecordOf<K extends Kind> = Extract<AnyRecord, { kind: K }>;

/** An id-only tombstone. Removing a card removes its parts with it. */
export interface Removal {
  kind: Kind;
  id: string;
  removed: true;
}

export type Change = AnyRecord | Removal;

export const isRemoval = (change: Change): change is Removal => 'removed' in change;
