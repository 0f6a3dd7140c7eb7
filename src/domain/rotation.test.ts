import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { after, ownRotation, rotation, schedule, SEEDED, strip } from '../../tests/fixtures/builders';
import { datesOfMonth } from './dates';
import { cycleStartFor, DAYS_TO_MARK, positionMatching, templateMatching } from './find-my-days';
import { ALL_SHIFTS, TEMPLATE_IDS } from './records';
import {
  calendarRange,
  displacedBy,
  withChange,
  withoutLatestChange,
  withPresentReplaced,
} from './rotation-history';
import { effectiveShift, scheduledTotals, shiftHours, shiftSpan, tourPlace, type Schedule } from './schedule';
import { TEMPLATES } from './templates';

const CREWS = [
  ['24-48', 'A', 'T..'],
  ['24-48', 'B', '.T.'],
  ['24-48', 'C', '..T'],
  ['48-96', 'A', 'TT....'],
  ['48-96', 'B', '..TT..'],
  ['48-96', 'C', '....TT'],
  ['kelly', 'A', 'T.T.T....'],
  ['kelly', 'B', '...T.T.T.'],
  ['kelly', 'C', '.T....T.T'],
  ['pitman', 'A', 'DD..DDD..DD...'],
  ['pitman', 'B', '..DD...DD..DDD'],
  ['pitman', 'C', 'NN..NNN..NN...'],
  ['pitman', 'D', '..NN...NN..NNN'],
  ['4on4off', 'A', 'DDDD....'],
  ['4on4off', 'B', '....DDDD'],
  ['4on4off', 'C', 'NNNN....'],
  ['4on4off', 'D', '....NNNN'],
] as const;

const anyCrew = fc.constantFrom(...CREWS);
const anyDate = fc.integer({ min: 0, max: 22_000 }).map((days) => after('1970-01-01', days));
const anyShift = fc.constantFrom(...ALL_SHIFTS);
const monthHours = (of: Schedule, month: string) => scheduledTotals(of, datesOfMonth(month)).hours;
function times(of: Schedule, date: string) {
  const span = shiftSpan(of, date, effectiveShift(of, date));
  return span && `${span.start.time}-${span.end.time}`;
}

describe('the five rotations', () => {
  it.each(CREWS)('%s crew %s repeats %s', (id, letter, cycle) => {
    fc.assert(
      fc.property(anyDate, fc.nat(2000), (start, cycles) => {
        expect(
          strip(schedule(rotation(id, start, letter)), after(start, cycles * cycle.length), cycle.length),
        ).toBe(cycle);
      }),
      SEEDED,
    );
  });

  it.each(TEMPLATE_IDS)('%s staffs each of its shifts exactly once a day', (id) => {
    fc.assert(
      fc.property(anyDate, fc.nat(15_000), (start, day) => {
        const shifts = TEMPLATES[id].crews.map(({ letter }) =>
          strip(schedule(rotation(id, start, letter!)), after(start, day), 1),
        );
        expect(shifts.sort().join('')).toBe(id === 'pitman' || id === '4on4off' ? '..DN' : '..T');
      }),
      SEEDED,
    );
  });

  it('changes only the edited day', () => {
    fc.assert(
      fc.property(anyCrew, anyDate, fc.nat(39), anyShift, ([id, letter], start, day, shift) => {
        const plan = rotation(id, after(start, 5), letter);
        const edited = schedule(plan, { [after(start, day)]: shift });
        const others = (of: Schedule) => [...strip(of, start, 40)].toSpliced(day, 1);
        expect(effectiveShift(edited, after(start, day))).toBe(shift);
        expect(others(edited)).toEqual(others(schedule(plan)));
      }),
      SEEDED,
    );
  });

  it('has no pattern before the cycle start, though an edit there counts', () => {
    const edited = schedule(rotation(), { '2025-12-30': 'training' });
    expect(strip(edited, '2025-12-29', 5)).toBe('?R?T.');
    expect(monthHours(edited, '2025-12')).toBe(8);
  });

  it('works a leap day like any other', () => {
    expect(datesOfMonth('2028-02')).toHaveLength(29);
    expect(strip(schedule(), '2028-02-29', 2)).toBe('T.');
  });

  it('counts a tour in the month in which it starts', () => {
    expect([monthHours(schedule(), '2026-01'), monthHours(schedule(), '2026-02')]).toEqual([264, 216]);
  });

  it('derives the day start from a night crew’s own start', () => {
    const nights = schedule(
      { ...rotation('pitman', '2026-01-05', 'C'), startTime: '18:30' },
      { '2026-01-06': 'day', '2026-01-07': 't24', '2026-01-08': 'training' },
    );
    expect(['05', '06', '07', '08'].map((day) => times(nights, `2026-01-${day}`))).toEqual([
      '18:30-06:30',
      '06:30-18:30',
      '06:30-06:30',
      undefined,
    ]);
  });

  it('numbers back-to-back tours only', () => {
    expect(tourPlace(schedule(rotation('48-96')), '2026-01-02')).toEqual({ day: 2, of: 2 });
    expect(tourPlace(schedule(), '2026-01-01')).toBeUndefined();
    expect(tourPlace(schedule(ownRotation('TT')), '2026-06-01')).toBeUndefined();
  });
});

