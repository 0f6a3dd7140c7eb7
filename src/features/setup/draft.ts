import { isClockTime, twelveHoursFrom, type ClockTime } from '@/domain/clock';
import { earlierOf, isIsoDate, laterOf, localDateOf, monthOf, type IsoDate } from '@/domain/dates';
import { hoursAsTyped } from '@/domain/hours';
import { parseCycleLength } from '@/domain/input-rules';
import { parseHours } from '@/domain/parse-hours';
import type { CycleShift, OwnCycle, Rotation, RotationPlan, ShiftTiming, TemplateId } from '@/domain/records';
import { resolveRotation } from '@/domain/rotation';
import { firstDayOf } from '@/domain/rotation-history';
import {
  CYCLE_LENGTH,
  hasNightCrews,
  ownTemplate,
  repeatedTo,
  TEMPLATES,
  type Template,
} from '@/domain/templates';

/** Everything entered in the wizard, as typed. */
export type Draft = {
  /** The day the wizard opened, which it keeps past midnight. */
  today: IsoDate;
  /** The rotation being changed; none at first launch. */
  present?: Rotation;
  templateId?: RotationPlan['templateId'];
  /** What the cycle was filled from; nothing once the days are the user's own. */
  ownBase?: TemplateId | 'blank';
  ownLength: string;
  /** Until the user sets a length, it follows the rotation that the cycle starts from. */
  hasChosenLength: boolean;
  /** Always the longest cycle, so that shortening it loses no tap. */
  ownDays: CycleShift[];
  cycleStart: string;
  starts: Record<'day' | 'night' | 't24', ClockTime>;
  lengths: Record<'day' | 'night', string>;
  replaces: boolean;
  effectiveFrom: string;
  findsDays: boolean;
  worksNights?: boolean;
  crewIndex?: number;
  marked: IsoDate[];
  ownPosition?: number;
};

export type StepProps = { draft: Draft; change: (change: Partial<Draft>) => void };

export function newDraft(today: IsoDate, present?: Rotation): Draft {
  const resolved = present && resolveRotation(present);
  const hours = resolved?.template.shiftHours;
  return {
    today,
    present,
    templateId: present?.templateId,
    ownBase: present?.templateId === 'custom' ? undefined : 'blank',
    ownLength: String(resolved?.template.id === 'custom' ? resolved.cycle.length : 7),
    hasChosenLength: present?.templateId === 'custom',
    ownDays: repeatedTo(resolved?.template.id === 'custom' ? resolved.cycle : ['off'], CYCLE_LENGTH.max),
    cycleStart: present?.cycleStart ?? today,
    starts: resolved?.starts ?? { day: '07:00', night: '19:00', t24: '07:00' },
    lengths: { day: hoursAsTyped(hours?.day ?? 12), night: hoursAsTyped(hours?.night ?? 12) },
    replaces:
      !!present &&
      new Date(present.createdAt).getTime() > 0 &&
      localDateOf(new Date(present.createdAt)) === today,
    effectiveFrom: today,
    findsDays: false,
    marked: [],
  };
}

/** Whether more was entered than the one tap that picks a rotation. */
export const hasInput = (draft: Draft, first: Draft): boolean =>
  JSON.stringify({ ...draft, templateId: first.templateId }) !== JSON.stringify(first);

export const ownCycleDays = ({ ownDays, ownLength }: Draft): CycleShift[] =>
  ownDays.slice(0, parseCycleLength(ownLength) ?? 0);

function ownCycle(draft: Draft): OwnCycle {
  const cycle = ownCycleDays(draft);
  const timing = (shift: 'day' | 'night'): ShiftTiming | undefined =>
    cycle.includes(shift)
      ? { start: draft.starts[shift], hours: parseHours(draft.lengths[shift]).hours ?? 0 }
      : undefined;
  return { cycle, day: timing('day'), night: timing('night') };
}

export const templateOf = (draft: Draft): Template =>
  draft.templateId === 'custom' ? ownTemplate(ownCycle(draft)) : TEMPLATES[draft.templateId!];

/** Where crews work days or nights, the nights start twelve hours from the days. A blank time stays blank. */
export function startsOf(draft: Draft): Draft['starts'] {
  const { day, night } = draft.starts;
  return hasNightCrews(templateOf(draft)) && isClockTime(day) && isClockTime(night)
    ? { ...draft.starts, night: twelveHoursFrom(day) }
    : draft.starts;
}

export const isDatedChange = ({ present, replaces }: Draft): boolean => !!present && !replaces;

/** Marking starts today, or when a rotation that is dated ahead takes effect. */
export function firstDayToMark(draft: Draft): IsoDate {
  const from = isDatedChange(draft) ? draft.effectiveFrom : draft.present?.effectiveFrom;
  return isIsoDate(from) ? laterOf(draft.today, from) : draft.today;
}

/** A worked-out cycle start fills this month, and whatever months a replaced first rotation filled. */
export function latestCycleStart({ today, present, replaces }: Draft): IsoDate {
  const monthStart = `${monthOf(today)}-01`;
  return present && replaces && !present.effectiveFrom
    ? earlierOf(monthStart, firstDayOf(present))
    : monthStart;
}

export function planOf(draft: Draft, cycleStart: IsoDate, crewIndex: number): RotationPlan {
  const { cycle, crews } = templateOf(draft);
  const { day, night, t24 } = startsOf(draft);
  const worked = cycle.includes('t24') ? t24 : cycle.includes('day') ? day : night;
  const shared = {
    cycleStart,
    crewIndex,
    startTime: crews[crewIndex]?.worksNights ? night : worked,
  };
  return draft.templateId === 'custom'
    ? { templateId: 'custom', custom: ownCycle(draft), ...shared }
    : { templateId: draft.templateId!, ...shared };
}
