import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { tick } from '@/infrastructure/haptics';

import { Icon } from './icon';
import { layout } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';
import { color, radius, size, space } from './tokens';

const MARK_SIZE = 14;

type Choice<Value> = { value: Value; label: string };

export const choicesOf = <Value extends string>(
  values: readonly Value[],
  labels: Record<Value, string>,
): Choice<Value>[] => values.map((value) => ({ value, label: labels[value] }));

type ChipProps = {
  label: string;
  spokenLabel?: string;
  role?: 'radio' | 'checkbox' | 'button';
  checked?: boolean;
  /** Gives it an equal share of a row of that many. Large text makes them fewer. */
  columns?: number;
  onPress: () => void;
};

function columnStyle(columns: number, fontScale: number): ViewStyle {
  const count = Math.ceil(columns / Math.max(1, fontScale));
  return {
    flexGrow: 1,
    flexBasis: `${100 / (count + 1)}%`,
    maxWidth: `${100 / count}%`,
    paddingHorizontal: 0,
  };
}

/** A button cannot be checked, so it says in another way that it is the choice made. */
const chosenButton = (chosen: boolean | undefined): object => ({
  'aria-current': chosen,
  accessibilityState: { selected: chosen },
});

export function Chip({
  label,
  spokenLabel,
  role = 'button',
  checked,
  columns,
  onPress,
}: ChipProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const mark = checked ? 'check' : role === 'checkbox' ? 'box' : undefined;
  return (
    <Tappable
      role={role}
      aria-label={spokenLabel}
      {...(role === 'button' ? chosenButton(checked) : { 'aria-checked': checked })}
      style={[
        styles.choice,
        styles.chip,
        mark && styles.marked,
        checked && styles.chosen,
        !!columns && columnStyle(columns, fontScale),
      ]}
      onPress={() => {
        tick();
        onPress();
      }}
    >
      {mark && <Icon name={mark} size={MARK_SIZE} />}
      <Text kind="label">{label}</Text>
    </Tappable>
  );
}

type GroupProps<Value> = {
  label: string;
  hideLabel?: boolean;
  columns?: number;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

export function ChipGroup<Value>({
  label,
  hideLabel,
  columns,
  choices,
  value,
  onChange,
}: GroupProps<Value>): ReactNode {
  return (
    <View style={layout.stack}>
      {!hideLabel && <Text kind="label">{label}</Text>}
      <View role="radiogroup" aria-label={label} style={layout.wrap}>
        {choices.map((choice) => (
          <Chip
            key={String(choice.value)}
            role="radio"
            columns={columns}
            label={choice.label}
            checked={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </View>
    </View>
  );
}

type CardProps = {
  title: string;
  aside?: ReactNode;
  spokenLabel?: string;
  chosen: boolean;
  testID?: string;
  onPress: () => void;
  children?: ReactNode;
};

export function ChoiceCard({
  title,
  aside,
  spokenLabel,
  chosen,
  children,
  ...control
}: CardProps): ReactNode {
  return (
    <Tappable
      aria-label={spokenLabel}
      {...chosenButton(chosen)}
      style={[styles.choice, styles.card, chosen && styles.chosen]}
      {...control}
    >
      <View style={layout.spread}>
        <View style={layout.row}>
          {chosen && <Icon name="check" size={16} />}
          <Text kind="heading">{title}</Text>
        </View>
        {aside}
      </View>
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  choice: {
    borderWidth: 2,
    borderColor: color.rule,
    borderRadius: radius.control,
    backgroundColor: color.card,
  },
  chip: {
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 10 + (MARK_SIZE + space.xs) / 2,
    paddingVertical: 6,
  },
  // The mark takes its room from the padding, so that no chip moves when one is chosen.
  marked: { paddingHorizontal: 10 },
  card: { padding: space.md, gap: space.sm, borderColor: color.control },
  chosen: { borderColor: color.selectedBorder, backgroundColor: color.selected },
});
