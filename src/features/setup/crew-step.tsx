import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { shiftLook } from '@/components/shift-look';
import { joined, relativeDay, SHIFT_NAMES } from '@/content/wording';
import { ChoiceCard } from '@/design-system/choices';
import { Icon } from '@/design-system/icon';
import { Pill } from '@/design-system/pill';
import { Text } from '@/design-system/text';
import { color, space } from '@/design-system/tokens';
import { monthAndDay, shortDate, weekdayInitial } from '@/domain/date-text';
import { consecutiveDates, dayOfMonth, laterOf, type IsoDate } from '@/domain/dates';
import type { RotationPlan } from '@/domain/records';
import { patternShift } from '@/domain/rotation';
import { crewIndexesByLetter } from '@/domain/templates';

import { firstDayToMark, isDatedChange, planOf, templateOf, type Draft } from './draft';

const TWO_WEEKS = 14;

type Props = {
  draft: Draft;
  cycleStart: IsoDate;
  matchedCrew?: number;
  onChoose: (plan: RotationPlan) => void;
};

export function CrewStep({ draft, cycleStart, matchedCrew, onChoose }: Props): ReactNode {
  const template = templateOf(draft);
  const hasOwnFirstDay = isDatedChange(draft) || !!draft.present?.effectiveFrom;
  const first = hasOwnFirstDay ? firstDayToMark(draft) : laterOf(draft.today, cycleStart);
  return (
    <>
      {crewIndexesByLetter(template).map((crewIndex) => {
        const { letter, worksNights } = template.crews[crewIndex]!;
        const plan = planOf(draft, cycleStart, crewIndex);
        const days = consecutiveDates(first, TWO_WEEKS).map((date) => ({
          date,
          shift: patternShift(plan, date),
        }));
        const worked = days.filter(({ shift }) => shift !== 'off');
        const title = letter ? `Crew ${letter}` : 'My cycle';
        const isMatch = crewIndex === matchedCrew;
        const next =
          worked[0] &&
          `Next ${worked[0].shift === 't24' ? 'tour' : worksNights ? 'night' : 'shift'}: ${relativeDay(worked[0].date, draft.today)}`;
        return (
          <ChoiceCard
            key={crewIndex}
            testID={`crew-${letter ?? 'A'}`}
            title={title}
            chosen={isMatch}
            onPress={() => onChoose(plan)}
            spokenLabel={joined(
              [
                title,
                isMatch && 'Matches your days',
                ...worked.map(({ date, shift }) => `${SHIFT_NAMES[shift]} ${monthAndDay(date)}`),
              ],
              ', ',
            )}
            aside={isMatch ? <Pill text="Matches your days" /> : <Text kind="caption">{next}</Text>}
          >
            <View style={styles.days}>
              {days.map(({ date, shift }) => {
                const { ink, fill, icon } = shiftLook(shift);
                return (
                  <View key={date} style={[styles.day, { backgroundColor: icon ? fill : color.raised }]}>
                    <Text kind="tiny" tint={ink}>
                      {weekdayInitial(date)}
                    </Text>
                    <Text kind="tiny" tint={ink}>
                      {dayOfMonth(date)}
                    </Text>
                    {icon && <Icon name={icon} size={11} tint={ink} />}
                  </View>
                );
              })}
            </View>
          </ChoiceCard>
        );
      })}
      <Text kind="caption" centered>
        Two weeks from {shortDate(first)}. Everything stays on this phone.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', gap: space.xxs },
  day: { flex: 1, height: 52, alignItems: 'center', gap: 1, paddingTop: space.xs, borderRadius: 6 },
});
