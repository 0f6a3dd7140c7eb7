import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { TEXT_LIMITS } from '../../src/domain/input-rules';
import type { Records } from '../../src/domain/records';
import { rotation } from '../fixtures/builders';
import { expect, NIGHTS, test } from './fixtures';

const date = '2026-01-15';
const stamp = `${date}T12:00:00.000Z`;
const longest = (kind: keyof typeof TEXT_LIMITS): string => 'W'.repeat(TEXT_LIMITS[kind]);
const note = longest('note');

/** One day that has everything, with every text as wide as it may be. */
const CROWDED: Partial<Records> = {
  rotation: [...NIGHTS.rotation, { ...rotation('kelly'), effectiveFrom: '2026-09-01' }],
  overrides: { [date]: { date, shift: 'training', label: longest('dayLabel'), updatedAt: stamp } },
  categories: [
    { id: 'long', name: longest('category'), archived: false },
    { id: 'old', name: 'Parade', archived: true },
  ],
  overtime: [{ id: 'a', date, hours: 23.75, categoryId: 'long', note, createdAt: stamp }],
  court: [
    {
      id: 'a',
      date,
      time: '09:00',
      caseRef: longest('caseRef'),
      location: longest('location'),
      note,
      status: 'scheduled',
    },
  ],
  swaps: [
    {
      id: 'a',
      date,
      colleague: longest('colleague'),
      direction: 'iCovered',
      hours: 47.75,
      isPayback: true,
      note,
    },
  ],
};

/** Each view's route, and the buttons and radios to tap there. */
const VIEWS: Record<string, [route: string, ...taps: (string | RegExp)[]]> = {
  calendar: ['/'],
  legend: ['/', 'Legend'],
  year: ['/year'],
  day: [`/day/${date}`],
  'day form': [`/edit/day?date=${date}`],
  'overtime form': ['/edit/overtime?id=a', '+ New'],
  'discard question': ['/edit/overtime', '2 h', 'Back'],
  'delete question': ['/edit/category?id=long', 'Delete'],
  'log by year': ['/overtime', 'Year'],
  'log by dates': ['/overtime', 'Dates'],
  'pay period saved': ['/overtime', 'Dates', 'Keep as my pay period'],
  'category chooser': ['/overtime', 'Category: all'],
  'log by category': ['/overtime', 'Category: all', longest('category')],
  'overtime saved': ['/edit/overtime?id=a', 'Save'],
  'court list': ['/court'],
  'court form': ['/edit/court?id=a'],
  'swap list': ['/swaps'],
  'swap form': ['/edit/swap'],
  summary: ['/summary'],
  'month chooser': ['/summary', 'January 2026'],
  settings: ['/settings'],
  categories: ['/categories'],
  'category form': ['/edit/category'],
  'cutoff form': ['/edit/cutoff'],
  'delete all': ['/delete-all'],
  'wizard rotations': ['/change-rotation'],
  'wizard own cycle': ['/change-rotation', "My rotation isn't listed", 'Pitman'],
  'wizard start': ['/change-rotation', /^Pitman/],
  'wizard find my days': ['/change-rotation', /^Pitman/, "I don't know this date", 'Continue'],
  'wizard crews': ['/change-rotation', /^Pitman/, 'Continue'],
  'start over question': ['/change-rotation', "My rotation isn't listed", /^Day 1,/, 'Kelly'],
  'replace question': ['/change-rotation', /^Pitman/, 'Continue', /^Crew A/],
  'undo question': ['/settings', 'Undo the latest change'],
  'unknown route': ['/nowhere'],
};

/** Text that runs out of the window, or out of the control that holds it. */
const clippedText = (page: Page): Promise<string[]> =>
  page.evaluate(() =>
    [...document.querySelectorAll('[dir="auto"]:not(input, textarea)')]
      .filter(
        (text) =>
          text.textContent &&
          text.checkVisibility({ visibilityProperty: true }) &&
          !text.closest('[aria-hidden=true] button'),
      )
      .filter((text) => {
        const range = document.createRange();
        range.selectNodeContents(text);
        const { left, right, bottom } = range.getBoundingClientRect();
        const control = text.closest('button, [role][tabindex="0"]');
        const room = (control ?? document.body).getBoundingClientRect();
        return (
          left < Math.max(0, room.left) - 1 ||
          right > Math.min(innerWidth, room.right) + 1 ||
          (control && bottom > room.bottom + 1)
        );
      })
      .map((text) => text.textContent.slice(0, 40)),
  );

