/** The part of AsyncStorage that a shelf needs. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

/** JSON values under one prefix, a key each, so that two tabs never overwrite each other's. */
export class Shelf<T> {
  constructor(
    private readonly store: KeyValueStore,
    private readonly prefix: string,
  ) {}

  async read(wanted: (name: string) => boolean = () => true): Promise<T[]> {
    const keys = (await this.keys()).filter((key) => wanted(key.slice(this.prefix.length)));
    const pairs = keys.length > 0 ? await this.store.multiGet(keys) : [];
    return pairs.flatMap(([, text]) => (text ? [JSON.parse(text) as T] : []));
  }

  put(name: string, value: T): Promise<void> {
    return this.store.setItem(this.prefix + name, JSON.stringify(value));
  }

  async remove(names: readonly string[]): Promise<void> {
    if (names.length > 0) await this.store.multiRemove(names.map((name) => this.prefix + name));
  }

  async clear(): Promise<void> {
    await this.remove((await this.keys()).map((key) => key.slice(this.prefix.length)));
  }

  private async keys(): Promise<string[]> {
    return (await this.store.getAllKeys()).filter((key) => key.startsWith(this.prefix));
  }
}
