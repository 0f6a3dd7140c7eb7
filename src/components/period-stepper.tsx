import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnounced } from '@/design-system/announce';
import { IconButton } from '@/design-system/button';
import { ChipGroup } from '@/design-system/choices';
import { closeDialog, openDialog } from '@/design-system/dialog';
import { Icon } from '@/design-system/icon';
import { layout } from '@/design-system/layout';
import { Tappable } from '@/design-system/tappable';
import { Text } from '@/design-system/text';
import { size, space } from '@/design-system/tokens';
import { monthAbbreviation, monthAndYear, rangeTitle } from '@/domain/date-text';
import {
  hasMonth,
  monthOf,
  monthsOfYear,
  plusDays,
  plusMonths,
  yearOf,
  type DateRange,
  type IsoDate,
  type IsoMonth,
} from '@/domain/dates';

type StepperProps = {
  unit: string;
  title: string;
  testID?: string;
  isFirst: boolean;
  isLast: boolean;
  onStep: (step: 1 | -1) => void;
  onTitlePress?: () => void;
  isExpanded?: boolean;
};

function Stepper({
  unit,
  title,
  testID,
  isFirst,
  isLast,
  onStep,
  onTitlePress,
  isExpanded,
}: StepperProps): ReactNode {
  const announced = useAnnounced(title);
  const text = (
    <Text kind="heading" centered maxFontSizeMultiplier={1.25} testID={testID}>
      {title}
    </Text>
  );
  return (
    <View style={layout.row}>
      <IconButton icon="back" label={`Previous ${unit}`} disabled={isFirst} onPress={() => onStep(-1)} />
      <View {...announced} style={layout.fill}>
        {onTitlePress ? (
          <Tappable aria-expanded={isExpanded} style={styles.title} onPress={onTitlePress}>
            {text}
            <Icon name="down" size={14} />
          </Tappable>
        ) : (
          text
        )}
      </View>
      <IconButton icon="forward" label={`Next ${unit}`} disabled={isLast} onPress={() => onStep(1)} />
    </View>
  );
}

type Props<Value> = { value: Value; range: DateRange; onChange: (value: Value) => void };

export function YearStepper({ value, range, onChange }: Props<number>): ReactNode {
  return (
    <Stepper
      unit="year"
      title={String(value)}
      isFirst={value <= yearOf(range.first)}
      isLast={value >= yearOf(range.last)}
      onStep={(step) => onChange(value + step)}
    />
  );
}

function MonthChooser({ value, range, onChange }: Props<IsoMonth>): ReactNode {
  const [year, setYear] = useState(yearOf(value));
  const choices = monthsOfYear(year)
    .filter((month) => hasMonth(range, month))
    .map((month) => ({ value: month, label: monthAbbreviation(month) }));
  return (
    <>
      <YearStepper value={year} range={range} onChange={setYear} />
      <ChipGroup
        hideLabel
        label="Month"
        columns={3}
        choices={choices}
        value={value}
        onChange={(month) => {
          closeDialog();
          onChange(month);
        }}
      />
    </>
  );
}

export function MonthStepper({
  testID,
  onTitlePress,
  ...props
}: Props<IsoMonth> & Pick<StepperProps, 'testID' | 'onTitlePress'>): ReactNode {
  const { value, range, onChange } = props;
  const choose = (): void =>
    void openDialog({ title: 'Choose a month', content: <MonthChooser {...props} /> });
  return (
    <Stepper
      unit="month"
      title={monthAndYear(value)}
      testID={testID}
      isFirst={value <= monthOf(range.first)}
      isLast={value >= monthOf(range.last)}
      onStep={(step) => onChange(plusMonths(value, step))}
      onTitlePress={onTitlePress ?? choose}
    />
  );
}

type DatesProps = Pick<StepperProps, 'onTitlePress' | 'isExpanded'> & {
  value: DateRange | undefined;
  range: DateRange;
  /** Gets the day just before or after the dates. */
  onStepTo: (date: IsoDate) => void;
};

export function DatesStepper({ value, range, onStepTo, ...title }: DatesProps): ReactNode {
  return (
    <Stepper
      unit="period"
      title={value ? rangeTitle(value) : 'Choose dates'}
      isFirst={!value || value.first <= range.first}
      isLast={!value || value.last >= range.last}
      onStep={(step) => value && onStepTo(plusDays(step > 0 ? value.last : value.first, step))}
      {...title}
    />
  );
}

const styles = StyleSheet.create({
  title: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
});
