import type { Page } from '@playwright/test';

import { expect, NIGHTS, test } from './fixtures';

const setVisibility = (page: Page, state: DocumentVisibilityState) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);

test.describe('late evening in Toronto', () => {
  test.use({ timezoneId: 'America/Toronto', now: '2026-01-15T22:30:00-05:00' });

  test('overtime is stored and shown on its own day', async ({ user }) => {
    await user.open('/day/2026-01-15');
    await user.press('Add overtime');
    await user.save({ Hours: '2' });
    await user.press('Back');
    await user.seesDay('2026-01-15', 'Off, 2 h overtime');
    expect(await user.stored('overtime')).toMatchObject([{ date: '2026-01-15' }]);
  });
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Kiritimati']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId, records: {} });

    test('the picked cycle start is day 1, also after a restart', async ({ user, page }) => {
      await user.open();
      await user.setUp('24-48', '2026-01-01');
      await page.reload();
      await user.seesShifts('T..T');
    });
  });
}

test.describe('when the clocks change in New York', () => {
  test.use({ now: '2026-03-08T12:00:00-04:00' });

  test('March has 31 days and keeps the pattern', async ({ user }) => {
    await user.open();
    await expect(user.days()).toHaveCount(31);
    await user.seesShifts('.T..T..T..T.');
  });

  test('the tour of 31 October keeps its times and hours', async ({ user }) => {
    await user.open('/day/2026-10-31');
    await expect(user.part('day-detail')).toContainText('07:00 to 07:00 Sunday · 24 h');
  });
});

test.describe('on 31 January 2027', () => {
  test.use({ now: '2027-01-31T12:00:00-05:00' });

  test('the next month is February, and a year later it has a leap day', async ({ user }) => {
    await user.open();
    await user.press('Next month');
    await user.seesMonth('February 2027');
    for (let month = 0; month < 12; month++) await user.press('Next month');
    await expect(user.days()).toHaveCount(29);
    await user.seesDay('2028-02-29', '24-hour tour');
    await user.press('Next month');
    await user.seesDay('2028-03-01', 'Off');
  });
});

test.describe('at 03:00 in a night shift', () => {
  test.use({ records: NIGHTS, now: '2026-01-07T03:00:00-05:00' });

  test('the status follows the clock, and quick overtime belongs to the night', async ({ user, page }) => {
    await user.open();
    await expect(user.part('status-card')).toContainText('On duty until 07:00');
    await user.press('Add overtime');
    await expect(user.field('Date')).toHaveValue('2026-01-06');
    await user.press('Back');

    await page.clock.fastForward('06:30:00');
    await expect(user.part('status-card')).toContainText('Next: Night shift, Friday at 19:00');
    await user.press('Add overtime');
    await expect(user.field('Date')).toHaveValue('2026-01-06');
  });
});

test.describe('on New Year’s Eve', () => {
  test.use({ now: '2026-12-31T23:30:00-05:00' });

  test('resuming the next day moves today and the range', async ({ user, page }) => {
    await user.open();
    await user.seesMonth('December 2026');
    await setVisibility(page, 'hidden');
    await page.clock.setSystemTime('2027-01-01T08:00:00-05:00');
    await setVisibility(page, 'visible');
    await expect(user.day('2027-01-01')).toHaveAttribute('aria-current', 'date');
    await user.press('January 2027');
    await user.press('Next year');
    await user.press(/^December 2028/);
    await user.seesMonth('December 2028');
    await expect(user.button('Next month')).toBeDisabled();
  });

  test('an open form keeps its date past midnight', async ({ user, page }) => {
    await user.open('/court');
    await user.press('Add court date');
    await user.fill({ 'Case reference': 'CR-1' });
    await page.clock.fastForward('01:00:00');
    await user.save();
    await expect(user.button(/CR-1/)).toContainText('Dec 31, 2026');
    await expect(user.heading('Past')).toBeVisible();
  });
});
