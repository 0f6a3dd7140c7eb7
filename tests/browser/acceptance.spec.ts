import { expect, test } from './fixtures';
import type { User } from './user';

async function takeVacation(user: User): Promise<void> {
  await user.setUp('48-96', '2026-01-01');
  await user.day('2026-01-07').tap();
  await expect(user.button('Edit day')).toBeVisible();
  await expect(user.button('Revert to pattern')).toBeHidden();
  await user.press('Edit day');
  await user.radio('Vacation').tap();
  await user.save();
}

async function openTourForm(user: User, action: string): Promise<void> {
  await user.setUp('24-48', '2026-01-01');
  await user.day('2026-01-16').tap();
  await user.press(action);
}

/** Each flow starts in the wizard and ends on a tab. */
const FLOWS: Record<string, (user: User) => Promise<void>> = {
  '1: first launch': async (user) => {
    await expect(user.text(/sign.?in|log.?in|account/i)).toHaveCount(0);
    await user.setUp('24-48', '2026-01-01');
    await user.seesShifts('T..T..');
    await expect(user.day('2026-01-01')).toContainText('24h');
  },

  '2: generation range': async (user) => {
    await user.setUp('24-48', '2026-01-01');
    await expect(user.button('Previous month')).toBeDisabled();
    for (let month = 0; month < 23; month++) await user.press('Next month');
    await user.seesMonth('December 2027');
    await user.seesShifts('T..'.repeat(10) + 'T');
    await expect(user.button('Next month')).toBeDisabled();
    await user.button('Next month').tap({ force: true });
    await user.seesMonth('December 2027');
    await user.press('Today');
    await user.seesMonth('January 2026');
  },

  '3: Pitman crews': async (user) => {
    await user.setUp('pitman', '2026-01-01', 'C');
    await user.seesShifts('NN..NNN..NN...');
    await user.day('2026-01-01').tap();
    await expect(user.part('day-detail')).toContainText('19:00 to 07:00');
    await user.press('Back');
  },

  '4: override': async (user) => {
    await takeVacation(user);
    await user.press('Back');
    await user.seesDay('2026-01-07', 'Vacation, edited');
    await user.seesDay('2026-01-06', 'Off');
    await user.seesDay('2026-01-08', '24-hour tour');
  },

  '5: revert': async (user) => {
    await takeVacation(user);
    await user.press('Revert to pattern');
    await expect(user.button('Revert to pattern')).toBeHidden();
    await user.press('Back');
    await user.seesDay('2026-01-07', '24-hour tour');
  },

  '6: overtime': async (user) => {
    await openTourForm(user, 'Add overtime');
    await user.radio('Holdover').tap();
    await user.save({ Hours: '2.5' });
    await user.press('Back');
    await user.seesDay('2026-01-16', '24-hour tour, 2.5 h overtime');
    await expect(user.day('2026-01-16')).toContainText('2.5');
    await user.tab('Summary').tap();
    await expect(user.part('summary-overtime')).toContainText(/2\.5 h\s*1 entry\s*Holdover/);
  },

  '7: invalid overtime': async (user) => {
    await openTourForm(user, 'Add overtime');
    for (const [hours, error] of [
      ['0', 'Hours must be more than 0.'],
      ['25', 'Hours must be 24 or less.'],
    ] as const) {
      await user.fill({ Hours: hours });
      await expect(user.text(error)).toBeVisible();
      await expect(user.button('Save')).toBeDisabled();
    }
    await user.press('Back');
    await user.answer('Discard');
    await expect(user.text('No overtime on this day.')).toBeVisible();
    await user.press('Back');
  },

  '8: duty conflict': async (user) => {
    await openTourForm(user, 'Add court date');
    await user.save({ Time: '10:00', 'Case reference': 'CR-26-114' });
    await expect(user.button(/CR-26-114/)).toContainText('On duty this day');
    await user.press('Back');
    await user.seesDay('2026-01-16', '24-hour tour, court conflict');
  },

  '9: rest conflict': async (user) => {
    await user.setUp('pitman', '2026-01-05', 'C');
    await user.tab('Court').tap();
    await user.press('Add court date');
    await user.save({ Date: '2026-01-07', Time: '09:00', 'Case reference': 'CR-26-115' });
    await expect(user.button(/CR-26-115/)).toContainText('Morning after night/24h tour');
    await expect(user.button(/CR-26-115/)).not.toContainText('On duty');
    await user.press(/CR-26-115/);
    await user.save({ Time: '14:00' });
    await expect(user.button(/CR-26-115/)).toContainText('14:00');
    await expect(user.button(/CR-26-115/)).not.toContainText('Morning after');
  },

  '10: swap balance': async (user) => {
    await user.setUp('24-48', '2026-01-01');
    await user.tab('Swaps').tap();
    await user.addSwap('They covered me', 'Smith', '24');
    await user.addSwap('I covered them', 'smith ', '12');
    // Once overall, and once for the one colleague.
    await expect(user.text('You owe 12 h')).toHaveCount(2);
  },
};

test.use({ records: {} });
test.beforeEach(({ user }) => user.open());

for (const [name, flow] of Object.entries(FLOWS)) test(`check ${name}`, ({ user }) => flow(user));

test('check 11: offline', async ({ user, page, context }) => {
  test.setTimeout(180_000);
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  for (const [name, flow] of Object.entries(FLOWS)) {
    await test.step(name, async () => {
      await flow(user);
      await user.deleteAll();
    });
  }
});

test('check 12: delete all', async ({ user, page }) => {
  await openTourForm(user, 'Add overtime');
  await user.save({ Hours: '2' });
  await user.press('Back');
  await user.deleteAll();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
  await page.reload();
  await user.setUp('24-48', '2026-01-01');
  await user.seesDay('2026-01-16', '24-hour tour');
});
