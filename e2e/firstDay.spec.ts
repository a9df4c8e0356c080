import { PASSWORD } from '@cards/server/testing/client';
import { day, expect, goOffline, test } from './support/test';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const field = (page, name) => page.getByRole('textbox', { name });

test('signing in shows its errors, and signing out leaves nothing behind', async ({ open, firm }) => {
  const page = await open(null);
  await button(page, 'Sign in').click();
  await expect(page.getByText('Fill this in')).toHaveCount(2);
  await field(page, 'E-mail').fill(` ${firm.worker.session.user.email.toUpperCase()} `);
  await field(page, 'Password').fill('not the one');
  await button(page, 'Sign in').click();
  await expect(page.getByText('The e-mail address or the password is wrong.')).toBeVisible();

  await field(page, 'Password').fill(PASSWORD);
  const reconnect = await goOffline(page);
  await button(page, 'Sign in').click();
  await expect(page.getByText('The server cannot be reached')).toBeVisible();
  await reconnect();
  await button(page, 'Sign in').click();
  await page.getByText('Settings').click();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('user-'))))
    .toEqual([]);
});

test('an admin makes an invite, and a colleague joins with it', async ({ open, firm }) => {
  const admin = await open(firm.admin, '/settings');
  await button(admin, 'Invite a colleague').click();
  const code = await admin.getByText(/^\w{4}-\w{4}-\w{4}$/).textContent();
  const page = await open(null, '/join');
  await field(page, 'Invite code').fill(code.toLowerCase());
  await field(page, 'Your name').fill('Zoë ’t Hart');
  await field(page, 'E-mail').fill(`${crypto.randomUUID()}@example.com`);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Join').click();
  await expect(page.getByText('Nothing planned for this day')).toBeVisible();
});

test('an edit to a card that was locked meanwhile rolls back, and its text is kept', async ({ open, firm }) => {
  const { id } = await firm.addCard('Install panel');
  const page = await open(firm.worker, `/card/${id}`);
  await button(page, 'Title, Install panel').click();
  const reconnect = await goOffline(page);
  await field(page, 'Title').fill('Typed on the roof');
  await button(page, 'Save').click();
  await expect(page.getByText('Pending')).toBeVisible();
  await firm.admin.act('editCard', { id, changes: { locked: true } });
  await reconnect();
  await expect(page.getByText('This card is locked.')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Install panel' })).toBeVisible();
  await page.getByText('1 not saved').click();
  await expect(page.getByText('Typed on the roof', { exact: true })).toBeVisible();
});

test('two tabs that edit offline lose nothing', async ({ open, firm }) => {
  const cards = [await firm.addCard('First', { startDate: day() }), await firm.addCard('Second', { startDate: day() })];
  const first = await open(firm.admin);
  const second = await first.context().newPage();
  await second.goto(firm.admin.url);
  for (const tab of [first, second]) await expect(tab.getByRole('checkbox')).toHaveCount(2);
  const reconnect = await goOffline(first);
  await first.getByRole('checkbox', { name: 'First' }).click();
  await second.getByRole('checkbox', { name: 'Second' }).click();
  await expect(second.getByText(/waiting/)).toBeVisible();
  await second.close();
  await reconnect();
  for (const { id } of cards)
    await expect.poll(() => firm.admin.get(`/cards/${id}`), { timeout: 60_000 }).toMatchObject({ status: 'done' });
});

test('the app opens on Today when the last card is gone', async ({ open, firm }) => {
  const { id } = await firm.addCard('Cancelled job');
  const page = await open(firm.worker, `/card/${id}`);
  await expect(page.getByRole('heading', { name: 'Cancelled job' })).toBeVisible();
  await firm.admin.act('deleteCard', { id });
  await expect(page.getByText('This card is gone')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Nothing planned for this day')).toBeVisible();
});
