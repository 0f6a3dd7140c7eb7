import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/design-system/text';
import { color, space } from '@/design-system/tokens';

const STEP_NAMES = ['Rotation', 'Start', 'Crew'];

export function StepProgress({ step }: { step: number }): ReactNode {
  return (
    <View accessible role="img" aria-label={`Step ${step} of ${STEP_NAMES.length}`} style={styles.steps}>
      {STEP_NAMES.map((name, index) => (
        <View key={name} style={[styles.step, index < step && styles.reached]}>
          <Text kind="caption" centered maxFontSizeMultiplier={1.5}>
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: 6, padding: space.lg, paddingBottom: space.sm },
  step: { flex: 1, paddingTop: space.xs, borderTopWidth: 4, borderColor: color.rule },
  reached: { borderColor: color.primary },
});
