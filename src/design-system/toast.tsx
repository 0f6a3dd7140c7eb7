import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import FlashMessage, { showMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LIVE_REGION } from './announce';
import { typeStyles } from './text';
import { color, radius, space } from './tokens';

export function showProblem(message: string): void {
  showMessage({ message, backgroundColor: color.dangerFill, color: color.danger });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost(): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View {...LIVE_REGION} style={styles.host}>
      <FlashMessage
        floating
        animated={false}
        duration={6000}
        statusBarHeight={top + space.sm}
        style={styles.toast}
        titleStyle={typeStyles.label}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'box-none' },
  toast: { borderRadius: radius.control, borderWidth: 1, borderColor: color.danger },
});
