import { day, expect, goOffline, test } from './support/test';

test('picking for today works offline, and leaves the card as it is', async ({ open, firm }) => {
  const duct = await firm.addCard('Seal roof duct');
  await firm.worker.act('pickCard', { cardId: duct.id, date: day(-1) });
  await firm.addCard('Réunion report', { endDate: day(-3) });
  const page = await open(firm.worker);
  await page.getByRole('button', { name: 'Pick for today' }).click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText(/Left open.*Seal roof duct.*Overdue.*Réunion report/);
  const reconnect = await goOffline(page);
  await sheet.getByRole('searchbox').fill('reunion');
  await expect(sheet.getByRole('checkbox', { name: 'Seal roof duct' })).toBeHidden();
  await sheet.getByRole('checkbox', { name: 'Réunion report' }).click();
  await sheet.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByText('0 of 1 done')).toBeVisible();
  await reconnect();
  await expect
    .poll(() => firm.worker.get(`/days/${day()}`))
    .toMatchObject({ items: [{ title: 'Réunion report', endDate: day(-3) }] });
});

test('a pasted checklist can be ticked, reordered, and undeleted', async ({ open, firm }) => {
  const { id } = await firm.addCard('Install panel');
  const page = await open(firm.worker, `/card/${id}?tab=checklist`);
  await page.getByRole('textbox').fill('- Hooks\n\n1. Rails\n[x] Clamps');
  await page.getByRole('checkbox', { name: 'Rails' }).click();
  await expect(page.getByText('1 of 3 done')).toBeVisible();
  await page.getByLabel('Reorder Clamps').press('ArrowUp');
  await page.getByRole('button', { name: 'Options for Hooks' }).click();
  await page.getByText('Delete', { exact: true }).click();
  await expect(page.getByText('1 of 2 done')).toBeVisible();
  await page.getByText('Undo').click();
  await expect
    .poll(() => firm.admin.get(`/cards/${id}/checklist`))
    .toMatchObject({ items: [{ text: 'Hooks' }, { text: 'Clamps' }, { text: 'Rails', done: true }] });
});
