import { rangeOf } from '@cards/domain/calendar';
import type { CardEvent, FieldPatch } from '@cards/domain/events';
import { type Dates, STATUSES } from '@cards/domain/records';
import type { Reader } from '@cards/domain/store';
import type { TFunction } from 'i18next';
import type { Format } from '@/services/format';

const both = <T>({ from, to }: { from: T; to: T }, words: (value: T) => string) => ({
  from: words(from),
  to: words(to),
});
const only = (to: string) => ({ from: '', to });
const signed = (added: string[], removed: string[]) =>
  only([...added.map((name) => `+ ${name}`), ...removed.map((name) => `− ${name}`)].join(', '));

/** The old and the new value that an event's sentence names, in the reader's language. */
export function eventValues({ type, payload }: CardEvent, reader: Reader, t: TFunction, format: Format) {
  const none = t('common.none');
  const nameOf = (id: string) => reader.get('user', id)?.name ?? none;
  const days = (dates: Dates) => {
    const range = rangeOf(dates);
    return range ? format.dateRange(range.first, range.last) : none;
  };
  const patch = (values: FieldPatch) =>
    Object.entries(values)
      .map(([key, value]) => {
        const status = key === 'status' && STATUSES.find((known) => known === value);
        if (status) return t(`common.status.${status}`);
        if (typeof value === 'boolean') return value ? '✓' : '✗';
        return reader.get('stage', String(value))?.name ?? reader.get('collection', String(value))?.title ?? value;
      })
      .filter((value) => value !== null && value !== '')
      .join(', ') || none;

  switch (type) {
    case 'status_changed':
      return { from: patch({ status: payload.from }), to: patch({ status: payload.to, reason: payload.reason }) };
    case 'title_changed':
    case 'item_edited':
    case 'field_changed':
    case 'file_renamed':
      return both(payload, (text) => text || none);
    case 'stage_changed':
    case 'collection_changed':
      return both(payload, (named) => named?.name ?? none);
    case 'dates_changed':
      return both(payload, days);
    case 'hours_changed':
    case 'weight_changed':
      return both(payload, (amount) => format.number(amount));
    case 'time_edited':
      return both(payload, (minutes) => format.hours(minutes / 60));
    case 'time_logged':
    case 'time_removed':
      return only(format.hours(payload.minutes / 60));
    case 'resources_changed':
      return signed(payload.added.map(nameOf), payload.removed.map(nameOf));
    case 'labels_changed':
      return signed(
        payload.added.map(({ name }) => name),
        payload.removed.map(({ name }) => name),
      );
    case 'lock_changed':
      return only(t(payload.locked ? 'card.locked' : 'activity.unlocked'));
    case 'items_added':
      return only(payload.count > 1 ? `${payload.firstText} (+${payload.count - 1})` : payload.firstText);
    case 'item_ticked':
    case 'item_unticked':
    case 'item_removed':
    case 'item_restored':
      return only(payload.text);
    case 'file_added':
    case 'file_removed':
    case 'file_restored':
    case 'drawing_added':
      return only(payload.fileName);
    case 'subcard_added':
      return only(payload.title);
    case 'overwritten':
      return { from: patch(payload.lost), to: patch(payload.kept) };
    default:
      return only('');
  }
}
