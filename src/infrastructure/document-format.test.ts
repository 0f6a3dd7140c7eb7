import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { COLLECTION_KEYS, DEFAULT_RECORDS } from '@/domain/records';
import { monthSummary } from '@/domain/summary';

import { court, overtime, ownRotation, rotation, SEEDED, strip, swap } from '../../tests/fixtures/builders';
import FORMAT_1 from '../../tests/fixtures/format-1.json';
import { openStore, stored, testDisk } from '../../tests/fixtures/open-store';
import { byteLength, decodeDocument } from './document-format';

// Every later release must open this fixture as it stands.
it('opens format version 1 without rewriting it', async () => {
  const disk = testDisk(
    Object.fromEntries(Object.entries(FORMAT_1).map(([key, value]) => [key, JSON.stringify(value)])),
  );
  const before = new Map(disk.values);
  const records = (await openStore(disk)).shown();
  expect(records).toMatchObject({ hasUnread: false, hasNewer: false, repaired: [] });
  for (const key of COLLECTION_KEYS) expect(records[key]).toEqual(FORMAT_1[key].data);
  expect(disk.values).toEqual(before);
  expect(['01', '06', '09'].map((month) => strip(records, `2026-${month}-01`, 7))).toEqual([
    'T..V.RT',
    'NN..NNN',
    'DDNN...',
  ]);
  expect(monthSummary(records, '2026-01')).toMatchObject({
    scheduled: { hours: 248 },
    overtime: { hours: 8.5, byCategory: [{ name: 'Parade' }, { name: 'Holdover' }] },
    court: { appearances: 1, conflicts: 1 },
    swaps: { balanceAtEnd: 12 },
  });
});

it.each([
  [
    'rotation',
    rotation(),
    [
      { templateId: 'toString' },
      { crewIndex: 3 },
      { crewIndex: 0.5 },
      { startTime: '7:00' },
      { effectiveFrom: 'soon' },
      { templateId: 'custom' },
    ],
  ],
  [
    'rotation',
    ownRotation('T.'),
    [
      { custom: { cycle: [] } },
      { custom: { cycle: ['nap'] } },
      { custom: { cycle: ['day'], day: { start: '07:00', hours: 25 } } },
    ],
  ],
  [
    'overtime',
    overtime('a'),
    [{ hours: '2' }, { hours: 0 }, { date: '2026-02-30' }, { note: 5 }, { id: 'a' }, { id: 7 }],
  ],
  ['categories', DEFAULT_RECORDS.categories[0]!, [{ name: null }, { archived: 'no' }]],
  ['court', court('a'), [{ time: '25:00' }, { status: 'moved' }, { caseRef: 1 }]],
  ['swaps', swap('a'), [{ direction: 'both' }, { hours: -1 }, { colleague: null }]],
] as const)('parts bad %s records from a good one', (key, good, faults) => {
  const bad = [null, 'text', ...faults.map((fault, index) => ({ ...good, id: `bad ${index}`, ...fault }))];
  expect(decodeDocument(key, stored([good, ...bad]))).toMatchObject({
    data: [good],
    damage: JSON.stringify(bad),
  });
});

it('sets aside an edit filed under another date', () => {
  const edit = { date: '2026-01-04', shift: 'off', updatedAt: '2026-01-01T00:00:00.000Z' };
  const { data, damage } = decodeDocument('overrides', stored({ '2026-01-04': edit, '2026-01-05': edit }));
  expect(data).toEqual({ '2026-01-04': edit });
  expect(damage).toContain('2026-01-05');
});

it('falls back to the default settings', () => {
  const text = stored({ morningCutoff: 'noon', weekStartsOn: 0 });
  expect(decodeDocument('settings', text)).toEqual({
    data: { morningCutoff: '12:00', weekStartsOn: 0 },
    damage: text,
  });
});

it('counts the UTF-8 bytes of any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), fc.string(), (wide, ascii) => {
      const text = JSON.stringify([ascii, wide, ascii]);
      expect(byteLength(text)).toBe(Buffer.byteLength(text));
    }),
    SEEDED,
  );
});
