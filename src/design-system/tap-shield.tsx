import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 300;

const useShield = create(() => ({ isUp: false }));

/** Keeps the second half of a double tap from pressing whatever the first half uncovers. */
export function absorbRepeatTap(): void {
  useShield.setState({ isUp: true });
  setTimeout(() => useShield.setState({ isUp: false }), DOUBLE_TAP_MS);
}

export function TapShield(): ReactNode {
  const isUp = useShield((shield) => shield.isUp);
  return isUp && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
