import { day, expect, installedOffline, test } from './support/test';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const tickOf = (page, title) => page.getByRole('checkbox', { name: title });

async function enterName(page, title, name) {
  await button(page, title).click();
  const sheet = page.getByRole('dialog', { name: title });
  await sheet.getByRole('textbox').fill(name);
  await button(sheet, 'Save').click();
  await expect(sheet).toBeHidden();
}

test('1. Empty workspace, new admin: a card dated today appears on the Dashboard', async ({ open }) => {
  const page = await open(null);
  await button(page, 'Create workspace').click();
  await page.getByLabel('Company name').fill('Zon & Co');
  await page.getByLabel('Your name').fill('Noor de Vries');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(`${crypto.randomUUID()}@example.com`);
  await page.getByRole('textbox', { name: 'Password' }).fill('correct horse');
  await button(page, 'Create workspace').click();

  await enterName(page, 'New board', 'Installations');
  await enterName(page, 'New stage', 'On site');
  await expect(page.getByText('Nothing planned for this day')).toBeVisible();
  await button(page, 'Add card').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Install panel');
  await button(page.getByRole('dialog'), 'Add card').click();
  await expect(tickOf(page, 'Install panel')).not.toBeChecked();
});

test('2. Card dated yesterday and done: the previous day shows it as done', async ({ open, firm }) => {
  await firm.addCard('Site survey', { startDate: day(-1), status: 'done' });
  const page = await open(firm.admin);
  await expect(page.getByText('Nothing planned for this day')).toBeVisible();
  await button(page, 'Previous day').click();
  await expect(tickOf(page, 'Site survey')).toBeChecked();
});

test("11. Offline: a status change shows as pending, then reaches a colleague's device", async ({ open, firm }) => {
  await firm.addCard('Install panel', { startDate: day(), resourceIds: [firm.admin.id, firm.worker.id] });
  const colleague = await open(firm.admin);
  const page = await open(firm.worker, '/', { serviceWorkers: 'allow' });
  await expect(tickOf(page, 'Install panel')).toBeVisible();
  await installedOffline(page);

  await page.context().setOffline(true);
  await tickOf(page, 'Install panel').click();
  await expect(page.getByText('Offline · 1 waiting')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Pending')).toBeVisible();
  await expect(tickOf(colleague, 'Install panel')).not.toBeChecked();

  await page.context().setOffline(false);
  await expect(tickOf(colleague, 'Install panel')).toBeChecked({ timeout: 60_000 });
  await expect(page.getByText('Pending')).toBeHidden();
});

test('12. Change language to Dutch: labels switch, and a relaunch opens the last card', async ({ open, firm }) => {
  await firm.addCard('Install panel', { startDate: day() });
  const page = await open(firm.admin);
  await page.getByText('Settings').click();
  await page.getByRole('radio', { name: 'Nederlands' }).click();
  await expect(button(page, 'Uitloggen')).toBeVisible();
  await page.getByText('Vandaag', { exact: true }).click();
  await page.getByText('Install panel').click();
  await expect(page.getByRole('radio', { name: 'Te doen' })).toBeChecked();

  await page.goto(firm.admin.url);
  await expect(page.getByRole('heading', { name: 'Install panel' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Te doen' })).toBeChecked();
});
