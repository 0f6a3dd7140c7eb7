import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { SEEDED } from '../../tests/fixtures/builders';
import { hoursAndMinutes, hoursAsTyped, hoursText } from './hours';
import { parseHours } from './parse-hours';

it('reads every quarter hour up to 48 in every spelling', () => {
  for (let quarters = 1; quarters <= 192; quarters++) {
    const hours = quarters / 4;
    const whole = Math.floor(hours);
    const minutes = ['00', '15', '30', '45'][quarters % 4];
    for (const typed of [
      `${hours}`,
      `${hours}`.replace('.', ','),
      `${hours}`.replace(/^0/, ''),
      ` ${hours} HRS `,
      `${whole}:${minutes}`,
      `${whole}h${minutes}`,
      `${whole} h ${minutes} min`,
      `${quarters * 15} min`,
      `${whole}${['', ' 1/4', ' 1/2', ' 3/4'][quarters % 4]}`,
      `${whole}${['', '¼', '½', '¾'][quarters % 4]}`,
    ])
      expect(parseHours(typed), typed).toEqual({ hours });
  }
});

it('reads back what a field shows for a stored value', () => {
  const anyHours = fc.oneof(
    ...[60, 100, 3600].map((parts) => fc.integer({ min: 1, max: 48 * parts }).map((count) => count / parts)),
  );
  fc.assert(
    fc.property(anyHours, (hours) => {
      expect(parseHours(hoursAsTyped(hours))).toEqual({ hours });
    }),
    { ...SEEDED, numRuns: 3000 },
  );
});

it('gives any text either hours or a problem', () => {
  const nearMiss = fc.string({ unit: fc.constantFrom(...'0123456789 .,:/-hm½'), maxLength: 8 });
  fc.assert(
    fc.property(fc.oneof(nearMiss, fc.string({ unit: 'binary' })), (typed) => {
      const { hours, problem } = parseHours(typed);
      return hours === undefined ? problem.length > 0 : Number.isFinite(hours) && hours >= 0;
    }),
    { ...SEEDED, numRuns: 5000 },
  );
});

it.each([
  ['', /Enter/],
  ['1 2', /space/],
  ['1e1', /letters/],
  ['-2', /negative/],
  ['2:5', /two digits/],
  ['2:60', /59/],
  ['1,000', /comma/],
  ['1.2.3', /one decimal point/],
  ['21/2', /fraction/],
  ['1/0', /fraction/],
  ['7-9', /clock times/],
  ['2²', /symbol/],
  ['2.3333', /finer/],
  ['9'.repeat(41), /too long/],
])('refuses "%s" and names the cause', (typed, cause) => {
  expect(parseHours(typed).problem).toMatch(cause);
});

it('writes hours without rounding', () => {
  expect([hoursAndMinutes(2.5), hoursAndMinutes(0), hoursText(2.5), hoursText(7 / 3)]).toEqual([
    '2 h 30 min',
    '0 h',
    '2.5 h',
    '2 h 20 min',
  ]);
});
