import { plusDays, type IsoDate } from '../../src/domain/dates';
import { DEFAULT_RECORDS, ALL_SHIFTS, SWAP_DIRECTIONS, type Records } from '../../src/domain/records';
import { seededDice } from './seeded-dice';

const PER_YEAR = { overtime: 200, edits: 50, court: 33, swaps: 33 };
const DAYS_BOOKED_AHEAD = 30;

const NOTES = [
  undefined,
  undefined,
  'Late call on Route 9',
  'Held for reports',
  'Short-staffed at Station 4',
];
const COLLEAGUES = ['Alvarez', 'Brooks', 'Chen', 'Okafor', 'Smith'];
const COURTS = ['District Court, room 4', 'Superior Court', 'Traffic Court'];

type SampleOptions = { years: number; today: IsoDate; seed?: number };

/** A career on Pitman nights that reaches today. The same options give the same records. */
export function sampleRecords({ years, today, seed = 1 }: SampleOptions): Records {
  const below = seededDice(seed);
  const oneOf = <Item>(items: readonly Item[]): Item => items[below(items.length)]!;
  const days = Math.round(years * 365);
  const cycleStart = plusDays(today, -days);
  const stamp = (date: IsoDate): string => `${date}T12:00:00.000Z`;

  /** Distinct dates in rising order: one from each equal stretch of the career. */
  function scatter(perYear: number, daysAhead = 0): IsoDate[] {
    const count = Math.round(perYear * years);
    const edge = (index: number): number => Math.floor((index * (days + daysAhead)) / count);
    return Array.from({ length: count }, (_, index) =>
      plusDays(cycleStart, 1 + edge(index) + below(edge(index + 1) - edge(index))),
    );
  }

  return {
    ...DEFAULT_RECORDS,
    rotation: [
      {
        id: 'rotation-0',
        templateId: 'pitman',
        cycleStart,
        crewIndex: 2,
        startTime: '19:00',
        createdAt: stamp(cycleStart),
      },
    ],
    overrides: Object.fromEntries(
      scatter(PER_YEAR.edits, DAYS_BOOKED_AHEAD).map((date) => [
        date,
        { date, shift: oneOf(ALL_SHIFTS), updatedAt: stamp(date) },
      ]),
    ),
    overtime: scatter(PER_YEAR.overtime).map((date, index) => ({
      id: `overtime-${index}`,
      date,
      hours: (1 + below(12)) / 2,
      categoryId: oneOf(DEFAULT_RECORDS.categories).id,
      note: oneOf(NOTES),
      createdAt: stamp(date),
    })),
    court: scatter(PER_YEAR.court, DAYS_BOOKED_AHEAD).map((date, index) => ({
      id: `court-${index}`,
      date,
      time: oneOf(['09:00', '10:30', '14:00']),
      caseRef: `CR-${date.slice(2, 4)}-${1000 + below(9000)}`,
      location: oneOf(COURTS),
      status: date < today ? 'attended' : 'scheduled',
    })),
    swaps: scatter(PER_YEAR.swaps).map((date, index) => ({
      id: `swap-${index}`,
      date,
      colleague: oneOf(COLLEAGUES),
      direction: oneOf(SWAP_DIRECTIONS),
      hours: oneOf([4, 6, 12]),
      isPayback: below(3) === 0,
    })),
  };
}

/** The records in stored format 1, as the `storageState` of a Playwright context. */
export function toStorageState(records: Partial<Records>, origin: string) {
  const localStorage = Object.entries(records).map(([name, data]) => ({
    name,
    value: JSON.stringify({ version: 1, data }),
  }));
  return { cookies: [], origins: [{ origin, localStorage }] };
}
