import { joined, shiftName } from '@/content/wording';
import { onDate } from '@/domain/collections';
import { isAppearance, isInConflict } from '@/domain/court';
import { fullDate } from '@/domain/date-text';
import type { IsoDate } from '@/domain/dates';
import { hoursText, sumHours } from '@/domain/hours';
import type { Records, ShiftCode } from '@/domain/records';
import { scheduledDay } from '@/domain/schedule';

export type DayPresentation = {
  date: IsoDate;
  shift?: ShiftCode;
  isEdited: boolean;
  overtimeHours: number;
  court?: 'date' | 'conflict';
  hasSwap: boolean;
  /** What applies beside the shift, in words. */
  extras: string;
  spokenLabel: string;
};

export function presentDay(records: Records, date: IsoDate): DayPresentation {
  const { shift, override } = scheduledDay(records, date);
  const overtimeHours = sumHours(onDate(records.overtime, date));
  const appearances = onDate(records.court, date).filter(isAppearance);
  const hasConflict = appearances.some((each) => isInConflict(records, each));
  const court = hasConflict ? 'conflict' : appearances.length > 0 ? 'date' : undefined;
  const hasSwap = onDate(records.swaps, date).length > 0;
  const extras = joined(
    [
      override && 'edited',
      overtimeHours > 0 && `${hoursText(overtimeHours)} overtime`,
      court && `court ${court}`,
      hasSwap && 'swap',
    ],
    ', ',
  );
  return {
    date,
    shift,
    isEdited: !!override,
    overtimeHours,
    court,
    hasSwap,
    extras,
    spokenLabel: joined([fullDate(date), shiftName(shift), extras], ', '),
  };
}
