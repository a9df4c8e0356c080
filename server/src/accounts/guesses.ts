import { Refusal } from '@cards/domain/refusal';
import { LRUCache } from 'lru-cache';

const GUESSES_PER_MINUTE = 10;

/** Slows password guesses for each account, so that an office behind one network address is not locked out. */
export class Guesses {
  private readonly counts = new LRUCache<string, number>({ max: 100_000, ttl: 60_000, noUpdateTTL: true });

  /** Counted before the password is checked, so that guesses sent at once count too. */
  count(email: string): void {
    const count = (this.counts.get(email) ?? 0) + 1;
    if (count > GUESSES_PER_MINUTE) throw new Refusal('rate_limited');
    this.counts.set(email, count);
  }

  forget(email: string): void {
    this.counts.delete(email);
  }
}
