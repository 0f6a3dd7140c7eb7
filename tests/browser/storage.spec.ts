import { overtime } from '../fixtures/builders';
import { expect, test, TOURS } from './fixtures';
import { User } from './user';

const SAVE_FAILED = 'Could not save – try again';

test('a failed save keeps the form, and the retry makes one entry and one category', async ({
  user,
  page,
}) => {
  await user.open();
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      if (key !== 'overtime') return setItem.call(this, key, value);
      Storage.prototype.setItem = setItem;
      throw new Error('The disk is busy');
    };
  });
  await user.press('Add overtime');
  await user.radio('+ New').tap();
  await user.fill({ Hours: '3', 'New category': 'Standby', Note: 'Storm' });
  await user.press('Save');
  await expect(user.text(SAVE_FAILED)).toBeVisible();
  await expect(user.field('Note')).toHaveValue('Storm');
  await user.save();
  expect(await user.text(SAVE_FAILED).count()).toBe(0);
  expect(await user.stored('overtime')).toMatchObject([{ hours: 3, note: 'Storm' }]);
  expect(await user.stored('categories')).toHaveLength(6);
});

test('a full quota fails the save until there is room', async ({ user, page }) => {
  await user.open();
  await page.evaluate(() => {
    let filler = '';
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', filler + 'x'.repeat(size));
        filler += 'x'.repeat(size);
      } catch {
        // A smaller piece may still fit.
      }
    }
  });
  await user.press('Add overtime');
  await user.fill({ Hours: '3' });
  await user.press('Save');
  await expect(user.text(SAVE_FAILED)).toBeVisible();
  await page.evaluate(() => localStorage.removeItem('filler'));
  await user.save();
  await user.seesDay('2026-01-13', '24-hour tour, 3 h overtime');
});

test('two tabs see and keep each other’s entries', async ({ user, context }) => {
  const other = new User(await context.newPage());
  for (const tab of [user, other]) {
    await tab.open();
    await tab.press('Add overtime');
  }
  await user.save({ Hours: '1' });
  await other.save({ Hours: '2' });
  for (const tab of [user, other]) await tab.seesDay('2026-01-13', '24-hour tour, 3 h overtime');
});

test('two tabs that save in the same instant keep both entries', async ({ user, context }) => {
  const ROUNDS = 5;
  test.slow();
  const tabs = [user, new User(await context.newPage())];
  for (const tab of tabs) await tab.open();
  for (let round = 0; round < ROUNDS; round++) {
    for (const tab of tabs) {
      await tab.press('Add overtime');
      await tab.fill({ Hours: '1' });
      await tab.button('Save').evaluate((save: HTMLElement) => {
        const signal = new BroadcastChannel('save');
        signal.onmessage = () => {
          signal.close();
          save.click();
        };
      });
    }
    await user.page.evaluate(() => new BroadcastChannel('save').postMessage(''));
    for (const tab of tabs) await expect(tab.button('Save')).toBeHidden();
  }
  await expect.poll(() => user.stored('overtime')).toHaveLength(2 * ROUNDS);
});

test.describe('with overtime past the size limit', () => {
  const note = 'x'.repeat(500);
  const entries = Array.from({ length: 3200 }, (_, id) => overtime(`${id}`, { date: '2020-01-01', note }));
  test.use({ records: { ...TOURS, overtime: entries } });

  test('another entry is refused, and deleting still works', async ({ user }) => {
    await user.open('/edit/overtime');
    await user.fill({ Hours: '1' });
    await user.press('Save');
    await expect(user.text('There is no room for more records')).toBeVisible();
    await user.open('/edit/overtime?id=0');
    await user.press('Delete');
    await user.answer('Delete');
    await expect(user.heading('Calendar')).toBeVisible();
    expect(await user.stored('overtime')).toHaveLength(3199);
  });
});

test('a corrupt document is set aside, and the user is told once', async ({ user, page }) => {
  const damaged = '{"version":1,"data":[{"id":"a","da';
  await user.open();
  await page.evaluate((text) => localStorage.setItem('overtime', text), damaged);
  await page.reload();
  await expect(user.text('damaged and has been set aside: overtime')).toBeVisible();
  await user.press('OK');
  await expect(user.text('damaged')).toBeHidden();
  await page.reload();
  await user.seesShifts('T..T');
  await expect(user.text('damaged')).toBeHidden();
  expect(await page.evaluate(() => Object.values(localStorage))).toContain(damaged);
});

test('a repair does not write over what another tab is saving', async ({ user, page, context }) => {
  await user.open();
  const saved = JSON.stringify({ version: 1, data: [overtime('a')] });
  const saving = page.evaluate(
    (text) =>
      navigator.locks.request('police-shift-calendar', async () => {
        localStorage.setItem('overtime', '{');
        while (!(await navigator.locks.query()).pending?.length);
        localStorage.setItem('overtime', text);
        await new Promise((release) => setTimeout(release, 500));
      }),
    saved,
  );
  const other = new User(await context.newPage());
  await other.open();
  await other.seesDay('2026-01-15', 'Off, 2 h overtime');
  await saving;
});

test('a document from a newer version is never written over', async ({ user, page }) => {
  await user.open();
  await page.evaluate(() => localStorage.setItem('overtime', '{"version":2,"data":"later"}'));
  await page.reload();
  await expect(user.text('Update the app to see them.')).toBeVisible();
  await user.press('Add overtime');
  await user.fill({ Hours: '1' });
  await user.press('Save');
  await expect(user.text('Update the app to change them.')).toBeVisible();
  expect(await user.stored('overtime')).toBe('later');
});

test('after a failed read nothing is saved until a retry finds the records', async ({ user, page }) => {
  await user.open();
  await user.press('Add overtime');
  await user.save({ Hours: '1' });
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key === 'overtime' && !('isMended' in window)) throw new Error('The disk is busy');
      return getItem.call(this, key);
    };
  });
  await page.reload();
  await user.press('Add overtime');
  await user.fill({ Hours: '2' });
  await user.press('Save');
  await expect(user.text(SAVE_FAILED)).toBeVisible();
  await page.evaluate(() => Object.assign(window, { isMended: true }));
  await user.text(SAVE_FAILED).click();
  await user.press('Retry');
  await expect(user.text('Some records could not be read.')).toBeHidden();
  await user.save();
  await user.seesDay('2026-01-13', '24-hour tour, 3 h overtime');
});
