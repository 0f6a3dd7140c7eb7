import { describe, expect, it, vi } from 'vitest';

import { DEFAULT_RECORDS } from '@/domain/records';

import { court, overtime, rotation, swap } from '../../tests/fixtures/builders';
import { openStore, stored, testDisk } from '../../tests/fixtures/open-store';

const ids = (records: { id: string }[]) => records.map(({ id }) => id).join('');
const THREE = stored([overtime('a'), overtime('b'), overtime('c')]);

describe('the write queue', () => {
  it('shows a change only once it is stored', async () => {
    const disk = testDisk();
    const app = await openStore(disk);
    let finish: (() => void) | undefined;
    disk.before = (call) => (call === 'save' ? new Promise((resolve) => (finish = resolve)) : undefined);
    const saving = app.saveSwap(swap('a'));
    await vi.waitUntil(() => finish);
    expect(app.shown().swaps).toEqual([]);
    finish!();
    expect(await saving).toBe('saved');
    expect(app.shown().swaps).toEqual([swap('a')]);
  });

  it('keeps its state when a save fails, and carries on', async () => {
    const disk = testDisk({ overtime: THREE });
    const app = await openStore(disk);
    disk.fail('save');
    expect(await app.deleteRecord('overtime', 'a')).toBe('storage');
    expect(ids(app.shown().overtime)).toBe('abc');
    disk.mend();
    await Promise.all([app.saveOvertime(overtime('d')), app.saveOvertime(overtime('e'))]);
    expect(ids(disk.data('overtime'))).toBe('abcde');
  });

  it('builds on what another tab wrote, and shows it on a refresh', async () => {
    const disk = testDisk();
    const [one, two] = [await openStore(disk), await openStore(disk)];
    await one.saveSwap(swap('a'));
    await two.saveSwap(swap('b'));
    await one.saveSwap(swap('c'));
    await two.load();
    expect(ids(two.shown().swaps)).toBe('abc');
    await one.deleteAll();
    await two.saveSwap(swap('d'));
    expect(ids(disk.data('swaps'))).toBe('d');
  });

  it('keeps rotations that the first-launch wizard finds after all', async () => {
    const disk = testDisk();
    const [one, two] = [await openStore(disk), await openStore(disk)];
    await one.setUp(rotation('kelly'));
    expect(await two.setUp(rotation('pitman'))).toBe('alreadySetUp');
    expect(two.shown().rotation).toMatchObject([{ templateId: 'kelly' }]);
  });
});

describe('damaged documents', () => {
  it.each(['', '{"version":1,"data":[{"id', 'null', '[]', '{"data":[]}', stored({})])(
    'sets %j aside once and starts empty',
    async (text) => {
      const disk = testDisk({ overtime: text });
      const app = await openStore(disk);
      expect(app.shown()).toMatchObject({ overtime: [], repaired: ['overtime'] });
      await app.dismissRepairNotice();
      await app.load();
      expect(app.shown().repaired).toEqual([]);
      expect((await openStore(disk)).shown().repaired).toEqual([]);
      expect(Object.fromEntries(disk.values)).toEqual({ overtime: stored([]), 'aside:overtime:1': text });
    },
  );

  it('sets a bad record aside alone, beside earlier damage', async () => {
    const bad = overtime('b', { date: '2026-02-30' });
    const disk = testDisk({
      overtime: stored([overtime('a'), bad, overtime('c')]),
      'aside:overtime:1': 'earlier',
    });
    expect(ids((await openStore(disk)).shown().overtime)).toBe('ac');
    expect(ids(disk.data('overtime'))).toBe('ac');
    expect(disk.values.get('aside:overtime:1')).toBe('earlier');
    expect(JSON.parse(disk.values.get('aside:overtime:2')!)).toEqual([bad]);
  });

  it('makes no second copy when the cleaned document could not be written back', async () => {
    const disk = testDisk({ court: 'broken' });
    disk.fail('save', 'court');
    await openStore(disk);
    disk.mend();
    await openStore(disk);
    expect(Object.fromEntries(disk.values)).toEqual({ court: stored([]), 'aside:court:1': 'broken' });
  });

  it('takes a failure to set aside for a failed read', async () => {
    const disk = testDisk({ court: 'broken' });
    disk.fail('save', 'aside:');
    const app = await openStore(disk);
    expect(app.shown()).toMatchObject({ hasUnread: true, repaired: [] });
    expect(await app.saveCourtDate(court('a'))).toBe('storage');
    expect(await app.saveSwap(swap('a'))).toBe('storage');
    expect(Object.fromEntries(disk.values)).toEqual({ court: 'broken' });
    disk.mend();
    expect(await app.saveCourtDate(court('a'))).toBe('saved');
    expect(disk.values.get('aside:court:1')).toBe('broken');
  });

  it('never writes over a newer version', async () => {
    const newer = stored({ shape: 'unknown' }, 2);
    const disk = testDisk({ swaps: newer });
    const app = await openStore(disk);
    expect(app.shown()).toMatchObject({ swaps: [], hasNewer: true, repaired: [] });
    expect(await app.saveSwap(swap('a'))).toBe('newerVersion');
    expect(Object.fromEntries(disk.values)).toEqual({ swaps: newer });
  });
});

