// Takes the README's pictures from the web export in dist/, with generated records.
import { chromium } from '@playwright/test';

import { chromiumPath } from '../tests/support/chromium';
import { sampleRecords, toStorageState } from '../tests/support/sample-records';
import { serve } from '../tests/support/serve';

const TODAY = '2027-01-26';
const ROUTES = { calendar: '/', year: '/year', overtime: '/overtime', court: '/court' };

const site = await serve('dist');
const browser = await chromium.launch({ executablePath: chromiumPath() });
const storageState = toStorageState(sampleRecords({ years: 3, today: TODAY }), site.origin);
const page = await browser.newPage({ viewport: { width: 390, height: 844 }, storageState });
await page.clock.setFixedTime(`${TODAY}T03:00:00`);
for (const [name, route] of Object.entries(ROUTES)) {
  await page.goto(site.origin + route, { waitUntil: 'networkidle' });
  await page.getByRole('heading', { level: name === 'overtime' ? 2 : 1 }).waitFor();
  await page.screenshot({ path: `docs/images/${name}.png` });
}
await browser.close();
await site.close();
