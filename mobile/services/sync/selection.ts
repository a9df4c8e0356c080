import { dequal } from 'dequal/lite';
import type { Replica, Topic, View } from './replica';

export type Selector<T> = (view: View, userId: string) => T;

/**
 * A selector's result, worked out again only when a kind of record that it read has changed, and kept by identity
 * while it comes out equal. That is why a tick redraws one row. Results must be plain objects and arrays.
 */
export function watchSelection<T>(replica: Replica, selector: Selector<T>): () => T {
  const topics = new Set<Topic>();
  const reading = <Value>(topic: Topic, value: Value) => {
    topics.add(topic);
    return value;
  };
  const view: View = {
    get: (kind, id) => reading(kind, replica.get(kind, id)),
    where: (kind, link, value) => reading(kind, replica.where(kind, link, value)),
    all: (kind) => reading(kind, replica.all(kind)),
    isPending: (id) => reading('pending', replica.isPending(id)),
  };
  let last: { value: T; version: number } | undefined;

  return () => {
    const version = replica.version.get();
    const seen = last;
    if (
      seen &&
      (seen.version === version || !Array.from(topics).some((topic) => replica.changedSince(topic, seen.version)))
    ) {
      return seen.value;
    }
    topics.clear();
    const value = selector(view, replica.userId);
    last = { value: seen && dequal(seen.value, value) ? seen.value : value, version };
    return last.value;
  };
}
