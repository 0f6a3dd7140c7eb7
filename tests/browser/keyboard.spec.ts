import type { Locator } from '@playwright/test';

import { expect, test } from './fixtures';
import type { User } from './user';

const MOST_STOPS = 70;

/** Tabs to the control, checks that its focus shows, and presses the key. */
async function reach({ page }: User, control: Locator, key = 'Enter'): Promise<void> {
  await expect(control).toBeEnabled();
  const hasFocus = () => control.evaluate((element) => element === document.activeElement);
  for (let stop = 0; stop < MOST_STOPS && !(await hasFocus()); stop++) await page.keyboard.press('Tab');
  await expect(control).toBeFocused();
  await expect(control).not.toHaveCSS('outline-style', 'none');
  await page.keyboard.press(key);
}

test.describe('from first launch', () => {
  test.use({ records: {} });

  test('setup, overtime and a day edit', async ({ user }) => {
    await user.open();
    await reach(user, user.part('template-kelly'));
    await reach(user, user.button('Continue'));
    await reach(user, user.part('crew-A'));
    await user.waitForSwipe();
    await reach(user, user.day('2026-01-14'));
    await expect(user.part('day-detail')).toBeVisible();
    await reach(user, user.button('Add overtime'));
    await reach(user, user.field('Hours'), '3');
    await reach(user, user.radio('Callback'), 'Space');
    await reach(user, user.button('Save'));
    await expect(user.button(/^Callback/)).toContainText('3 h');
    await reach(user, user.button('Edit day'));
    await reach(user, user.radio('Training'), 'Space');
    await reach(user, user.button('Save'));
    await expect(user.button('Revert to pattern')).toBeVisible();
    await reach(user, user.button('Back'));
    await user.seesDay('2026-01-14', 'Training, edited, 3 h overtime');
  });
});

test('a court date and a swap', async ({ user }) => {
  await user.open('/court');
  await reach(user, user.button('Add court date'));
  await reach(user, user.field('Case reference'), '7');
  await reach(user, user.button('Save'));
  await reach(user, user.tab('Swaps'));
  await reach(user, user.button('Add swap'));
  await reach(user, user.field('Colleague'), 'J');
  await reach(user, user.field('Hours'), '4');
  await reach(user, user.checkbox('This is a payback'), 'Space');
  await reach(user, user.button('Save'));
  await reach(user, user.button('Not now'));
  await expect(user.button(/^J/)).toContainText('Payback');
  expect(await user.stored('court')).toMatchObject([{ caseRef: '7' }]);
});

test('the summary, the overtime log and settings', async ({ user }) => {
  await user.open('/summary');
  await reach(user, user.part('summary-overtime'));
  await reach(user, user.radio('Year'), 'Space');
  await expect(user.button('Next year')).toBeVisible();
  await reach(user, user.button('Back'));
  await reach(user, user.tab('Settings'));
  await reach(user, user.radio('Monday'), 'Space');
  await expect(user.radio('Monday')).toBeChecked();
  await reach(user, user.button('Delete all data'));
  await reach(user, user.field('Type DELETE to confirm'), 'D');
  await user.page.keyboard.type('ELETE');
  await reach(user, user.button('Delete everything'));
  await expect(user.part('template-kelly')).toBeVisible();
});

test('a dialog takes the focus, closes on Escape and gives it back', async ({ user, page }) => {
  await user.open();
  await reach(user, user.button('Legend'));
  await expect(user.dialog().locator(':focus')).toHaveCount(1);
  await page.keyboard.press('Escape');
  await expect(user.dialog()).toBeHidden();
  await expect(user.button('Legend')).toBeFocused();
});

test('a pay period, the category filter and categories', async ({ user }) => {
  await user.open('/overtime');
  await reach(user, user.radio('Month'), 'ArrowLeft');
  await expect(user.radio('Dates')).toBeFocused();
  await reach(user, user.button('Keep as my pay period'));
  await expect(user.text('Pay period saved')).toBeVisible();
  await reach(user, user.button('Add overtime'));
  await reach(user, user.button('4 h'));
  await reach(user, user.button('Save'));
  await reach(user, user.button('Category: all'));
  await reach(user, user.radio('All'), 'ArrowRight');
  await expect(user.radio('Holdover')).toBeFocused();
  await user.page.keyboard.press('Space');
  await expect(user.button('Category: Holdover')).toBeFocused();

  await user.open('/categories');
  await reach(user, user.button(/^Holdover/));
  await reach(user, user.button('Delete'));
  await reach(user, user.dialog().getByRole('button', { name: 'Delete' }));
  await reach(user, user.button('Restore Holdover'));
  await expect(user.heading('Archived')).toBeHidden();
});

test('a change to an own cycle', async ({ user }) => {
  await user.open('/settings');
  await reach(user, user.button('Change rotation'));
  await reach(user, user.button("My rotation isn't listed"));
  await reach(user, user.button(/^Day 1,/));
  await reach(user, user.button('Continue'));
  await reach(user, user.radio(/^Replace it/), 'Space');
  await reach(user, user.button('Continue'));
  await reach(user, user.button(/^My cycle/));
  await reach(user, user.tab('Settings'), 'ArrowRight');
  await user.seesShifts('D......D......');
});

test('going back returns the focus to the day that was opened', async ({ user }) => {
  await user.open();
  await reach(user, user.day('2026-01-09'));
  await reach(user, user.button('Back'));
  await expect(user.day('2026-01-09')).toBeFocused();
});
