import { useEffect, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  Text as NativeText,
  Platform,
  StyleSheet,
  type TextProps,
  type TextStyle,
} from 'react-native';

import { color } from './tokens';

const face = (weight: string, fontSize: number, lineHeight: number): TextStyle => ({
  fontFamily: `WantedSans${weight}${Platform.OS === 'web' ? ', system-ui, sans-serif' : ''}`,
  fontSize,
  lineHeight,
  color: color.text,
  flexShrink: 1,
  // Lets a browser break a word that is longer than its row.
  minWidth: 0,
});

export const typeStyles = StyleSheet.create({
  display: { ...face('ExtraBold', 34, 41), letterSpacing: -1 },
  title: { ...face('ExtraBold', 26, 33), letterSpacing: -0.6 },
  heading: { ...face('ExtraBold', 20, 27), letterSpacing: -0.3 },
  body: face('Medium', 16, 24),
  label: face('Bold', 15, 21),
  caption: { ...face('Medium', 13, 18), color: color.quiet },
  tiny: face('Bold', 11, 14),
});

type Props = TextProps & { kind?: keyof typeof typeStyles; tint?: string; centered?: boolean };

export function Text({ kind = 'body', tint, centered, style, ...props }: Props): ReactNode {
  return (
    <NativeText
      // Tiny text labels the parts of a picture, such as a grid, which has no room to grow.
      allowFontScaling={kind !== 'tiny'}
      style={[typeStyles[kind], centered && styles.centered, tint !== undefined && { color: tint }, style]}
      {...props}
    />
  );
}

export function Heading({ level = 2, ...props }: Props & { level?: 1 | 2 }): ReactNode {
  return <Text kind="label" role="heading" aria-level={level} {...props} />;
}

/** Spoken when it appears. On a phone the role alone would say nothing. */
export function Alert({ message, ...props }: Props & { message: string }): ReactNode {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <Text role="alert" {...props}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
