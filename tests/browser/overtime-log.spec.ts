import { expect, test, TOURS } from './fixtures';

const entry = (date: string, hours: number, categoryId: string, note?: string) => ({
  id: date,
  date,
  hours,
  categoryId,
  note,
  createdAt: `${date}T12:00:00.000Z`,
});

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
  await user.press('Category: all');
  await user.radio('Holdover').tap();
  await expect(totals).toHaveText(/^3\.5 h2 entries/);
  await user.field('Search notes').pressSequentially('ARREST');
  await expect(totals).toHaveText(/^1\.5 h1 entry/);
  await expect(user.button(/^Holdover/)).toHaveCount(1);

  await user.press('Clear search');
  await user.press('Category: Holdover');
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
  await user.press(/^Events/);
  await expect(user.radio('Events')).toBeChecked();
  await user.open('/edit/overtime');
  await expect(user.radio('Events')).toBeHidden();

  await user.open('/categories');
  await user.press('Restore Events');
  await expect(user.button(/^Events/)).toContainText('1 entry');
});

test('a kept pay period is remembered, and the arrows step by its length', async ({ user }) => {
  const totals = user.part('overtime-totals');
  await user.open('/overtime');
  await user.radio('Dates').tap();
  await user.fill({ From: '2025-12-28', To: '2026-01-10' });
  await user.press('Keep as my pay period');
  await expect(user.field('From')).toBeHidden();

  await user.open('/overtime?month=2026-02');
  await user.radio('Dates').tap();
  await expect(user.button('Jan 25 – Feb 7, 2026')).toBeVisible();
  await expect(totals).toHaveText(/^8 h1 entry/);
  await user.press('Previous period');
  await expect(totals).toHaveText(/^2 h1 entry/);
  await user.press('Previous period');
  await expect(totals).toHaveText(/^5\.5 h2 entries/);
  await expect(user.button('Previous period')).toBeDisabled();

  await user.press('Dec 28, 2025 – Jan 10, 2026');
  await expect(user.button('Keep as my pay period')).toBeHidden();
  await user.fill({ From: '2026-01-09' });
  await expect(totals).toHaveText(/^4 h1 entry/);
  expect(await user.stored('settings')).toMatchObject({
    payPeriod: { first: '2025-12-28', last: '2026-01-10' },
  });
});
