import { dequal } from 'dequal/lite';
import { Observable } from '../observable';

export interface SyncStatus {
  /** The last attempt reached the server. */
  online: boolean;
  /** Edits and files that the server does not have yet. */
  waiting: number;
  /** Every cached record is in memory and a first pull has ended, so what is absent does not exist. */
  loaded: boolean;
  /** The sign-in has expired. Cache and queue wait for the same user to return. */
  signedOut: boolean;
  /** The server, or this device's cache, has no room left. */
  full: 'server' | 'device' | null;
  /** The subjects of file commands whose last attempt failed. */
  failedFileIds: string[];
}

export class Status extends Observable<SyncStatus> {
  constructor() {
    super({ online: true, waiting: 0, loaded: false, signedOut: false, full: null, failedFileIds: [] });
  }

  update(changes: Partial<SyncStatus>): void {
    const next = { ...this.get(), ...changes };
    if (!dequal(next, this.get())) this.set(next);
  }
}
