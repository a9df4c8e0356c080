import type { FeedPage } from '@cards/domain/feed';
import type { AnyRecord, CalendarDate } from '@cards/domain/records';
import { RecordStore } from '@cards/domain/store';
import type { PageLog } from '../storage/pageLog.types';
import { applyPage, type FeedState, losesBoard, NOTHING_PULLED, stateAfter } from './pages';

interface FirstScreen {
  position: number;
  today: CalendarDate;
  state: FeedState;
  records: AnyRecord[];
}

/** A change to the confirmed records, with the queued commands that it holds the effect of. */
export interface Confirmation {
  confirm(store: RecordStore): RecordStore;
  applied: string[];
}

const PAGES_PER_READ = 12;
const PAGES_BEFORE_COMPACTING = 500;
const RECORDS_PER_PAGE = 4_000;
const LARGE_PAGE_CHARACTERS = 100_000;

/** Lets taps through between two large pieces of work. */
const breathe = () => new Promise((resolve) => setTimeout(resolve));

/** Keeps the log of pages on disk in step with the confirmed records in memory. One call at a time. */
export class Cache {
  state = NOTHING_PULLED;
  /** The disk refused a write. The app carries on from memory, and the next start pulls the difference. */
  unwritable = false;
  private position = 0;
  private pageCount = 0;
  private holdsLostRecords = false;
  private firstScreen: Pick<FirstScreen, 'position' | 'today'> | undefined;

  constructor(private readonly log: PageLog) {}

  /** The stored extract, brought up to date with the few pages that came after it. */
  async readFirstScreen(): Promise<RecordStore | undefined> {
    const text = await this.log.readFirstScreen();
    if (!text) return undefined;
    const { records, state, position, today } = JSON.parse(text) as FirstScreen;
    this.firstScreen = { position, today };
    const store = new RecordStore();
    store.apply(records);
    const later = await this.log.readAfter(position, PAGES_PER_READ);
    return applyPages(store, state, later.map(parsePage));
  }

  async readAll(): Promise<Confirmation> {
    let store = new RecordStore();
    const applied: string[] = [];
    await this.readOn((page, state) => {
      store = applyPage(store, state, page);
      applied.push(...page.applied);
    });
    return { confirm: () => store, applied };
  }

  /**
   * Puts a page on disk. If another tab got there first, its pages count instead: `stored` is then false, and the
   * caller pulls again from the cursor that they end on.
   */
  async add(page: FeedPage, text: string): Promise<Confirmation & { stored: boolean }> {
    const before = this.state;
    const isEmpty = page.changes.length === 0 && !page.reset && !losesBoard(before, page) && before.complete;
    const stored = isEmpty || (await this.append([text], page.reset));
    const pages: FeedPage[] = stored ? [page] : [];
    if (stored) this.advance(page, text);
    else await this.readOn((other) => pages.push(other));
    // Nothing new, yet not ours: another tab has emptied the log.
    if (pages.length === 0) this.unwritable = true;
    return {
      stored,
      confirm: (store) => applyPages(store, before, pages),
      applied: pages.flatMap(({ applied }) => applied),
    };
  }

  /** Rewrites the log when it has grown long or holds a lost board, and the first screen when it has fallen behind. */
  async tidy(today: CalendarDate, extract: { everything(): AnyRecord[]; firstScreen(): AnyRecord[] }): Promise<void> {
    if (this.unwritable) return;
    if (this.holdsLostRecords || this.pageCount > PAGES_BEFORE_COMPACTING) await this.compact(extract.everything());
    const { position, state, firstScreen } = this;
    if (firstScreen?.today === today && position - firstScreen.position < PAGES_PER_READ / 2) return;
    const fresh: FirstScreen = { position, today, state, records: extract.firstScreen() };
    await this.log.writeFirstScreen(JSON.stringify(fresh)).catch(() => (this.unwritable = true));
    this.firstScreen = { position, today };
  }

  async clear(): Promise<void> {
    await this.log.clear();
    Object.assign(this, { state: NOTHING_PULLED, position: 0, pageCount: 0, firstScreen: undefined });
  }

  /** A page that holds these records and leaves the cursor where it is. */
  pageOf(changes: AnyRecord[], reset = false): FeedPage {
    const { cursor, boardIds, complete } = this.state;
    return { cursor, boardIds, more: !complete, reset, applied: [], changes };
  }

  private async compact(records: AnyRecord[]): Promise<void> {
    const texts: string[] = [];
    for (let from = 0; from < records.length; from += RECORDS_PER_PAGE) {
      if (from > 0) await breathe();
      texts.push(JSON.stringify(this.pageOf(records.slice(from, from + RECORDS_PER_PAGE), from === 0)));
    }
    await this.append(texts, true);
  }

  private async append(texts: string[], replace: boolean): Promise<boolean> {
    try {
      if (!this.unwritable && !(await this.log.append(this.position, texts, replace))) return false;
    } catch {
      this.unwritable = true;
    }
    if (replace) Object.assign(this, { pageCount: 0, holdsLostRecords: false, firstScreen: undefined });
    this.position += texts.length;
    this.pageCount += texts.length;
    return true;
  }

  private advance(page: FeedPage, text: string): void {
    this.holdsLostRecords = !page.reset && (this.holdsLostRecords || losesBoard(this.state, page));
    // A large page would slow the next start until the first screen has been written anew.
    if (text.length > LARGE_PAGE_CHARACTERS && this.firstScreen && this.position > this.firstScreen.position) {
      this.firstScreen = undefined;
    }
    this.state = stateAfter(this.state, page);
  }

  private async readOn(take: (page: FeedPage, before: FeedState) => void): Promise<void> {
    for (let more = true; more;) {
      const logged = await this.log.readAfter(this.position, PAGES_PER_READ);
      for (const entry of logged) {
        if (entry.text.length > LARGE_PAGE_CHARACTERS) await breathe();
        const page = parsePage(entry);
        take(page, this.state);
        this.position = entry.position;
        this.pageCount = page.reset ? 1 : this.pageCount + 1;
        this.advance(page, entry.text);
      }
      more = logged.length === PAGES_PER_READ;
    }
  }
}

const parsePage = ({ text }: { text: string }) => JSON.parse(text) as FeedPage;

function applyPages(store: RecordStore, from: FeedState, pages: FeedPage[]): RecordStore {
  let state = from;
  return pages.reduce((target, page) => {
    const result = applyPage(target, state, page);
    state = stateAfter(state, page);
    return result;
  }, store);
}
