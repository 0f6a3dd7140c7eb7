import { inMonth } from './collections';
import { isAppearance, isInConflict } from './court';
import {
  datesOfMonth,
  earlierOf,
  laterOf,
  monthRange,
  type DateRange,
  type IsoDate,
  type IsoMonth,
} from './dates';
import { sumHours } from './hours';
import { totalsByCategory, type CategoryTotal } from './overtime';
import type { Records } from './records';
import { calendarRange } from './rotation-history';
import { scheduledTotals, type ScheduledTotals } from './schedule';
import { swapBalance } from './swaps';

type MonthSummary = {
  scheduled: ScheduledTotals;
  overtime: { hours: number; count: number; byCategory: CategoryTotal[] };
  court: { appearances: number; conflicts: number };
  swaps: { coveredMe: number; iCovered: number; balanceAtEnd: number };
};

export function monthSummary(records: Records, month: IsoMonth): MonthSummary {
  const overtime = inMonth(records.overtime, month);
  const appearances = inMonth(records.court, month).filter(isAppearance);
  const swaps = inMonth(records.swaps, month);
  const { last } = monthRange(month);
  return {
    scheduled: scheduledTotals(records, datesOfMonth(month)),
    overtime: {
      hours: sumHours(overtime),
      count: overtime.length,
      byCategory: totalsByCategory(overtime, records.categories),
    },
    court: {
      appearances: appearances.length,
      conflicts: appearances.filter((court) => isInConflict(records, court)).length,
    },
    swaps: {
      coveredMe: sumHours(swaps.filter(({ direction }) => direction === 'coveredMe')),
      iCovered: sumHours(swaps.filter(({ direction }) => direction === 'iCovered')),
      balanceAtEnd: swapBalance(records.swaps.filter(({ date }) => date <= last)),
    },
  };
}

/** The calendar's range, widened to take in today and every record. */
export function recordedRange(records: Records, today: IsoDate): DateRange {
  let { first, last } = calendarRange(records.rotation, today);
  for (const dated of [
    [{ date: today }],
    records.overtime,
    records.court,
    records.swaps,
    Object.values(records.overrides),
  ]) {
    for (const { date } of dated) {
      first = earlierOf(first, date);
      last = laterOf(last, date);
    }
  }
  return { first, last };
}
