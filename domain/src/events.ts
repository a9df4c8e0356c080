import type { Dates, Status, ThreadEntry } from './records';

interface FromTo<T> {
  from: T;
  to: T;
}

/** Names are kept beside ids where the thing named can be removed for good. */
export interface Named {
  id: string;
  name: string;
}

export type FieldPatch = Record<string, string | number | boolean | null>;

/** What each type of event stores. The app puts it into words, in the reader's language. */
export interface EventPayloads {
  created: { copyOf: string | null };
  title_changed: FromTo<string>;
  description_changed: FromTo<string>;
  status_changed: FromTo<Status> & { reason: string | null };
  stage_changed: FromTo<Named | null>;
  collection_changed: FromTo<Named | null>;
  dates_changed: FromTo<Dates>;
  resources_changed: { added: string[]; removed: string[] };
  labels_changed: { added: Named[]; removed: Named[] };
  hours_changed: FromTo<number>;
  weight_changed: FromTo<number>;
  lock_changed: { locked: boolean };
  items_added: { count: number; firstText: string };
  item_ticked: { itemId: string; text: string };
  item_unticked: { itemId: string; text: string };
  item_edited: FromTo<string> & { itemId: string };
  item_removed: { itemId: string; text: string };
  item_restored: { itemId: string; text: string };
  field_changed: FromTo<string> & { fieldId: string };
  file_added: { attachmentId: string; fileName: string };
  file_renamed: FromTo<string> & { attachmentId: string };
  file_removed: { attachmentId: string; fileName: string };
  file_restored: { attachmentId: string; fileName: string };
  drawing_added: { attachmentId: string; fileName: string };
  time_logged: { minutes: number };
  time_edited: FromTo<number>;
  time_removed: { minutes: number };
  subcard_added: { subcardId: string; title: string };
  deleted: Record<string, never>;
  restored: Record<string, never>;
  /** `lost` holds the changes that put the losing edit back. For a field value, `subjectId` is the field's id. */
  overwritten: {
    subject: 'card' | 'checklistItem' | 'fieldValue';
    subjectId: string;
    field: string;
    kept: FieldPatch;
    keptBy: string;
    lost: FieldPatch;
    lostBy: string;
  };
}

export type EventType = keyof EventPayloads;

export type CardEvent = {
  [T in EventType]: ThreadEntry & { kind: 'event'; actorId: string; type: T; payload: EventPayloads[T] };
}[EventType];
