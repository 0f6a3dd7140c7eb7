import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { tick } from '@/infrastructure/haptics';

import { Icon } from './icon';
import { layout } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';
import { color, radius, size, space } from './tokens';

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
  onPress: () => void;
};

export function Chip({ label, spokenLabel, role = 'button', checked, onPress }: ChipProps): ReactNode {
  return (
    <Tappable
      role={role}
      aria-label={spokenLabel}
      aria-checked={checked}
      style={[styles.choice, styles.chip, checked && styles.chosen]}
      onPress={() => {
        tick();
        onPress();
      }}
    >
      {checked && <Icon name="check" size={14} />}
      <Text kind="label">{label}</Text>
    </Tappable>
  );
}

type GroupProps<Value> = {
  label: string;
  hideLabel?: boolean;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

export function ChipGroup<Value>({
  label,
  hideLabel,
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
      aria-current={chosen}
      accessibilityState={{ selected: chosen }}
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
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: 6,
  },
  card: { padding: space.md, gap: space.sm, borderColor: color.control },
  chosen: { borderColor: color.selectedBorder, backgroundColor: color.selected },
});
