import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';
import { color, radius, size, space } from './tokens';

const TONES = {
  primary: { ink: color.page, backgroundColor: color.primary, borderColor: color.primary },
  plain: { ink: color.text, backgroundColor: color.selected, borderColor: color.control },
  onTint: { ink: color.text, backgroundColor: color.page, borderColor: color.control },
  danger: { ink: color.danger, backgroundColor: color.dangerFill, borderColor: color.danger },
  disabled: { ink: color.disabled, backgroundColor: color.raised, borderColor: color.rule },
} as const;

type Control = { label: string; onPress: () => void; disabled?: boolean };
type Props = Control & {
  spokenLabel?: string;
  icon?: IconName;
  tone?: keyof typeof TONES;
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  spokenLabel,
  icon,
  tone = 'plain',
  compact,
  style,
  ...control
}: Props): ReactNode {
  const { ink, ...colors } = TONES[control.disabled ? 'disabled' : tone];
  return (
    <Tappable
      aria-label={spokenLabel}
      style={[styles.button, compact && styles.compact, colors, style]}
      {...control}
    >
      {icon && <Icon name={icon} size={16} tint={ink} />}
      <Text kind="label" tint={ink} centered>
        {label}
      </Text>
    </Tappable>
  );
}

export function IconButton({
  icon,
  label,
  bare,
  ...control
}: Control & { icon: IconName; bare?: boolean }): ReactNode {
  return (
    <Tappable aria-label={label} style={[styles.square, !bare && styles.framed]} {...control}>
      <Icon name={icon} size={22} tint={control.disabled ? color.activeTab : color.text} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  compact: { minHeight: size.touch, paddingHorizontal: space.md },
  square: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
  framed: { borderWidth: 1, borderColor: color.rule, backgroundColor: color.raised },
});
