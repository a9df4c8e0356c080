import { addDays } from '@cards/domain/calendar';
import { createFirm, type Firm, type Member } from '@cards/server/testing/client';
import { type BrowserContextOptions, test as base, expect, type Page } from '@playwright/test';
import { signedInProfile } from './signIn';

export { expect };

/** A date in the browser's time zone, counted from today. */
export const day = (offset = 0) =>
  addDays(new Date().toLocaleDateString('sv', { timeZone: 'Europe/Amsterdam' }), offset);

interface OpenOptions extends BrowserContextOptions {
  /** Runs before the app loads, to set the clock, say. */
  before?: (page: Page) => Promise<unknown>;
}

interface Fixtures {
  serverUrl: string;
  /** A fresh workspace: `admin` (Noor de Vries), `worker` (Bram Koster), a board and two stages. */
  firm: Firm;
  /** Opens the app in a browser profile of its own: signed in as `member`, or signed out. */
  open: (member: Member | null, path?: string, options?: OpenOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  serverUrl: ({}, provide) => provide(process.env.E2E_URL),
  firm: async ({ serverUrl }, provide) => provide(await createFirm(serverUrl)),

  async open({ browser, serverUrl }, provide) {
    const contexts = [];
    const errors = [];
    await provide(async (member, path = '/', { before, ...options } = {}) => {
      const url = member?.url ?? serverUrl;
      const context = await browser.newContext({
        storageState: member ? signedInProfile(url, member.session) : undefined,
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (event) => errors.push(event.error().stack));
      // The browser itself logs each request that fails, which tests without a network cause on purpose.
      context.on('console', (message) => {
        const expected = /Failed to load resource|WebSocket connection/.test(message.text());
        if (message.type() === 'error' && !expected) errors.push(message.text());
      });
      const page = await context.newPage();
      await before?.(page);
      await page.goto(`${url}/app${path}`);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors, 'errors in the browser').toEqual([]);
  },
});

/** For a profile opened with `serviceWorkers: 'allow'`: waits until the app can start, and load any screen, offline. */
export const installedOffline = (page: Page) =>
  page.waitForFunction(() => !!navigator.serviceWorker.controller, null, { timeout: 60_000 });

/**
 * Cuts the link to the API and tells the app so, while screens that load on demand still arrive, as they do from the
 * offline cache. It lasts through a reload. Returns the function that brings the link back.
 */
export async function goOffline(page: Page) {
  const context = page.context();
  const isApi = (url: URL) => url.protocol.startsWith('http') && !url.pathname.startsWith('/app');
  const returnToApp = () => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await context.route(isApi, (route) => route.abort('internetdisconnected'));
  await returnToApp();
  return async () => {
    await context.unroute(isApi);
    await returnToApp();
  };
}
