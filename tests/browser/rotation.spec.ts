import { expect, test } from './fixtures';
import type { User } from './user';

async function mark(user: User, daysOfJanuary: number[]): Promise<void> {
  for (const day of daysOfJanuary) await user.checkbox(new RegExp(`January ${day},`)).tap();
}

test.describe('first launch', () => {
  test.use({ records: {} });
  test.beforeEach(({ user }) => user.open());

  test('Back keeps the input, and nothing is saved before the last step', async ({ user }) => {
    await user.part('template-pitman').tap();
    await user.fill({ 'Cycle start': '2026-01-05', 'Day shift starts': '06:00' });
    await user.press('Continue');
    await user.press('Back');
    await expect(user.field('Cycle start')).toHaveValue('2026-01-05');
    await expect(user.field('Night shift starts')).toHaveValue('18:00');
    expect(await user.stored('rotation')).toBeUndefined();
  });

  test('marked days find the cycle, on the rotation that fits them', async ({ user }) => {
    await user.part('template-24-48').tap();
    await user.press("I don't know this date");
    await user.radio('Crew B').tap();
    await mark(user, [15, 17, 19, 24, 26]);
    await user.press('Continue');
    await expect(user.text('Those days do not fit 24/48. They do fit Kelly.')).toBeVisible();
    await user.press('Switch to Kelly');
    await user.radio('Crew B').tap();
    await user.press('Continue');
    await user.press(/^Crew B, Matches your days/);
    await user.seesShifts('T....T.T.T....T.T.T....T.T.T...');
  });

  test('a 12-hour rotation asks for days or nights', async ({ user }) => {
    await user.part('template-4on4off').tap();
    await user.press("I don't know this date");
    await mark(user, [16, 17, 18, 19, 24, 25, 26, 27]);
    await user.press('Continue');
    await expect(user.text('Choose days or nights.')).toBeVisible();
    await user.radio('Nights').tap();
    await user.radio('Crew D').tap();
    await user.press('Continue');
    await user.press(/^Crew D, Matches your days/);
    await user.seesShifts('NNN....NNNN....NNNN....NNNN....');
  });

  const OWN_CYCLES = [
    {
      name: '24/72',
      length: 4,
      taps: [3],
      times: {},
      shifts: 'T...T...T',
      days: { '01': '07:00 to 07:00 Friday · 24 h' },
      hours: 192,
    },
    {
      name: '2 days, 2 nights and 4 off',
      length: 8,
      taps: [1, 1, 2, 2],
      times: {
        'Day shift starts': '09:00',
        'Day shift length': '9',
        'Night shift starts': '18:00',
        'Night shift length': '15',
      },
      shifts: 'DDNN....DDNN....',
      days: { '01': '09:00 to 18:00 · 9 h', '03': '18:00 to 09:00 Sunday · 15 h' },
      hours: 192,
    },
    {
      name: 'four 10-hour days and three off',
      length: 7,
      taps: [1, 1, 1, 1],
      times: { 'Day shift length': '10' },
      shifts: 'DDDD...DDDD...',
      days: { '01': '07:00 to 17:00 · 10 h' },
      hours: 190,
    },
    {
      name: '24/48 with every seventh tour off',
      length: 21,
      base: '24/48',
      taps: [...Array<number>(18).fill(0), 1],
      times: {},
      shifts: 'T..T..T..T..T..T.....T..T..T..T',
      days: { '22': '07:00 to 07:00 Friday · 24 h' },
      hours: 240,
    },
  ];

  for (const { name, length, base, taps, times, shifts, days, hours } of OWN_CYCLES) {
    test(`own cycle: ${name}`, async ({ user }) => {
      await user.press("My rotation isn't listed");
      await user.fill({ 'Days in the cycle': String(length) });
      if (base) await user.radio(base).tap();
      for (const [index, count] of taps.entries())
        for (let tap = 0; tap < count; tap++) await user.press(new RegExp(`^Day ${index + 1},`));
      await user.press('Continue');
      await user.fill({ 'Cycle start': '2026-01-01', ...(times as Record<string, string>) });
      await user.press('Continue');
      await user.press(/^My cycle/);
      await user.seesShifts(shifts);
      for (const [day, span] of Object.entries(days)) {
        await user.day(`2026-01-${day}`).tap();
        await expect(user.part('day-detail')).toContainText(span);
        await user.press('Back');
      }
      await user.tab('Summary').tap();
      await expect(user.text(`${hours} h`)).toBeVisible();
    });
  }

  test('starting from a rotation asks before it replaces tapped days', async ({ user }) => {
    await user.press("My rotation isn't listed");
    await user.press('Day 2, Off');
    await expect(user.radio('Blank')).not.toBeChecked();
    await user.radio('Kelly').tap();
    await user.answer('Cancel');
    await expect(user.button('Day 2, Day shift')).toBeVisible();
    await user.radio('Kelly').tap();
    await user.answer('Start over');
    await expect(user.button('Day 9, Off')).toBeVisible();
  });

  test('a later cycle start opens at its month, and a change on the same day replaces it', async ({
    user,
  }) => {
    await user.setUp('kelly', '2026-03-10');
    await user.seesMonth('March 2026');
    await expect(user.text('begins Tue, Mar 10')).toBeVisible();
    await user.seesDay('2026-03-09', 'No rotation yet');
    await user.open('/change-rotation');
    await user.part('template-pitman').tap();
    await expect(user.radio(/^Replace it/)).toBeChecked();
  });

  test('a cleared night start blocks the way on', async ({ user }) => {
    await user.part('template-pitman').tap();
    await user.fill({ 'Night shift starts': '' });
    await user.press('Continue');
    await expect(user.text('Correct the marked fields first.')).toBeVisible();
  });

  test('an own cycle needs a duty day', async ({ user }) => {
    await user.press("My rotation isn't listed");
    await user.press('Continue');
    await expect(user.text('This cycle has no duty day.')).toBeVisible();
  });
});