async function expectNoFault(page: Page): Promise<void> {
  // The legacy mode runs in the page itself, which is faster and misses only frames.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  expect.soft(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
  expect(await clippedText(page)).toEqual([]);
}

test.describe('at 320 wide with the longest texts, axe finds nothing and no text clips', () => {
  test.use({ records: CROWDED, viewport: { width: 320, height: 640 } });

  for (const [name, [route, ...taps]] of Object.entries(VIEWS)) {
    test(name, async ({ user, page }) => {
      await user.open(route);
      for (const tap of taps) await user.button(tap).or(user.radio(tap)).tap();
      await expectNoFault(page);
    });
  }

  test('swap saved', async ({ user, page }) => {
    await user.open('/edit/swap');
    await user.fill({ Colleague: 'Smith', Hours: '12' });
    await user.press('Save');
    await expect(user.heading('Swap saved')).toBeVisible();
    await expectNoFault(page);
  });

  test('storage notices and the toast', async ({ user, page }) => {
    await user.open();
    await page.evaluate(() => Object.assign(localStorage, { court: '{', overtime: '{"version":2}' }));
    await page.reload();
    await expect(user.text('has been set aside')).toBeVisible();
    await expectNoFault(page);
    await user.press('OK');
    await user.press('Add overtime');
    await user.press('2 h');
    await user.press('Save');
    await expect(user.text('Update the app to change them.')).toBeVisible();
    await expectNoFault(page);
  });

  test('crash screen', async ({ user, page }) => {
    await user.open();
    await page.evaluate(() => {
      Math.trunc = () => {
        throw new Error('A bug in a screen.');
      };
    });
    await user.press('January 2026');
    await expect(user.heading('Something went wrong')).toBeVisible();
    await expectNoFault(page);
  });
});

/** A browser has no font scale, so this doubles the text that a phone would, and tells the app so. */
async function doubleFontSize(page: Page): Promise<void> {
  await page.route('**/entry-*.js', async (route) => {
    const script = await (await route.fetch()).text();
    await route.fulfill({
      contentType: 'text/javascript',
      body: script.replaceAll('fontScale:1', 'fontScale:2'),
    });
  });
  await page.addInitScript(() => {
    const { insertRule } = CSSStyleSheet.prototype;
    // Text of 11/14 does not scale.
    const doubled = (rule: string) =>
      rule.replace(/(font-size|line-height):(?!1[14]px)(\d+)px/, (_, name, size) => `${name}:${size * 2}px`);
    CSSStyleSheet.prototype.insertRule = function (rule, index) {
      return insertRule.call(this, doubled(rule), index);
    };
  });
}

test.describe('at 320 wide and twice the font size', () => {
  test.use({ records: CROWDED, viewport: { width: 320, height: 640 } });

  test('the month is a week list opened at today', async ({ user, page }) => {
    await doubleFontSize(page);
    await user.open();
    await expect(page.getByRole('heading', { name: 'Week of Jan 11' })).toHaveCSS('font-size', '30px');
    await expect(page.getByText('· Today')).toBeInViewport();
    await user.day('2026-01-31').scrollIntoViewIfNeeded();
    await expect(page.getByText('· Today')).not.toBeInViewport();
    await user.press('Today');
    await expect(page.getByText('· Today')).toBeInViewport();
  });

  test('no text clips', async ({ user, page }) => {
    test.slow();
    await doubleFontSize(page);
    for (const [name, [route, ...taps]] of Object.entries(VIEWS)) {
      await user.open(route);
      for (const tap of taps) await user.button(tap).or(user.radio(tap)).tap();
      expect.soft(await clippedText(page), name).toEqual([]);
    }
  });
});