// Facts recorded by the StatEngine/shiftly project (commit b9b75ab). Each start is a day 1 of crew A.
describe('real fire departments', () => {
  it.each([
    ['Cosumnes, CA', '48-96', '2018-01-05', 'A', '2018-04-06'],
    ['Cosumnes, CA', '48-96', '2018-01-05', 'C', '2018-04-04'],
    ['Roseville, CA', '48-96', '2019-01-06', 'B', '2019-05-02'],
    ['Washoe County, NV', '48-96', '2019-01-02', 'B', '2019-01-28'],
    ['Carmel, IN', 'kelly', '2019-01-01', 'A', '2019-02-01'],
    ['Carmel, IN', 'kelly', '2019-01-01', 'C', '2019-02-25'],
    ['Golder Ranch, AZ', 'kelly', '2020-04-01', 'B', '2020-04-06'],
    ['Sheridan, IN', 'kelly', '2019-01-01', 'C', '2019-01-16'],
    ['Cedar Rapids, IA', '24-48', '2020-01-01', 'B', '2020-05-07'],
    ['Fort Myers, FL', '24-48', '2018-01-02', 'C', '2018-05-19'],
    ['Iona-McGregor, FL', '24-48', '2020-11-19', 'B', '2021-05-22'],
    ['Riviera Beach, FL', '24-48', '2019-01-03', 'A', '2019-02-23'],
  ] as const)('%s, on %s from %s, had crew %s on duty on %s', (_name, id, start, letter, date) => {
    expect(effectiveShift(schedule(rotation(id, start, letter)), date)).toBe('t24');
  });
});

describe('finding my days', () => {
  it.each(CREWS)('recovers %s crew %s from every place in the cycle', (id, letter, cycle) => {
    const template = TEMPLATES[id];
    const crew = template.crews.find((each) => each.letter === letter)!;
    for (let place = 0; place < cycle.length; place++) {
      const truth = cycle.repeat(250).slice(place, place + 725);
      const marks = [...truth.slice(0, DAYS_TO_MARK)].map((day) => day !== '.');
      const position = positionMatching(template, marks)!;
      const start = cycleStartFor(template, crew, { date: '2027-01-06', position }, '2027-01-01');
      expect(strip(schedule(rotation(id, start, letter)), '2027-01-06', 725)).toBe(truth);
      expect(start <= '2027-01-01' && after(start, cycle.length) > '2027-01-01').toBe(true);
      expect(templateMatching(marks)?.id).toBe(id);
    }
  });

  it.each(['..............', 'xxxxxxxxxxxxxx', 'xxxxx..xxxxx..'])('fits nothing to %s', (days) => {
    expect(templateMatching([...days].map((day) => day === 'x'))).toBeUndefined();
  });
});

