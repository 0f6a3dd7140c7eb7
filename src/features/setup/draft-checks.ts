import { consecutiveDates, type IsoDate } from '@/domain/dates';
import { cycleStartFor, DAYS_TO_MARK, positionMatching, templateMatching } from '@/domain/find-my-days';
import { cycleLengthRule, dateRule, shiftLengthRule, timeRule } from '@/domain/input-rules';
import { hasNightCrews, type Template } from '@/domain/templates';

import {
  firstDayToMark,
  isDatedChange,
  latestCycleStart,
  ownCycleDays,
  templateOf,
  type Draft,
} from './draft';

/** Either the way on, or what is in the way, perhaps with a rotation that fits better. */
type StartOutcome =
  { cycleStart: IsoDate; matchedCrew?: number; problem?: undefined } | { problem: string; better?: Template };

export const ownCycleProblem = (draft: Draft): string | undefined =>
  cycleLengthRule(draft.ownLength) ??
  (ownCycleDays(draft).every((shift) => shift === 'off')
    ? 'This cycle has no duty day. Tap the days you work.'
    : undefined);

/** The shifts whose start Step 2 asks for. With night crews it asks for both, whichever the user is on. */
export const timedShifts = (template: Template): (keyof Draft['starts'])[] =>
  hasNightCrews(template)
    ? ['day', 'night']
    : (['day', 'night', 't24'] as const).filter((shift) => template.cycle.includes(shift));

type StartField =
  'cycleStart' | 'effectiveFrom' | `${keyof Draft['starts']}Start` | `${keyof Draft['lengths']}Length`;

/** What is wrong in each field that Step 2 shows. */
export function startErrors(draft: Draft): Partial<Record<StartField, string>> {
  const errors: Partial<Record<StartField, string>> = {};
  if (!draft.findsDays) errors.cycleStart = dateRule(draft.today)(draft.cycleStart);
  if (isDatedChange(draft)) errors.effectiveFrom = dateRule(draft.today)(draft.effectiveFrom);
  for (const shift of timedShifts(templateOf(draft))) {
    errors[`${shift}Start`] = timeRule(draft.starts[shift]);
    if (draft.templateId === 'custom' && shift !== 't24')
      errors[`${shift}Length`] = shiftLengthRule(draft.lengths[shift]);
  }
  return errors;
}

export function startOutcome(draft: Draft): StartOutcome {
  const template = templateOf(draft);
  if (Object.values(startErrors(draft)).some(Boolean)) return { problem: 'Correct the marked fields first.' };
  if (!draft.findsDays) return { cycleStart: draft.cycleStart };

  const date = firstDayToMark(draft);
  const found = (matchedCrew: number, position: number): StartOutcome => ({
    matchedCrew,
    cycleStart: cycleStartFor(
      template,
      template.crews[matchedCrew]!,
      { date, position },
      latestCycleStart(draft),
    ),
  });
  if (template.id === 'custom') {
    const { ownPosition = Infinity } = draft;
    return ownPosition < template.cycle.length
      ? found(0, ownPosition)
      : { problem: 'Tap your place in the cycle.' };
  }

  if (hasNightCrews(template) && draft.worksNights === undefined)
    return { problem: 'Choose days or nights.' };
  if (draft.crewIndex === undefined) return { problem: 'Choose your crew.' };
  const worked = consecutiveDates(date, DAYS_TO_MARK).map((day) => draft.marked.includes(day));
  if (!worked.includes(true)) return { problem: 'Mark the days on which your shifts start.' };
  const position = positionMatching(template, worked);
  if (position !== undefined) return found(draft.crewIndex, position);
  const better = templateMatching(worked);
  const advice = better
    ? `They do fit ${better.name}.`
    : 'Mark only the days on which a regular shift starts, without trades or leave.';
  return { problem: `Those days do not fit ${template.name}. ${advice}`, better };
}
