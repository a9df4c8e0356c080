import 'fake-indexeddb/auto';
import { randomUUID } from 'node:crypto';
import { ApiClient } from '../../mobile/services/api/client';
import { openPageLog } from '../../mobile/services/storage/pageLog.web';
import { SyncEngine } from '../../mobile/services/sync/engine';

export type Fault = 'none' | 'offline' | 'reply lost' | 'sent twice' | 'proxy page' | 'server error';

export function memoryKeyValues(values = new Map<string, string>()) {
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    setItem: async (key, value) => void values.set(key, value),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

/** The app's real sync engine, API client and browser cache, on a link and a disk that fail on request. */
export class Device {
  engine!: SyncEngine;
  fault: (request: { method: string; url: string }) => Fault | Promise<Fault> = () => 'none';
  clockError = 0;
  /** The device dies when this many more writes have reached its disk. */
  writesLeft = Infinity;
  diskFull = false;
  refused = [];
  /** Every command that reached the disk, by id. */
  queued = new Map();
  requests = [];
  tokens;

  constructor(
    public server,
    readonly member,
    readonly disk = { keyValues: memoryKeyValues(), logName: randomUUID() },
  ) {
    this.tokens = member.session;
  }

  get replica() {
    return this.engine.replica;
  }

  get status() {
    return this.engine.status.get();
  }

  /** Starts the app again from what is on its disk. */
  async restart({ hydrate = true } = {}) {
    await this.engine?.close();
    this.writesLeft = Infinity;
    const now = () => new Date(Date.now() + this.clockError);
    const log = await openPageLog(this.disk.logName);
    const { keyValues } = this.disk;
    this.engine = new SyncEngine({
      userId: this.member.id,
      api: new ApiClient({
        serverUrl: this.server.url,
        now,
        adapter: (config) => this.travel(config),
        tokens: { read: async () => this.tokens, write: async (tokens) => void (this.tokens = tokens) },
      }),
      log: { ...log, append: this.onDisk(log.append), writeFirstScreen: this.onDisk(log.writeFirstScreen) },
      keyValues: {
        ...keyValues,
        multiRemove: this.onDisk(keyValues.multiRemove),
        setItem: this.onDisk(async (key, text) => {
          await keyValues.setItem(key, text);
          if (key.startsWith('queue/')) this.queued.set(JSON.parse(text).id, JSON.parse(text));
        }),
      },
      keyPrefix: '',
      newId: randomUUID,
      now,
      onRefused: (refused) => this.refused.push(refused),
      withFile: async (_command, request) => request,
    });
    await this.engine.open();
    if (hydrate) await this.engine.hydrate();
    return this;
  }

  dispatch(name, args) {
    return this.engine.outbox.dispatch(name, args);
  }

  async sync() {
    await this.engine.send('edits');
    await this.engine.send('files');
    await this.engine.pull();
    await this.engine.outbox.written();
  }

  private onDisk(write) {
    return async (...args) => {
      if (this.diskFull || this.writesLeft-- <= 0) throw new Error('The write did not reach the disk');
      return write(...args);
    };
  }

  private async travel(config) {
    const request = { method: config.method.toUpperCase(), url: config.url };
    const fault = this.writesLeft < 0 ? 'offline' : await this.fault(request);
    if (fault === 'offline') throw new Error('No signal');
    if (fault === 'proxy page') return { status: 200, headers: {}, data: '<html>Sign in to this wifi</html>', config };
    if (fault === 'server error') return { status: 502, headers: {}, data: 'Bad gateway', config };

    this.requests.push(request);
    const deliver = () =>
      this.server.app.inject({ ...request, query: config.params, headers: config.headers.toJSON(), body: config.data });
    if (fault === 'sent twice') await deliver();
    const response = await deliver();
    if (fault === 'reply lost') throw new Error('The reply was lost');
    return { status: response.statusCode, headers: response.headers, data: response.body, config };
  }
}

/** A device that is signed in and has synced once. */
export async function syncedDevice(server, member, disk?) {
  const device = await new Device(server, member, disk).restart();
  await device.sync();
  return device;
}