describe('failed reads', () => {
  async function afterFailedRead() {
    const disk = testDisk({ overtime: THREE, court: 'broken' });
    disk.fail('load', 'overtime');
    return { disk, app: await openStore(disk) };
  }

  it('shows empty and writes to no key until a retry succeeds', async () => {
    const { disk, app } = await afterFailedRead();
    expect(app.shown()).toMatchObject({ isLoaded: true, overtime: [], hasUnread: true });
    expect(await app.saveSwap(swap('a'))).toBe('storage');
    expect(Object.fromEntries(disk.values)).toEqual({ overtime: THREE, court: 'broken' });
    disk.mend();
    await app.load();
    expect(app.shown()).toMatchObject({ overtime: { length: 3 }, hasUnread: false, repaired: ['court'] });
  });

  it('adds a fourth entry to three that one read missed', async () => {
    const { disk, app } = await afterFailedRead();
    disk.mend();
    expect(await app.saveOvertime(overtime('d'))).toBe('saved');
    expect(ids(disk.data('overtime'))).toBe('abcd');
  });

  it('counts a retry that finds nothing as failed, until all data is deleted', async () => {
    const { disk, app } = await afterFailedRead();
    disk.mend();
    disk.values.delete('overtime');
    await app.load();
    expect(await app.saveOvertime(overtime('d'))).toBe('storage');
    expect(Object.fromEntries(disk.values)).toEqual({ court: 'broken' });
    await app.deleteAll();
    expect(await app.setUp(rotation())).toBe('saved');
  });

  it('keeps showing the last known records when a later read fails', async () => {
    const disk = testDisk({ overtime: THREE });
    const app = await openStore(disk);
    disk.fail('load');
    expect(await app.saveOvertime(overtime('d'))).toBe('storage');
    expect(app.shown()).toMatchObject({ overtime: { length: 3 }, hasUnread: true });
  });
});

describe('size', () => {
  const withNote = (note: string) => stored([swap('a', { note })]);
  const room = 1_900_000 - withNote('').length;

  it('allows 1,900,000 UTF-8 bytes and no more', async () => {
    const app = await openStore(testDisk());
    const fits = '€'.repeat(600_000) + 'x'.repeat(room - 1_800_000);
    expect(await app.saveSwap(swap('a', { note: fits }))).toBe('saved');
    expect(await app.saveSwap(swap('a', { note: `${fits}x` }))).toBe('tooLarge');
    expect(app.shown().swaps[0]!.note).toHaveLength(fits.length);
  });

  it('deletes from a document that stays over the limit', async () => {
    const app = await openStore(
      testDisk({ swaps: stored([swap('a', { note: 'x'.repeat(room + 99) }), swap('b')]) }),
    );
    expect(await app.deleteRecord('swaps', 'b')).toBe('saved');
  });

  it('fits a career of 6,000 overtime entries', async () => {
    const entry = (index: number) =>
      overtime(String(index).padStart(36, '0'), {
        hours: 12.25,
        categoryId: 'c'.repeat(36),
        note: 'n'.repeat(100),
      });
    const disk = testDisk({ overtime: stored(Array.from({ length: 5999 }, (_, index) => entry(index))) });
    expect(await (await openStore(disk)).saveOvertime(entry(5999))).toBe('saved');
    expect((await openStore(disk)).shown().overtime).toHaveLength(6000);
  });
});

describe('deleting all data', () => {
  it('removes what was set aside, and no queued write brings anything back', async () => {
    const disk = testDisk({ overtime: THREE, court: 'broken' });
    const app = await openStore(disk);
    await Promise.all([app.saveSwap(swap('a')), app.deleteAll(), app.saveOvertime(overtime('d'), 'Parade')]);
    expect(disk.values.size).toBe(0);
    expect(app.shown()).toMatchObject({ ...DEFAULT_RECORDS, repaired: [] });
  });

  it('reports success to both taps of a double tap, and can be done again', async () => {
    const disk = testDisk({ overtime: THREE });
    const app = await openStore(disk);
    expect(await Promise.all([app.deleteAll(), app.deleteAll()])).toEqual(['saved', 'saved']);
    expect(await app.saveSwap(swap('a'))).toBe('saved');
    await app.deleteAll();
    expect(disk.values.size).toBe(0);
  });

  it('reports a failure and shows what is left', async () => {
    const disk = testDisk({ overtime: THREE, swaps: stored([swap('a')]) });
    const app = await openStore(disk);
    disk.values.delete('swaps');
    disk.fail('clear');
    expect(await app.deleteAll()).toBe('storage');
    expect(app.shown()).toMatchObject({ overtime: { length: 3 }, swaps: [] });
  });
});
