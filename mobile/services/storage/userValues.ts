import { Observable } from '../observable';
import type { Shelf } from './shelf';

type Entry = [name: string, value: unknown];

/** Small things that one user leaves on this device, such as drafts and searches. Signing out clears them. */
export class UserValues extends Observable<ReadonlyMap<string, unknown>> {
  constructor(private readonly shelf: Shelf<Entry>) {
    super(new Map());
  }

  async load(): Promise<void> {
    this.set(new Map(await this.shelf.read()));
  }

  read<T>(name: string): T | undefined {
    return this.get().get(name) as T | undefined;
  }

  /** `undefined` removes the value. On a full device it lasts until the app closes. */
  write(name: string, value: unknown): void {
    this.set(new Map(this.get()).set(name, value));
    const written = value === undefined ? this.shelf.remove([name]) : this.shelf.put(name, [name, value]);
    written.catch(() => undefined);
  }
}
