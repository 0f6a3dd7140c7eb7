import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';
import type { User } from './user';

const SWIPE = { y: 480, left: 60, right: 330, steps: 10 };

async function swipeByTouch(page: Page, from: number, to: number): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= SWIPE.steps; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: from + ((to - from) * step) / SWIPE.steps, y: SWIPE.y }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function swipeByMouse(page: Page, from: number, to: number): Promise<void> {
  await page.mouse.move(from, SWIPE.y);
  await page.mouse.down();
  await page.mouse.move(to, SWIPE.y, { steps: SWIPE.steps });
  await page.mouse.up();
}

async function seesWholeMonth(user: User, title: string): Promise<void> {
  await user.seesMonth(title);
  await expect(user.days().first()).toBeInViewport({ ratio: 0.9 });
  await expect(user.days().last()).toBeInViewport({ ratio: 0.9 });
}

for (const [pointer, swipe] of Object.entries({ finger: swipeByTouch, mouse: swipeByMouse })) {
  test(`a swipe by ${pointer} turns the month, stops at the range and opens no day`, async ({
    user,
    page,
  }) => {
    await user.open();
    await user.waitForSwipe();
    await swipe(page, SWIPE.right, SWIPE.left);
    await seesWholeMonth(user, 'February 2026');
    for (let turn = 0; turn < 2; turn++) {
      await swipe(page, SWIPE.left, SWIPE.right);
      await seesWholeMonth(user, 'January 2026');
    }
    await expect(page).toHaveURL('/');
    // Chromium makes no click of a touch that follows a flick this closely.
    await user.day('2026-01-16').click();
    await expect(user.heading('Friday, January 16')).toBeVisible();
  });
}

test.describe('at first launch', () => {
  test.use({ records: {} });

  test('the swipe works although the connection went before the calendar showed', async ({
    user,
    page,
    context,
  }) => {
    const download = page.waitForResponse('**/swipe-track-*.js');
    await user.open();
    await (await download).finished();
    await context.setOffline(true);
    await user.setUp('24-48', '2026-01-01');
    await user.waitForSwipe();
    await swipeByTouch(page, SWIPE.right, SWIPE.left);
    await seesWholeMonth(user, 'February 2026');
  });
});

test('ten quick taps on Next land on the right month, with no blank frame', async ({ user, page }) => {
  await user.open();
  // Each frame's title, beside the label of the day in the middle of the grid.
  const frames = await page.evaluateHandle(() => {
    const seen: [string, string][] = [];
    requestAnimationFrame(function look() {
      const day = document.elementFromPoint(195, 520)?.closest('button');
      seen.push([document.querySelector('[data-testid=month-title]')!.textContent, day?.ariaLabel ?? '']);
      requestAnimationFrame(look);
    });
    return seen;
  });
  const { x, y } = (await user.button('Next month').boundingBox())!;
  for (let tap = 0; tap < 10; tap++) await page.touchscreen.tap(x + 20, y + 20);
  await seesWholeMonth(user, 'November 2026');
  await expect(user.days()).toHaveCount(30);
  const seen = await frames.jsonValue();
  expect(new Set(seen.map(([title]) => title)).size).toBeGreaterThan(2);
  expect(seen.filter(([title, day]) => !day.includes(title.split(' ')[0]!))).toEqual([]);
});

test('months off screen are hidden from screen readers and the keyboard', async ({ user, page }) => {
  await user.open();
  await user.press('Next month');
  await user.waitForSwipe();
  await expect(page.getByTestId('day-2026-03-01')).toBeAttached();
  await expect(user.days()).toHaveCount(28);
  await user.day('2026-02-28').focus();
  await page.keyboard.press('Tab');
  await expect(user.tab('Calendar')).toBeFocused();
});

test('a tap beside a dialog closes it, but the second half of a double tap does not', async ({
  user,
  page,
}) => {
  await user.open();
  await page.clock.pauseAt('2026-01-14T12:10:00-05:00');
  await user.button('Legend').dblclick();
  await page.clock.resume();
  await expect(user.dialog()).toBeVisible();
  await page.touchscreen.tap(60, 100);
  await expect(user.dialog()).toBeHidden();
});

test('a double tap on a month of the year opens no day', async ({ user, page }) => {
  await user.open('/year');
  await page.clock.pauseAt('2026-01-14T12:10:00-05:00');
  await page.touchscreen.tap(195, 380);
  await user.seesMonth('May 2026');
  await page.touchscreen.tap(195, 380);
  await page.clock.resume();
  await user.press('Next month');
  await user.seesMonth('June 2026');
});

test('a day edited before the calendar begins is opened from Summary', async ({ user }) => {
  await user.open('/edit/day?date=2025-12-30');
  await user.radio('Training').tap();
  await user.save();
  await user.tab('Summary').tap();
  await user.press('Previous month');
  await user.press(/^Tue, Dec 30, 2025/);
  await expect(user.button('Revert to pattern')).toBeVisible();
});

test('with reduced motion a swipe ends without a slide', async ({ user, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await user.open();
  await user.waitForSwipe();
  await page.clock.pauseAt('2026-01-14T12:10:00-05:00');
  await swipeByMouse(page, 250, 130);
  await page.clock.runFor(50);
  await seesWholeMonth(user, 'February 2026');
});

test.describe('on a small phone, late in the month', () => {
  test.use({ now: '2026-05-31T12:00:00-04:00', viewport: { width: 320, height: 640 } });

  test('Today scrolls to today', async ({ user }) => {
    await user.open();
    await expect(user.day('2026-05-31')).not.toBeInViewport();
    await user.press('Next month');
    await user.press('Today');
    await expect(user.day('2026-05-31')).toBeInViewport({ ratio: 0.9 });
  });
});

test('the year view totals a year and opens a month', async ({ user }) => {
  await user.open();
  await user.press('January 2026');
  await expect(user.text('122 shifts · 2928 h scheduled')).toBeVisible();
  await expect(user.button('Previous year')).toBeDisabled();
  await user.press('Next year');
  await expect(user.button('Next year')).toBeDisabled();
  await user.press(/^December 2027/);
  await user.day('2027-12-31').tap();
  await expect(user.heading('Fri, Dec 31, 2027')).toBeVisible();
});

test.describe('November 2026', () => {
  test.use({ now: '2026-11-10T12:00:00-05:00' });

  test('with weeks from Monday, the 1st ends the first of six rows, which fit the screen', async ({
    user,
  }) => {
    await user.open('/settings');
    await user.radio('Monday').tap();
    await expect(user.radio('Monday')).toBeChecked();
    await user.open();
    await user.waitForSwipe();
    await seesWholeMonth(user, 'November 2026');
    const cells = await user.days().evaluateAll((days) => days.map((day) => day.getBoundingClientRect()));
    expect(new Set(cells.map(({ y }) => y)).size).toBe(6);
    expect(cells[0]!.x).toBe(Math.max(...cells.map(({ x }) => x)));
  });
});

for (const [route, title] of [
  ['/nowhere', 'Page not found'],
  ['/day/2026-02-30', 'No such date'],
  ['/day/2028-01-01', 'No such date'],
  ['/edit/overtime?id=gone', 'Not found'],
] as const) {
  test(`${route} gets a message and a way home`, async ({ user }) => {
    await user.open(route);
    await expect(user.heading(title)).toBeVisible();
    await user.press('Go to the calendar');
    await user.seesMonth('January 2026');
  });
}
