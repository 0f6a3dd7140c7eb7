import { expect, it } from 'vitest';

import { COLLECTION_KEYS, DEFAULT_RECORDS, type CollectionKey, type Records } from '@/domain/records';

import { after, court, overtime, rotation, swap } from '../../tests/fixtures/builders';
import { openStore, stored, testDisk, type OpenStore } from '../../tests/fixtures/open-store';
import { seededDice } from '../../tests/support/seeded-dice';
import type { SaveResult } from './records-store';

const ROUNDS = 400;
const SAVES_PER_ROUND = 6;

/** One value for each record, which is enough to tell every save from the others. */
type Marks = Record<string, unknown>;
type Operation = { key: CollectionKey; result: Promise<SaveResult>; apply(marks: Marks): unknown };

const MARKS: Record<CollectionKey, (records: Records) => [string, unknown][]> = {
  rotation: (records) => records.rotation.map((each) => [each.effectiveFrom!, each.cycleStart]),
  overrides: (records) => Object.values(records.overrides).map(({ date, label }) => [date, label]),
  overtime: (records) => records.overtime.map(({ id, note }) => [id, note]),
  categories: (records) => records.categories.map(({ name }) => [name, true]),
  court: (records) => records.court.map(({ id, note }) => [id, note]),
  swaps: (records) => records.swaps.map(({ id, note }) => [id, note]),
  settings: (records) => [['cutoff', records.settings.morningCutoff]],
};
const marksOf = (records: Records, key: CollectionKey): Marks => Object.fromEntries(MARKS[key](records));

function startOperation(app: OpenStore, roll: (below: number) => number, serial: number): Operation {
  const id = after('2026-01-01', roll(12));
  const note = `save ${serial}`;
  const put = (
    key: CollectionKey,
    result: Promise<SaveResult>,
    slot = id,
    mark: unknown = note,
  ): Operation => ({ key, result, apply: (marks) => (marks[slot] = mark) });
  const drop = (key: CollectionKey, result: Promise<SaveResult>): Operation => ({
    key,
    result,
    apply: (marks) => delete marks[id],
  });
  const list = (['overtime', 'court', 'swaps'] as const)[roll(3)]!;
  const from = after('2026-01-01', serial);
  const morningCutoff = `${10 + roll(10)}:${10 + roll(50)}`;
  return [
    () => put('overtime', app.saveOvertime(overtime(id, { note }))),
    () => put('court', app.saveCourtDate(court(id, { note }))),
    () => put('swaps', app.saveSwap(swap(id, { note }))),
    () => put('overrides', app.editDay({ date: id, shift: 'vacation', label: note })),
    () => put('categories', app.addCategory(note), note, true),
    () => put('rotation', app.changeRotation(rotation('kelly', '2020-01-01'), from), from, '2020-01-01'),
    () => put('settings', app.changeSettings({ morningCutoff }), 'cutoff', morningCutoff),
    () => drop(list, app.deleteRecord(list, id)),
    () => drop('overrides', app.revertDay(id)),
  ][roll(9)]!();
}

it.each([1, 2, 3, 4, 5])(
  'loses no save that it reported done, in 2,400 operations (seed %i)',
  async (seed) => {
    const roll = seededDice(seed);
    const disk = testDisk(
      Object.fromEntries(COLLECTION_KEYS.map((key) => [key, stored(DEFAULT_RECORDS[key])])),
    );
    const model = Object.fromEntries(COLLECTION_KEYS.map((key) => [key, marksOf(DEFAULT_RECORDS, key)]));
    const mustBeAside = new Set<string>();
    const outcomes: Partial<Record<SaveResult, number>> = {};
    let isKilled = false;
    let serial = 0;
    let app = await openStore(disk);

    async function misbehave(call: string): Promise<void> {
      // Calls take different times, so any that overlap finish out of order.
      for (let wait = roll(4) ** 3; wait > 0; wait--) await Promise.resolve();
      if (call === 'save' && roll(30) === 0) isKilled = true;
      if (isKilled || roll(call === 'save' ? 8 : 25) === 0) throw new Error('Storage failed');
    }

    for (let round = 0; round < ROUNDS; round++) {
      const victim = COLLECTION_KEYS[roll(7)]!;
      const text = disk.values.get(victim)!;
      const data = disk.data(victim);
      const fault = roll(12);
      const newer = stored(data, 2);
      if (fault < 2) {
        const damaged = fault === 0 ? text.slice(0, roll(text.length)) : stored(text);
        disk.values.set(victim, damaged);
        mustBeAside.add(damaged);
        model[victim] = marksOf(DEFAULT_RECORDS, victim);
      } else if (fault === 2 && Array.isArray(data)) {
        disk.values.set(victim, stored([...data, { round }]));
        mustBeAside.add(JSON.stringify([{ round }]));
      } else if (fault === 3) disk.values.set(victim, newer);

      disk.before = misbehave;
      if (roll(3) === 0) app = await openStore(disk);
      const operations = Array.from({ length: SAVES_PER_ROUND }, () => startOperation(app, roll, ++serial));
      for (const { key, result, apply } of operations) {
        const outcome = await result;
        outcomes[outcome] = (outcomes[outcome] ?? 0) + 1;
        if (outcome === 'saved') apply(model[key]!);
      }

      disk.mend();
      if (fault === 3) {
        expect(disk.values.get(victim)).toBe(newer);
        disk.values.set(victim, text);
      }
      if (isKilled) app = await openStore(disk);
      else await app.load();
      isKilled = false;
      // A fresh start also writes back any cleaned document that this round could not.
      for (const { shown } of [app, await openStore(disk)]) {
        expect(shown()).toMatchObject({ hasUnread: false, hasNewer: false });
        expect(Object.fromEntries(COLLECTION_KEYS.map((key) => [key, marksOf(shown(), key)]))).toEqual(model);
      }
    }

    const aside = [...disk.values].filter(([key]) => key.startsWith('aside:')).map(([, text]) => text);
    expect(new Set(aside)).toEqual(mustBeAside);
    expect(outcomes.saved).toBeGreaterThan(1200);
    expect(outcomes.storage).toBeGreaterThan(200);
    expect(outcomes.newerVersion).toBeGreaterThan(5);
  },
);
