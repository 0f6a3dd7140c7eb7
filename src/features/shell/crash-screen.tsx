import type { ErrorBoundaryProps } from 'expo-router';
import { hide } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { DeadEnd } from '@/components/dead-end';
import { layout } from '@/design-system/layout';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => hide(), []);
  return (
    <View role="main" style={layout.fill}>
      <DeadEnd
        title="Something went wrong"
        message="This screen could not be shown. Your records have not been changed."
        action="Try again"
        onAction={retry}
      />
    </View>
  );
}
