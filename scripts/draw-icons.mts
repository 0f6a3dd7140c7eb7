// Draws the app's icons into assets/images: a calendar page with a rotation stepping across it.
import { chromium } from '@playwright/test';
import { mkdir } from 'node:fs/promises';
import { chromiumPath } from '../tests/support/chromium';

const PAGE = '#101214';
const FRAME = '#FAFAFB';
const OFF = '#343A41';
const ROW_COLORS = ['#7AE6D0', '#F0C36A', '#89CEFF'];

/** The mark, about 66 units wide and centred on the origin. */
function mark(singleColor?: string): string {
  const days = ROW_COLORS.flatMap((color, row) =>
    [0, 1, 2].map((column) => {
      const [x, y] = [(column - 1) * 16, (row - 1) * 14.5 + 4];
      return column === row
        ? `<rect x="${x - 7}" y="${y - 6.5}" width="14" height="13" rx="4" fill="${singleColor ?? color}"/>`
        : `<circle cx="${x}" cy="${y}" r="${singleColor ? 2 : 3.2}" fill="${singleColor ?? OFF}"/>`;
    }),
  );
  return `
    <g fill="none" stroke="${singleColor ?? FRAME}" stroke-width="5" stroke-linecap="round">
      <rect x="-31" y="-27" width="62" height="60" rx="13"/>
      <path d="M-14 -34v11M14 -34v11"/>
    </g>${days.join('')}`;
}

const ground = (radius: number) =>
  `<rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="${PAGE}"/>`;
const scaled = (factor: number, shapes: string) => `<g transform="scale(${factor})">${shapes}</g>`;

// Android masks an adaptive icon down to a circle of 61% of its width.
const SAFE_SCALE = 0.7;

const icons = [
  { name: 'icon', size: 1024, shapes: ground(0) + mark() },
  { name: 'adaptive-icon', size: 1024, shapes: scaled(SAFE_SCALE, mark()) },
  { name: 'monochrome-icon', size: 432, shapes: scaled(SAFE_SCALE, mark('#FFFFFF')) },
  { name: 'favicon', size: 96, shapes: ground(22) + scaled(1.2, mark()) },
];

await mkdir('assets/images', { recursive: true });
const browser = await chromium.launch({ executablePath: chromiumPath() });
const page = await browser.newPage();
for (const { name, size, shapes } of icons) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<svg viewBox="-50 -50 100 100" style="position:fixed;inset:0">${shapes}</svg>`);
  // The App Store refuses an icon that has an alpha channel.
  await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: name !== 'icon' });
}
await browser.close();
