import { expect, test, TOURS } from './fixtures';
import type { User } from './user';

const entry = (date: string, hours: number, categoryId: string, note?: string) => ({
  id: date,
  date,
  hours,
  categoryId,
  note,
  createdAt: `${date}T12:00:00.000Z`,
});

test('quick add takes three taps, and the entry can be edited, moved and deleted', async ({ user }) => {
  await user.open();
  await user.press('Add overtime');
  await user.press('2 h');
  await user.save();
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
  await user.answer('Delete');
  await expect(user.text('No overtime on this day.')).toBeVisible();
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

test.describe('with entries', () => {
  const overtime = [
    entry('2026-01-02', 1.5, 'holdover', 'Late arrest'),
    entry('2026-01-09', 4, 'detail', 'Parade'),
    entry('2026-01-12', 2, 'holdover'),
    entry('2026-02-03', 8, 'callback', 'Snow storm'),
  ];
  test.use({ records: { ...TOURS, overtime } });

  test('period, category and search narrow the log and its totals', async ({ user }) => {
    const totals = user.part('overtime-totals');
    await user.open('/overtime');
    await expect(totals).toHaveText(/^7\.5 h3 entries/);
    await user.radio('Year').tap();
    await expect(totals).toHaveText(/^15\.5 h4 entries/);
    await user.radio('Holdover').tap();
    await expect(totals).toHaveText(/^3\.5 h2 entries/);
    await user.field('Search notes').pressSequentially('ARREST');
    await expect(totals).toHaveText(/^1\.5 h1 entry/);
    await expect(user.button(/^Holdover/)).toHaveCount(1);

    await user.fill({ 'Search notes': '' });
    await user.radio('All').tap();
    await user.radio('Dates').tap();
    await user.fill({ From: '2026-01-09', To: '2026-02-03' });
    await expect(totals).toHaveText(/^14 h3 entries/);
    await user.fill({ To: '2026-01-01' });
    await expect(user.text('The last day is before the first.')).toBeVisible();
  });

  test('the log follows entries that are moved out of it or deleted', async ({ user }) => {
    await user.open('/overtime');
    await user.press(/^Detail/);
    await user.save({ Date: '2026-03-01' });
    for (const totals of [/^3\.5 h2 entries/, /^1\.5 h1 entry/]) {
      await expect(user.part('overtime-totals')).toHaveText(totals);
      await user
        .button(/^Holdover/)
        .first()
        .tap();
      await user.press('Delete');
      await user.answer('Delete');
    }
    await expect(user.text('No overtime in this period.')).toBeVisible();
  });

  test('categories are added, renamed, archived and restored', async ({ user }) => {
    await user.open('/settings');
    await user.press('Overtime categories');
    await user.press('Add category');
    await user.fill({ Name: ' holdover' });
    await expect(user.text('You already have a category called Holdover.')).toBeVisible();
    await user.save({ Name: 'Standby' });
    await expect(user.button(/^Standby/)).toContainText('0 entries');

    await user.press(/^Detail/);
    await user.save({ Name: 'Events' });
    await user.press(/^Events/);
    await user.press('Delete');
    await user.answer('Delete');
    await expect(user.heading('Archived')).toBeVisible();
    await user.open('/day/2026-01-09');
    await expect(user.button(/^Events/)).toContainText('Parade');

    await user.open('/categories');
    await user.press('Restore Events');
    await expect(user.button(/^Events/)).toContainText('1 entry');
  });
});
