import { expect, test } from './fixtures';
import type { User } from './user';

test('quick add takes three taps, and the entry can be edited, moved and deleted', async ({ user }) => {
  await user.open();
  await user.press('Add overtime');
  await user.press('2 h');
  await user.save();
  await expect(user.text('Saved 2 h Holdover on Tue, Jan 13, 2026')).toBeVisible();
  await user.seesDay('2026-01-13', '24-hour tour, 2 h overtime');

  await user.part('month-pill').tap();
  await user.press(/^Holdover/);
  await user.press('15 minutes more');
  await user.save({ Date: '2026-01-11' });
  await user.press('Back');
  await user.seesDay('2026-01-13', '24-hour tour');
  await user.seesDay('2026-01-11', 'Off, 2.25 h overtime');

  await user.day('2026-01-11').tap();
  await user.press(/^Holdover/);
  await user.press('Delete');
  await expect(user.dialog()).toContainText('2.25 h Holdover on Sun, Jan 11, 2026');
  await user.answer('Delete');
  await expect(user.text('No overtime on this day.')).toBeVisible();
});

test('the last used category is preselected, and over 24 h in a day gets a notice and is saved', async ({
  user,
}) => {
  await user.open('/day/2026-01-11');
  await user.press('Add overtime');
  await user.radio('Detail').tap();
  await user.save({ Hours: '20' });
  await user.press('Add overtime');
  await expect(user.radio('Detail')).toBeChecked();
  await user.press('4 h');
  await expect(user.text('That makes')).toBeHidden();
  await user.press('15 minutes more');
  await expect(user.text('That makes 24.25 h')).toBeVisible();
  await user.save();
  await expect(user.heading('Overtime · 24.25 h')).toBeVisible();
});

test('typed hours are echoed or refused with the cause, and a double tap saves once', async ({ user }) => {
  await user.open('/edit/overtime');
  for (const [hours, cause] of Object.entries({
    '1 2': 'There is a space between the numbers.',
    '1e1': 'Those letters are not hours or minutes.',
    '2.3': 'Try 2.25 or 2.5.',
  })) {
    await user.fill({ Hours: hours });
    await expect(user.text(cause)).toBeVisible();
    await expect(user.button('Save')).toBeDisabled();
  }
  await user.fill({ Hours: '2,5' });
  await expect(user.text('2 h 30 min')).toBeVisible();
  await user.button('Save').dblclick();
  await expect(user.button('Save')).toBeHidden();
  expect(await user.stored('overtime')).toMatchObject([{ hours: 2.5 }]);
});

test('the second half of a double tap on Save presses nothing on the next screen', async ({ user, page }) => {
  await user.open();
  await user.press('Add overtime');
  await user.press('2 h');
  const { x, y, width } = (await user.button('Save').boundingBox())!;
  await page.clock.pauseAt('2026-01-14T12:10:00-05:00');
  await page.touchscreen.tap(x + width / 2, y + 20);
  await expect(user.heading('Calendar')).toBeVisible();
  await page.touchscreen.tap(x + width / 2, y + 20);
  await page.clock.resume();
  await user.seesDay('2026-01-13', '24-hour tour, 2 h overtime');
  await expect(page).toHaveURL('/');
  await user.tab('Swaps').tap();
  await expect(user.heading('Swaps')).toBeVisible();
});

test('overtime from before the cycle start stays reachable', async ({ user }) => {
  await user.open();
  await user.press('Add overtime');
  await user.save({ Date: '2025-12-29', Hours: '2' });
  await user.tab('Summary').tap();
  await user.press('Previous month');
  await expect(user.part('summary-overtime')).toContainText('2 h');
  await user.part('summary-overtime').tap();
  await user.press(/^Holdover/);
  await user.save({ Hours: '3' });
  await expect(user.part('overtime-totals')).toContainText('3 h');
});

const WAYS_BACK = {
  'the Back arrow': (user: User) => user.press('Back'),
  'the browser’s Back button': (user: User) => user.page.evaluate(() => history.back()),
};

for (const [way, goBack] of Object.entries(WAYS_BACK)) {
  test(`leaving a form with input by ${way} asks first`, async ({ user, page }) => {
    await user.open();
    await user.day('2026-01-13').tap();
    await expect(user.part('day-detail')).toBeVisible();
    await user.press('Add overtime');
    await user.fill({ Hours: '3' });
    await expect(user.button('Save')).toBeEnabled();
    await goBack(user);
    await user.answer('Keep editing');
    await expect(user.field('Hours')).toHaveValue('3');
    await goBack(user);
    await user.answer('Discard');
    await expect(user.text('No overtime on this day.')).toBeVisible();
    await expect(page).toHaveURL('/day/2026-01-13');
  });
}
