import { twelveHoursFrom, type ClockTime } from './clock';
import { oncePer } from './collections';
import { daysBetween, wrap, type IsoDate } from './dates';
import type { CycleShift, RotationPlan, ShiftCode } from './records';
import { cycleOfCrew, ownTemplate, TEMPLATES, type Crew, type Template } from './templates';

type StartTimes = Record<'day' | 'night' | 't24', ClockTime> & Partial<Record<ShiftCode, ClockTime>>;

/** A stored rotation, worked out into what the engine reads. */
type ResolvedRotation = {
  template: Template;
  crew: Crew;
  cycle: readonly CycleShift[];
  starts: StartTimes;
};

function startTimes(plan: RotationPlan, cycle: readonly CycleShift[]): StartTimes {
  const own = plan.templateId === 'custom' ? plan.custom : undefined;
  const worksTours = cycle.includes('t24');
  const worksOnlyNights = !worksTours && !cycle.includes('day');
  const day = own?.day?.start ?? (worksOnlyNights ? twelveHoursFrom(plan.startTime) : plan.startTime);
  return { day, night: own?.night?.start ?? twelveHoursFrom(day), t24: worksTours ? plan.startTime : day };
}

export const resolveRotation = oncePer((plan: RotationPlan): ResolvedRotation => {
  const template = plan.templateId === 'custom' ? ownTemplate(plan.custom) : TEMPLATES[plan.templateId];
  const crew = template.crews[plan.crewIndex]!;
  const cycle = cycleOfCrew(template, crew);
  return { template, crew, cycle, starts: startTimes(plan, cycle) };
});

/** The date's place in the cycle, counted from 0. */
export function cyclePosition(plan: RotationPlan, date: IsoDate): number {
  const { crew, cycle } = resolveRotation(plan);
  return wrap(daysBetween(plan.cycleStart, date) + crew.offset, cycle.length);
}

export const patternShift = (plan: RotationPlan, date: IsoDate): CycleShift =>
  resolveRotation(plan).cycle[cyclePosition(plan, date)]!;

export function rotationName(plan: RotationPlan): string {
  const { template, crew } = resolveRotation(plan);
  return crew.letter ? `${template.name}, crew ${crew.letter}` : template.name;
}
