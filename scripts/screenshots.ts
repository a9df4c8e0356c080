// Photographs the demo's screens into the folder given: `npx tsx scripts/screenshots.ts docs`, after `npm run build`.
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { startBuiltServer } from '../e2e/support/builtServer';
import { findChromium } from './chromium.mjs';

const viewport = { width: 390, height: 844 };
const LOOKS = [
  { colorScheme: 'light', locale: 'en-GB' },
  { colorScheme: 'dark', locale: 'nl-NL' },
] as const;

const server = await startBuiltServer({ command: 'demo' });
const browser = await chromium.launch({ channel: 'chromium', executablePath: findChromium() });
try {
  for (const look of LOOKS) {
    const page = await browser.newPage({ viewport, serviceWorkers: 'block', ...look });
    const shots: Buffer[] = [];
    const shoot = async () => shots.push(await page.waitForTimeout(900).then(() => page.screenshot()));
    await page.goto(server.url);
    await page.getByLabel('E-mail').fill('bram@example.com');
    await shoot();
    await page.locator('[type=password]').fill('demo-password');
    await page.keyboard.press('Enter');
    await page.getByText('Load the van').waitFor();
    await shoot();
    await page.getByLabel(/New card|Nieuwe kaart/).click();
    await shoot();
    await page.keyboard.press('Escape');
    await page.getByText(/Pick for|Kies voor/).click();
    await shoot();
    await page.keyboard.press('Escape');
    await page.getByText('Install panels').click();
    await shoot();
    await page.getByRole('tab', { name: 'Checklist' }).click();
    await shoot();
    await page.getByRole('tab', { name: /Activit/ }).click();
    await shoot();
    await page.goto(`${server.url}/app/boards`);
    await shoot();
    await sharp(shots, { join: { across: 4, shim: 12, background: 'gray' } })
      .png({ palette: true })
      .toFile(join(process.argv[2] ?? '.', `screens-${look.colorScheme}.png`));
  }
} finally {
  await browser.close();
  await server.stop();
}
