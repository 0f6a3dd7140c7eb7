import type { ReactNode } from 'react';

import { ChipGroup } from '@/design-system/choices';
import { Text } from '@/design-system/text';
import { dayFromToday, fullDate, monthAndDay, weekdayAbbreviation } from '@/domain/date-text';
import { consecutiveDates, dayOfMonth, inWeeks, type IsoDate } from '@/domain/dates';
import { DAYS_TO_MARK } from '@/domain/find-my-days';
import { crewIndexesByLetter, hasNightCrews } from '@/domain/templates';
import { useRecords } from '@/store/records';

import { firstDayToMark, templateOf, type StepProps } from './draft';
import { cycleTiles } from './own-cycle-step';
import { TileGrid, type Tile } from './tile-grid';

const DAYS_OR_NIGHTS = [
  { value: false, label: 'Days' },
  { value: true, label: 'Nights' },
];

export function FindDays({ draft, change }: StepProps): ReactNode {
  const weekStart = useRecords(({ settings }) => settings.weekStartsOn);
  const template = templateOf(draft);
  const first = firstDayToMark(draft);

  if (template.id === 'custom') {
    const question = `Tap your place in the cycle: ${dayFromToday(first, draft.today)}`;
    const rows = cycleTiles(draft, (index) => ({
      role: 'radio',
      'aria-checked': index === draft.ownPosition,
      onPress: () => change({ ownPosition: index }),
    }));
    return (
      <>
        <Text kind="label">{question}</Text>
        <TileGrid role="radiogroup" label={question} rows={rows} />
      </>
    );
  }

  const asksNights = hasNightCrews(template);
  const worksNights = asksNights ? draft.worksNights : false;
  const crews = crewIndexesByLetter(template)
    .filter((index) => template.crews[index]!.worksNights === worksNights)
    .map((value) => ({ value, label: `Crew ${template.crews[value]!.letter}` }));
  const duty = asksNights ? (worksNights ? 'night' : 'day') : 't24';
  const tile = (date: IsoDate): Tile => {
    const isMarked = draft.marked.includes(date);
    return {
      role: 'checkbox',
      'aria-checked': isMarked,
      'aria-label': fullDate(date),
      number: dayOfMonth(date),
      caption: weekdayAbbreviation(date),
      shift: isMarked ? duty : 'off',
      onPress: () =>
        change({ marked: isMarked ? draft.marked.filter((day) => day !== date) : [...draft.marked, date] }),
    };
  };
  return (
    <>
      {asksNights && (
        <ChipGroup
          label="Days or nights?"
          choices={DAYS_OR_NIGHTS}
          value={worksNights}
          onChange={(nights) => change({ worksNights: nights, crewIndex: undefined })}
        />
      )}
      {crews.length > 0 && (
        <ChipGroup
          label="Your crew"
          choices={crews}
          value={draft.crewIndex}
          onChange={(crewIndex) => change({ crewIndex })}
        />
      )}
      <Text kind="label">Mark the days your shifts start, for two weeks from {monthAndDay(first)}</Text>
      <TileGrid
        label="Days your shifts start"
        rows={inWeeks(consecutiveDates(first, DAYS_TO_MARK), weekStart).map((week) =>
          week.map((date) => (date ? tile(date) : null)),
        )}
      />
      <Text kind="caption">
        Unmarked days are off. The crew letter is only a label; your marks set the calendar.
      </Text>
    </>
  );
}
