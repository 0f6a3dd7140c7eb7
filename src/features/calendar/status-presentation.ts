import { joined, SHIFT_NAMES } from '@/content/wording';
import type { WallTime } from '@/domain/clock';
import { dayFromToday } from '@/domain/date-text';
import { dutyStatus } from '@/domain/duty-status';
import type { ShiftCode } from '@/domain/records';
import { rotationOn } from '@/domain/rotation-history';
import { tourPlace, type Schedule } from '@/domain/schedule';

const HEADLINES = { off: 'Off duty', training: 'Training today', vacation: 'On vacation' } as const;

export function presentStatus(
  schedule: Schedule,
  now: WallTime,
): { shift: ShiftCode; headline: string; detail: string } {
  const status = dutyStatus(schedule, now);
  const day = (date: string): string => dayFromToday(date, now.date);
  if (status.state === 'onDuty') {
    const { current, until } = status;
    const place = tourPlace(schedule, current.date);
    const since = current.date === now.date ? current.span.start.time : day(current.date);
    return {
      shift: current.shift,
      headline: joined([`On duty until ${until.time}`, until.date !== now.date && day(until.date)], ' '),
      detail: `${SHIFT_NAMES[current.shift]}, ${place ? `day ${place.day} of ${place.of}` : `started ${since}`}`,
    };
  }
  const { state, next } = status;
  const isWaiting = state === 'off' && !rotationOn(schedule.rotation, now.date);
  return {
    shift: state,
    headline: isWaiting ? 'Rotation not begun' : HEADLINES[state],
    detail: next
      ? joined([`Next: ${SHIFT_NAMES[next.shift]}, ${day(next.date)}`, next.span?.start.time], ' at ')
      : 'No more shifts through next year',
  };
}