describe('changing rotation', () => {
  const pitman = rotation('pitman', '2026-06-01');
  const history = withChange([rotation()], pitman, '2026-06-01');

  it('leaves every earlier day’s shift, times and hours', () => {
    const change = fc.tuple(
      anyCrew,
      anyDate,
      fc.integer({ min: 1, max: 60 }),
      fc.constantFrom('06:00', '08:30', '20:00'),
    );
    fc.assert(
      fc.property(fc.array(change, { minLength: 1, maxLength: 3 }), anyShift, (changes, edit) => {
        let before = schedule(rotation(), { '2026-01-01': edit, '2026-01-20': edit });
        for (const [[id, letter, cycle], start, days, startTime] of changes) {
          const from = after('2026-01-01', days);
          const changed = {
            ...before,
            rotation: withChange(before.rotation, { ...rotation(id, start, letter), startTime }, from),
          };
          const past = (of: Schedule) =>
            Array.from({ length: days }, (_, day) => {
              const date = after('2026-01-01', day);
              const shift = effectiveShift(of, date);
              return [shift, times(of, date), shiftHours(of, date, shift)];
            });
          expect(past(changed)).toEqual(past(before));
          expect(cycle + cycle).toContain(strip({ ...changed, overrides: {} }, from, cycle.length));
          before = changed;
        }
      }),
      SEEDED,
    );
  });

  it('keeps January’s hours after a move to Pitman in June', () => {
    expect(monthHours(schedule(history), '2026-01')).toBe(264);
    expect(strip(schedule(history), '2026-05-30', 6)).toBe('.TDD..');
  });

  it('follows a department that skips 29 February', () => {
    const skipped = withChange(
      [rotation('24-48', '2019-03-21')],
      rotation('24-48', '2020-03-01'),
      '2020-03-01',
    );
    expect(strip(schedule(skipped), '2020-02-26', 8)).toBe('T..TT..T');
  });

  it('takes the place of rotations that begin on or after its date', () => {
    expect(displacedBy(history, '2026-06-01').map(({ id }) => id)).toEqual([pitman.id]);
    expect(displacedBy(history, '2026-06-02')).toEqual([]);
    expect(withChange(history, rotation('kelly'), '2026-06-01').map(({ templateId }) => templateId)).toEqual([
      '24-48',
      'kelly',
    ]);
  });

  it('begins on its date even when it displaces the first rotation', () => {
    expect(strip(schedule(withChange(history, pitman, '2025-12-29')), '2025-12-28', 4)).toBe('?DD.');
  });

  it('replaces only the rotation in force, keeping its date', () => {
    expect(withPresentReplaced(history, rotation('kelly'), '2026-07-01')).toEqual([
      history[0],
      { ...rotation('kelly'), effectiveFrom: '2026-06-01' },
    ]);
    expect(withPresentReplaced(history, rotation('kelly'), '2025-01-01')).toEqual([
      rotation('kelly'),
      history[1],
    ]);
  });

  it('keeps a replaced first rotation in force when its cycle starts after the next change', () => {
    const replaced = withPresentReplaced(history, rotation('48-96', '2026-07-01'), '2026-02-01');
    // 1 July is 181 days after 1 January, so that is day 6 of the 6-day cycle.
    expect(strip(schedule(replaced), '2025-12-31', 8)).toBe('?.TT....');
  });

  it('undoes the last change, never the only rotation', () => {
    expect(withoutLatestChange(history, pitman.id)).toEqual([rotation()]);
    expect(withoutLatestChange(history, rotation().id)).toEqual(history);
    expect(withoutLatestChange([pitman], pitman.id)).toEqual([pitman]);
  });

  it('ranges from the first rotation to the end of next year, rolling at New Year', () => {
    expect(calendarRange(history, '2026-12-31')).toEqual({ first: '2026-01-01', last: '2027-12-31' });
    expect(calendarRange(history, '2027-01-01').last).toBe('2028-12-31');
  });
});

describe('own cycles', () => {
  it.each([
    ['T...', {}, 8 * 24, '07:00-07:00'],
    [
      'DDNN....',
      { day: { start: '09:00', hours: 9 }, night: { start: '18:00', hours: 15 } },
      8 * 9 + 8 * 15,
      '18:00-09:00',
    ],
    ['DDDD...', { day: { start: '06:00', hours: 10 } }, 19 * 10, '06:00-16:00'],
    ['T..T..T..T..T..T.....', {}, 10 * 24, '07:00-07:00'],
  ])('%s has the right days, January hours and times', (cycle, timings, hours, lastShiftTimes) => {
    const own = schedule(ownRotation(cycle, timings));
    expect(strip(own, '2026-01-01', cycle.length * 40)).toBe(cycle.repeat(40));
    expect(monthHours(own, '2026-01')).toBe(hours);
    expect(times(own, after('2026-01-01', cycle.search(/\w\.+$/)))).toBe(lastShiftTimes);
  });
});
