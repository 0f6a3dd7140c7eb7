import { expect, it } from 'vitest';

import { onDate } from '@/domain/collections';
import { sumHours } from '@/domain/hours';
import { overtimeByMonth, totalsByCategory } from '@/domain/overtime';
import type { Records } from '@/domain/records';
import { monthSummary } from '@/domain/summary';

import { after, court, overtime, rotation, strip, swap } from '../../tests/fixtures/builders';
import { openStore, stored, testDisk } from '../../tests/fixtures/open-store';
import { seededDice } from '../../tests/support/seeded-dice';

it('makes one record of a double tap on Save', async () => {
  const app = await openStore(testDisk());
  await Promise.all(
    [1, 2].flatMap(() => [
      app.saveOvertime(overtime('a'), 'Parade'),
      app.saveCourtDate(court('a')),
      app.saveSwap(swap('a')),
    ]),
  );
  expect(app.shown()).toMatchObject({
    overtime: { length: 1 },
    court: { length: 1 },
    swaps: { length: 1 },
    categories: { length: 6 },
  });
});

it('saves a new category before its entry, and reuses it on a retry', async () => {
  const disk = testDisk();
  const app = await openStore(disk);
  disk.fail('save', 'categories');
  expect(await app.saveOvertime(overtime('a'), 'Parade')).toBe('storage');
  expect(disk.values.size).toBe(0);
  disk.fail('save', 'overtime');
  expect(await app.saveOvertime(overtime('a'), 'Parade')).toBe('storage');
  const { id } = disk.data('categories')[5];
  disk.mend();
  await app.saveOvertime(overtime('a'), ' parade ');
  expect(app.shown()).toMatchObject({ categories: { length: 6 }, overtime: [{ categoryId: id }] });
});

it('archives a category that a queued entry uses, and restores it by name', async () => {
  const app = await openStore(testDisk());
  await Promise.all([
    app.saveOvertime(overtime('a')),
    app.deleteCategory('holdover'),
    app.deleteCategory('court'),
  ]);
  expect(app.shown().categories.map(({ id, archived }) => [id, archived])).toEqual([
    ['holdover', true],
    ['callback', false],
    ['detail', false],
    ['training', false],
  ]);
  expect(await app.renameCategory('detail', 'HOLDOVER')).toBe('nameTaken');
  await app.addCategory('holdover ');
  expect(app.shown().categories[0]).toEqual({ id: 'holdover', name: 'Holdover', archived: false });
});

it('keeps unknown fields and the creation time through an edit, and drops a cleared note', async () => {
  const disk = testDisk({
    overtime: JSON.stringify({
      version: 1,
      origin: 'later',
      data: [{ ...overtime('a', { note: 'Old' }), unit: 7 }],
    }),
  });
  await (
    await openStore(disk)
  ).saveOvertime({ id: 'a', date: '2025-12-29', hours: 3, categoryId: 'holdover', note: undefined });
  expect(JSON.parse(disk.values.get('overtime')!)).toEqual({
    version: 1,
    origin: 'later',
    data: [{ ...overtime('a', { date: '2025-12-29', hours: 3 }), unit: 7 }],
  });
});

it('keeps an edited day through changes of rotation until it is reverted', async () => {
  const disk = testDisk({ rotation: stored([rotation()]) });
  const app = await openStore(disk);
  const days = async () => strip((await openStore(disk)).shown(), '2026-01-01', 8);
  await app.editDay({ date: '2026-01-04', shift: 'vacation' });
  await app.changeRotation(rotation('4on4off', '2026-01-03'), '2026-01-03');
  expect(await days()).toBe('T.DVDD..');
  await app.replaceRotation(rotation('4on4off', '2026-01-03', 'C'), '2026-01-05');
  expect(await days()).toBe('T.NVNN..');
  await app.undoRotationChange(app.shown().rotation[1]!.id);
  await app.revertDay('2026-01-04');
  expect(await days()).toBe('T..T..T.');
});

it.each([1, 2, 3, 4, 5])(
  'has a reference model’s overtime totals while saves fail (seed %i)',
  async (seed) => {
    const roll = seededDice(seed);
    const disk = testDisk();
    const app = await openStore(disk);
    let failing = '';
    disk.before = (call, key) => {
      if (call === 'save' && key === failing) throw new Error('Storage failed');
    };
    const entries = new Map<string, { date: string; hours: number; name: string }>();
    const isArchived = new Map(
      ['Holdover', 'Callback', 'Court', 'Detail', 'Training'].map((name) => [name, false]),
    );
    const idOf = (name: string) => app.shown().categories.find((category) => category.name === name)!.id;
    const dates = [0, 1, 2, 31, 32, 33].map((days) => after('2025-12-30', days));

    function expectModel(records: Records): void {
      const totals = (keyOf: (entry: { date: string; name: string }) => string) => {
        const sums: Record<string, number> = {};
        for (const entry of entries.values()) sums[keyOf(entry)] = (sums[keyOf(entry)] ?? 0) + entry.hours;
        return sums;
      };
      const [days, months] = [totals(({ date }) => date), totals(({ date }) => date.slice(0, 7))];
      for (const date of dates) expect(sumHours(onDate(records.overtime, date))).toBe(days[date] ?? 0);
      for (const month of ['2025-12', '2026-01', '2026-02'])
        expect(monthSummary(records, month).overtime.hours).toBe(months[month] ?? 0);
      expect(
        Object.fromEntries(overtimeByMonth(records.overtime).map(({ month, hours }) => [month, hours])),
      ).toEqual(months);
      expect(
        Object.fromEntries(
          totalsByCategory(records.overtime, records.categories).map(({ name, hours }) => [name, hours]),
        ),
      ).toEqual(totals(({ name }) => name));
      expect(new Map(records.categories.map(({ name, archived }) => [name, archived]))).toEqual(isArchived);
    }

    for (let step = 0; step < 200; step++) {
      failing = ['overtime', 'categories'][roll(8)] ?? '';
      const id = `entry ${roll(20)}`;
      const fields = { date: dates[roll(6)]!, hours: (1 + roll(96)) / 4 };
      const known = [...isArchived.keys()][roll(isArchived.size || 1)];
      const fresh = `Category ${step}`;
      const choice = roll(8);
      if (!known || choice === 0) {
        const name = known && roll(2) ? known : fresh;
        const result = await app.saveOvertime(overtime(id, fields), name);
        if (failing !== 'categories') isArchived.set(name, false);
        if (result === 'saved') entries.set(id, { ...fields, name });
      } else if (choice === 1) {
        if ((await app.deleteRecord('overtime', id)) === 'saved') entries.delete(id);
      } else if (choice === 2) {
        if ((await app.deleteCategory(idOf(known))) === 'saved') {
          if ([...entries.values()].some(({ name }) => name === known)) isArchived.set(known, true);
          else isArchived.delete(known);
        }
      } else if (choice === 3) {
        if ((await app.renameCategory(idOf(known), fresh)) === 'saved') {
          isArchived.set(fresh, isArchived.get(known)!).delete(known);
          for (const entry of entries.values()) if (entry.name === known) entry.name = fresh;
        }
      } else {
        const result = await app.saveOvertime(overtime(id, { ...fields, categoryId: idOf(known) }));
        expect(result).toBe(failing === 'overtime' ? 'storage' : 'saved');
        if (result === 'saved') entries.set(id, { ...fields, name: known });
      }
      expectModel(app.shown());
      if (step % 10 === 9) expectModel((await openStore(disk)).shown());
    }
  },
);
