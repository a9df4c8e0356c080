import { EventEmitter } from 'node:events';
import type { Write } from '@cards/domain/commands/transaction';
import type { Database } from '../storage/database';
import { storeWrites } from '../storage/records';
import type { Db } from '../storage/tables';

/** One workspace, held for writing. */
export class Batch {
  readonly writes: Write[] = [];

  constructor(
    readonly db: Db,
    readonly workspaceId: string,
    public seq: number,
    public cardNumber: number,
  ) {}

  async store(writes: Write[]): Promise<void> {
    await storeWrites(this.db, this.workspaceId, writes, this.seq);
    this.seq += writes.length;
    for (const write of writes) this.writes.push(write);
  }
}

interface Job {
  work: (batch: Batch) => Promise<unknown>;
  resolve: (result: unknown) => void;
  reject: (error: unknown) => void;
}

const JOBS_PER_COMMIT = 64;

/**
 * The only way to write records. Jobs for one workspace run one after another, and those that wait together share a
 * commit, so a busy workspace pays for one disk sync instead of many. No job is answered before its commit.
 */
export class Writer extends EventEmitter<{ committed: [workspaceId: string, writes: Write[]] }> {
  private readonly waiting = new Map<string, Job[]>();

  constructor(private readonly database: Database) {
    super();
  }

  /** `work` may run twice, so it must have no effect outside the batch. */
  write<T>(workspaceId: string, work: (batch: Batch) => Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
      const job = { work, resolve, reject } as Job;
      const jobs = this.waiting.get(workspaceId);
      if (jobs) jobs.push(job);
      else void this.drain(workspaceId, [job]);
    });
  }

  private async drain(workspaceId: string, jobs: Job[]): Promise<void> {
    this.waiting.set(workspaceId, jobs);
    while (jobs.length > 0) {
      await new Promise(setImmediate);
      await this.commit(workspaceId, jobs.splice(0, JOBS_PER_COMMIT));
    }
    this.waiting.delete(workspaceId);
  }

  private async commit(workspaceId: string, jobs: Job[]): Promise<void> {
    const results: unknown[] = [];
    let writes: Write[];
    try {
      writes = await this.database.write(async (db) => {
        const batch = await holdWorkspace(db, workspaceId);
        for (const job of jobs) results.push(await job.work(batch));
        const { seq, cardNumber } = batch;
        await db.updateTable('workspaces').set({ seq, cardNumber }).where('id', '=', workspaceId).execute();
        return batch.writes;
      });
    } catch (error) {
      // One job's fault must not fail its neighbours. But when the commit itself failed, it may have gone through.
      const oneJobFailed = jobs.length > 1 && results.length < jobs.length;
      for (const job of jobs) {
        if (oneJobFailed) await this.commit(workspaceId, [job]);
        else job.reject(error);
      }
      return;
    }
    jobs.forEach((job, index) => job.resolve(results[index]));
    if (writes.length > 0) this.emit('committed', workspaceId, writes);
  }
}

/** Takes the change counter before anything is read. That locks it, so numbers are handed out in commit order. */
async function holdWorkspace(db: Db, id: string): Promise<Batch> {
  const { seq, cardNumber } = await db
    .insertInto('workspaces')
    .values({ id, seq: 0, cardNumber: 0 })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(({ ref }) => ({ seq: ref('workspaces.seq') })))
    .returning(['seq', 'cardNumber'])
    .executeTakeFirstOrThrow();
  return new Batch(db, id, seq, cardNumber);
}
