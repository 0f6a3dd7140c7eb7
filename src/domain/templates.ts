import type { CycleShift, OwnCycle, RotationPlan, ShiftCode, TemplateId } from './records';

export type Crew = {
  /** Null for a cycle of the user's own, which has one crew. */
  letter: string | null;
  offset: number;
  worksNights: boolean;
};

export type Template = {
  id: RotationPlan['templateId'];
  name: string;
  cycle: readonly CycleShift[];
  /** In the order that `crewIndex` counts. */
  crews: readonly Crew[];
  shiftHours: Record<ShiftCode, number>;
};

export const CYCLE_LENGTH = { min: 2, max: 56 } as const;

const SHIFT_HOURS: Template['shiftHours'] = { off: 0, day: 12, night: 12, t24: 24, training: 8, vacation: 0 };

// An offset is added to the day, so the crew with the largest one is the second to start its cycle.
const threeCrews = (step: number): Crew[] =>
  ['A', 'C', 'B'].map((letter, index) => ({ letter, offset: index * step, worksNights: false }));

const fourCrews = (step: number): Crew[] =>
  ['A', 'B', 'C', 'D'].map((letter, index) => ({
    letter,
    offset: (index % 2) * step,
    worksNights: index > 1,
  }));

const template = (id: TemplateId, name: string, cycle: CycleShift[], crews: Crew[]): Template => ({
  id,
  name,
  cycle,
  crews,
  shiftHours: SHIFT_HOURS,
});

const [O, D, T] = ['off', 'day', 't24'] as const;

export const TEMPLATES: Record<TemplateId, Template> = {
  kelly: template('kelly', 'Kelly', [T, O, T, O, T, O, O, O, O], threeCrews(3)),
  '48-96': template('48-96', '48/96', [T, T, O, O, O, O], threeCrews(2)),
  '24-48': template('24-48', '24/48', [T, O, O], threeCrews(1)),
  pitman: template('pitman', 'Pitman', [D, D, O, O, D, D, D, O, O, D, D, O, O, O], fourCrews(7)),
  '4on4off': template('4on4off', '4 on 4 off', [D, D, D, D, O, O, O, O], fourCrews(4)),
};

export const ownTemplate = ({ cycle, day, night }: OwnCycle): Template => ({
  id: 'custom',
  name: 'My own cycle',
  cycle,
  crews: [{ letter: null, offset: 0, worksNights: false }],
  shiftHours: {
    ...SHIFT_HOURS,
    day: day?.hours ?? SHIFT_HOURS.day,
    night: night?.hours ?? SHIFT_HOURS.night,
  },
});

export const hasNightCrews = ({ crews }: Template): boolean => crews.some((crew) => crew.worksNights);

export const crewIndexesByLetter = ({ crews }: Template): number[] =>
  crews.map((_, index) => index).sort((a, b) => (crews[a]!.letter! < crews[b]!.letter! ? -1 : 1));

/** The cycle as one crew works it. */
export const cycleOfCrew = ({ cycle }: Template, { worksNights }: Crew): readonly CycleShift[] =>
  worksNights ? cycle.map((shift) => (shift === 'day' ? 'night' : shift)) : cycle;

export const repeatedTo = (cycle: readonly CycleShift[], length: number): CycleShift[] =>
  Array.from({ length }, (_, index) => cycle[index % cycle.length]!);
