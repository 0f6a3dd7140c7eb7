import { expect, it } from 'vitest';

import { swap } from '../../tests/fixtures/builders';
import { colleagueBalances, colleagueName, suggestColleagues, swapBalance } from './swaps';

it('owes 12 h after being covered for 24 and covering 12, payback or not', () => {
  for (const isPayback of [false, true])
    expect(swapBalance([swap('a'), swap('b', { direction: 'iCovered', hours: 12, isPayback })])).toBe(12);
});

it('finds 1.1 + 2.2 − 3.3 even', () => {
  expect(
    swapBalance([
      swap('a', { hours: 1.1 }),
      swap('b', { hours: 2.2 }),
      swap('c', { hours: 3.3, direction: 'iCovered' }),
    ]),
  ).toBe(0);
});

it.each([
  ['Smith', 'smith', 'Smith '],
  ['José Ruiz', 'JOSE\u0301 RUIZ', ' josé   ruiz'],
  ["O'Neil", 'O’Neil', 'o’neil'],
  ['Strauß', 'STRAUSS', 'strauss'],
])('takes %s, %s and %s for one colleague', (...spellings) => {
  const swaps = spellings.map((colleague) => swap(colleague, { colleague }));
  expect(colleagueBalances(swaps)).toEqual([{ name: spellings[0], balance: 72 }]);
  expect(colleagueName(swaps, spellings[1])).toBe(spellings[0]);
});

it('puts the largest debt first and suggests earlier names', () => {
  const swaps = [swap('a', { hours: 2 }), swap('b', { colleague: 'Jones', direction: 'iCovered' })];
  expect(colleagueBalances(swaps)).toEqual([
    { name: 'Jones', balance: -24 },
    { name: 'Smith', balance: 2 },
  ]);
  expect(suggestColleagues(swaps, 'smi')).toEqual(['Smith']);
  expect(suggestColleagues(swaps, 'Smith')).toEqual([]);
});
