import type { ReactNode } from 'react';

import { SHIFT_ABBREVIATIONS, SHIFT_NAMES } from '@/content/wording';
import { ChipGroup } from '@/design-system/choices';
import { openDialog } from '@/design-system/dialog';
import { StepperField } from '@/design-system/stepper-field';
import { Text } from '@/design-system/text';
import { inRowsOfSeven } from '@/domain/dates';
import { cycleLengthRule, parseCycleLength } from '@/domain/input-rules';
import { CYCLE_SHIFTS, TEMPLATE_IDS, type CycleShift } from '@/domain/records';
import { CYCLE_LENGTH, repeatedTo, TEMPLATES } from '@/domain/templates';

import { ownCycleDays, type Draft, type StepProps } from './draft';
import { TileGrid, type Tile } from './tile-grid';

const BASES = [
  { value: 'blank' as const, label: 'Blank' },
  ...TEMPLATE_IDS.map((value) => ({ value, label: TEMPLATES[value].name })),
];

const START_OVER = {
  title: 'Start the cycle over?',
  message: 'This replaces the days that you set.',
  confirm: 'Start over',
  destructive: true,
};

const shiftAfter = (shift: CycleShift): CycleShift =>
  CYCLE_SHIFTS[(CYCLE_SHIFTS.indexOf(shift) + 1) % CYCLE_SHIFTS.length]!;

export const cycleTiles = (
  draft: Draft,
  behaviour: (index: number) => Pick<Tile, 'onPress' | 'role' | 'aria-checked'>,
): (Tile | null)[][] =>
  inRowsOfSeven(
    ownCycleDays(draft).map((shift, index) => ({
      number: index + 1,
      shift,
      caption: SHIFT_ABBREVIATIONS[shift],
      'aria-label': `Day ${index + 1}, ${SHIFT_NAMES[shift]}`,
      ...behaviour(index),
    })),
  );

export function OwnCycleStep({ draft, change }: StepProps): ReactNode {
  const setLength = (ownLength: string): void => change({ ownLength, hasChosenLength: true });
  const startFrom = async (ownBase: NonNullable<Draft['ownBase']>): Promise<void> => {
    if (!draft.ownBase && !(await openDialog(START_OVER))) return;
    const base = ownBase === 'blank' ? undefined : TEMPLATES[ownBase].cycle;
    const ownLength = base && !draft.hasChosenLength ? String(base.length) : draft.ownLength;
    change({ ownBase, ownLength, ownDays: repeatedTo(base ?? ['off'], CYCLE_LENGTH.max) });
  };
  const step = (direction: number): void => {
    const days = (parseCycleLength(draft.ownLength) ?? CYCLE_LENGTH.min) + direction;
    setLength(String(Math.min(CYCLE_LENGTH.max, Math.max(CYCLE_LENGTH.min, days))));
  };
  const turn = (index: number): void =>
    change({
      ownBase: undefined,
      ownDays: draft.ownDays.map((shift, day) => (day === index ? shiftAfter(shift) : shift)),
    });
  return (
    <>
      <StepperField
        label="Days in the cycle"
        inputMode="numeric"
        stepName="One day"
        value={draft.ownLength}
        error={cycleLengthRule(draft.ownLength)}
        onChange={setLength}
        onStep={step}
      />
      <ChipGroup label="Start from" choices={BASES} value={draft.ownBase} onChange={startFrom} />
      <Text kind="caption">Tap a day to step through off, day, night and 24h.</Text>
      <TileGrid label="Your cycle" rows={cycleTiles(draft, (index) => ({ onPress: () => turn(index) }))} />
    </>
  );
}
