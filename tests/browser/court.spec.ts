import { court } from '../fixtures/builders';
import { expect, NIGHTS, test, TOURS } from './fixtures';

const DUTY = 'On duty this day';
const REST = 'Morning after night/24h tour';

test.use({ records: NIGHTS });

test('the form names the conflicts as it is filled in', async ({ user }) => {
  const conflicts = user.text(new RegExp(`${DUTY}|${REST}`));
  await user.open('/edit/court');
  await user.fill({ Date: '2026-01-06', Time: '09:00' });
  await expect(conflicts).toHaveText([DUTY, REST]);
  await user.fill({ Time: '14:00' });
  await expect(conflicts).toHaveText([DUTY]);
  await user.radio('Cancelled').tap();
  await expect(conflicts).toHaveCount(0);
});

test('a conflict follows the morning cutoff, and the day edit offered after a swap', async ({ user }) => {
  await user.open('/court');
  await user.press('Add court date');
  await user.save({ Date: '2026-01-16', Time: '12:00', 'Case reference': 'CR-1' });
  await user.tab('Calendar').tap();
  await user.seesDay('2026-01-16', 'Off, court date');

  await user.tab('Settings').tap();
  await user.press(/^Morning-after window/);
  await user.save({ 'Ends at': '13:00' });
  await user.tab('Calendar').tap();
  await user.seesDay('2026-01-16', 'Off, court conflict');

  await user.day('2026-01-15').tap();
  await user.press('Add swap');
  await user.fill({ Colleague: 'Smith', Hours: '12' });
  await user.press('Save');
  await user.answer('Edit day');
  await user.radio('Off').tap();
  await user.save();
  await user.press('Back');
  await user.seesDay('2026-01-15', 'Off, edited, swap');
  await user.seesDay('2026-01-16', 'Off, court date');
});

test('the browser’s Back from "Swap saved" leaves only the form', async ({ user, page }) => {
  await user.open();
  await user.day('2026-01-15').tap();
  await user.press('Add swap');
  await user.fill({ Colleague: 'Smith', Hours: '10:40' });
  await user.press('Save');
  await expect(user.dialog()).toBeVisible();
  await page.goBack();
  await expect(user.dialog()).toBeHidden();
  await user.press(/^Smith/);
  await expect(user.field('Hours')).toHaveValue('10 h 40 min');
});

test('a colleague is suggested from earlier swaps', async ({ user }) => {
  await user.open('/swaps');
  await expect(user.text('No swaps yet.')).toBeVisible();
  await user.addSwap('They covered me', 'Smith', '12');
  await user.press('Add swap');
  await user.fill({ Colleague: 'sm' });
  await user.press('Smith');
  await expect(user.field('Colleague')).toHaveValue('Smith');
});

test.describe('with 300 court dates', () => {
  const dates = Array.from({ length: 300 }, (_, id) => court(`${id}`, { caseRef: `CR-${id}` }));
  test.use({ records: { ...TOURS, court: dates } });

  test('the list keeps its place, and draws few rows, while an entry is edited', async ({ user, page }) => {
    await user.open('/court');
    await user.button(/^CR-0/).hover();
    await page.mouse.wheel(0, 3000);
    await expect(user.button(/^CR-47/)).toBeAttached();
    await page.mouse.click(200, 400);
    await user.save({ Note: 'Bring the file' });
    await expect(user.text('Bring the file')).toBeInViewport();
    expect(await page.getByText(/^CR-/).count()).toBeLessThan(50);
  });

  test('Tab and Shift+Tab visit every row in order, though rows are recycled', async ({ user, page }) => {
    const row = (id: number) =>
      page.getByRole('button').filter({ has: page.getByText(`CR-${id}`, { exact: true }) });
    await user.open('/court');
    await user.button('Add court date').focus();
    const down = [...Array(40).keys()];
    for (const [key, ids] of [
      ['Tab', down],
      ['Shift+Tab', down.toReversed().slice(1)],
    ] as const)
      for (const id of ids) {
        await expect(row(id)).toBeAttached();
        await page.keyboard.press(key);
        await expect(row(id)).toBeFocused();
      }
  });
});