test.describe('changing the rotation', () => {
  test.use({ now: '2026-06-10T12:00:00-04:00' });
  test.beforeEach(async ({ user }) => {
    await user.open('/settings');
    await user.press('Change rotation');
    await user.part('template-pitman').tap();
  });

  test('keeps the past, and can be undone', async ({ user }) => {
    await expect(user.text('Edited days may now differ from the new pattern.')).toBeVisible();
    await user.fill({ 'Starting on': '2026-06-01', 'Cycle start': '2026-06-01' });
    await user.press('Continue');
    await user.part('crew-A').tap();
    await expect(user.text('From Jan 1, 2026 to May 31, 2026')).toBeVisible();
    await user.tab('Calendar').tap();
    await user.seesShifts('DD..DDD..DD...');

    await user.tab('Summary').tap();
    await user.press('June 2026');
    await user.radio('Jan').tap();
    await expect(user.text('264 h')).toBeVisible();
    await user.press('Next month');
    await expect(user.text('216 h')).toBeVisible();

    await user.tab('Settings').tap();
    await user.press('Undo the latest change');
    await user.answer('Undo');
    await expect(user.button('Undo the latest change')).toBeHidden();
    await user.tab('Calendar').tap();
    await user.seesShifts('..T..T..T');
  });

  test('takes the place of a later change, after asking', async ({ user }) => {
    await user.fill({ 'Starting on': '2026-09-01' });
    await user.press('Continue');
    await user.part('crew-A').tap();
    await user.press('Change rotation');
    await user.part('template-kelly').tap();
    await user.press('Continue');
    await user.part('crew-A').tap();
    await expect(user.dialog()).toContainText('(from Sep 1, 2026)');
    await user.answer('Replace');
    await expect(user.heading('Settings')).toBeVisible();
    expect(await user.stored('rotation')).toMatchObject([
      { templateId: '24-48' },
      { templateId: 'kelly', effectiveFrom: '2026-06-10' },
    ]);
  });

  test('replaces a wrong setup', async ({ user }) => {
    await user.radio('Replace it: my setup was wrong').tap();
    await user.press('Continue');
    await user.part('crew-C').tap();
    await expect(user.heading('Settings')).toBeVisible();
    expect(await user.stored('rotation')).toMatchObject([{ templateId: 'pitman', startTime: '19:00' }]);
  });

  test('the browser’s Back moves one step, then asks before it discards input', async ({ user, page }) => {
    await user.fill({ 'Cycle start': '2026-06-01' });
    await page.evaluate(() => history.back());
    await expect(user.heading('Which rotation do you work?')).toBeVisible();
    await user.press('Cancel');
    await user.answer('Keep editing');
    await user.part('template-pitman').tap();
    await expect(user.field('Cycle start')).toHaveValue('2026-06-01');
  });

  test('changes nothing when cancelled', async ({ user }) => {
    await user.press('Back');
    await user.press('Cancel');
    await expect(user.heading('Settings')).toBeVisible();
    expect(await user.stored('rotation')).toMatchObject([{ templateId: '24-48' }]);
  });
});
