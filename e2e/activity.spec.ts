import { expect, goOffline, test } from './support/test';

test('a comment written offline reaches a colleague, among the events', async ({ open, firm }) => {
  const { id } = await firm.addCard('Install panel');
  await firm.admin.act('editCard', { id, changes: { status: 'blocked', blockedReason: 'Rain' } });
  const colleague = await open(firm.admin, `/card/${id}?tab=activity`);
  const page = await open(firm.worker, `/card/${id}?tab=activity`);
  await expect(page.getByText('Noor de Vries changed the status: To do → Blocked, Rain')).toBeVisible();

  await page.getByRole('textbox').fill('<b>Cracked</b> tile');
  await page.reload();
  await expect(page.getByRole('textbox')).toHaveValue('<b>Cracked</b> tile');
  const reconnect = await goOffline(page);
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByText('Offline · 1 waiting')).toBeVisible();
  await reconnect();
  await expect(colleague.getByText('<b>Cracked</b> tile')).toHaveCount(1);
});
