import { Fragment, type ReactNode } from 'react';

import { PickerField, ShiftHoursField } from '@/components/fields';
import { SHIFT_NAMES } from '@/content/wording';
import { Button } from '@/design-system/button';
import { ChipGroup } from '@/design-system/choices';
import { Text } from '@/design-system/text';
import { isClockTime, twelveHoursFrom } from '@/domain/clock';
import { mediumDate } from '@/domain/date-text';
import { isIsoDate } from '@/domain/dates';
import { hasNightCrews } from '@/domain/templates';

import { startsOf, templateOf, type StepProps } from './draft';
import { startErrors, timedShifts } from './draft-checks';
import { FindDays } from './find-days';

function ChangeFields({ draft, change }: StepProps): ReactNode {
  const from = isIsoDate(draft.effectiveFrom) ? mediumDate(draft.effectiveFrom) : 'a date';
  const choices = [
    { value: false, label: `Starting on ${from}; earlier days stay as they were` },
    { value: true, label: 'Replace it: my setup was wrong' },
  ];
  return (
    <>
      <ChipGroup
        label="How should the change apply?"
        choices={choices}
        value={draft.replaces}
        onChange={(replaces) => change({ replaces })}
      />
      {!draft.replaces && (
        <PickerField
          mode="date"
          label="Starting on"
          value={draft.effectiveFrom}
          error={startErrors(draft).effectiveFrom}
          onChange={(effectiveFrom) => change({ effectiveFrom })}
        />
      )}
      {draft.replaces && (
        <Text kind="caption">
          Past days change too.
          {!draft.present?.effectiveFrom && ' The calendar will have no shifts before the cycle start.'}
        </Text>
      )}
      <Text kind="caption">
        Your records and edited days are kept. Edited days may now differ from the new pattern.
      </Text>
    </>
  );
}

function TimeFields({ draft, change }: StepProps): ReactNode {
  const template = templateOf(draft);
  const isLinked = hasNightCrews(template);
  const starts = startsOf(draft);
  const setStart = (shift: keyof typeof starts, time: string): void => {
    const linked = isLinked &&
      isClockTime(time) && { [shift === 'day' ? 'night' : 'day']: twelveHoursFrom(time) };
    change({ starts: { ...starts, ...linked, [shift]: time } });
  };
  const errors = startErrors(draft);
  return timedShifts(template).map((shift) => (
    <Fragment key={shift}>
      <PickerField
        mode="time"
        label={`${SHIFT_NAMES[shift]} starts`}
        value={starts[shift]}
        error={errors[`${shift}Start`]}
        onChange={(time) => setStart(shift, time)}
      />
      {template.id === 'custom' && shift !== 't24' && (
        <ShiftHoursField
          label={`${SHIFT_NAMES[shift]} length`}
          value={draft.lengths[shift]}
          error={errors[`${shift}Length`]}
          onChange={(hours) => change({ lengths: { ...draft.lengths, [shift]: hours } })}
        />
      )}
    </Fragment>
  ));
}

export function StartStep(props: StepProps): ReactNode {
  const { draft, change } = props;
  return (
    <>
      {draft.present && <ChangeFields {...props} />}
      {draft.findsDays ? (
        <FindDays {...props} />
      ) : (
        <PickerField
          mode="date"
          label="Cycle start"
          testID="cycle-start"
          hint={
            draft.templateId === 'custom'
              ? 'The date of day 1 of your cycle'
              : 'Day 1 of crew A’s cycle, whichever crew you are on'
          }
          value={draft.cycleStart}
          error={startErrors(draft).cycleStart}
          onChange={(cycleStart) => change({ cycleStart })}
        />
      )}
      <Button
        compact
        label={draft.findsDays ? 'Enter the date instead' : "I don't know this date"}
        onPress={() => change({ findsDays: !draft.findsDays })}
      />
      <TimeFields {...props} />
    </>
  );
}
