import type { ReactNode } from 'react';

import { SwipeDownload } from '@/features/calendar/swipe';
import { RootStack } from '@/features/shell/root-stack';

export { CrashScreen as ErrorBoundary } from '@/features/shell/crash-screen';

// Gives a directly opened route somewhere to go back to.
export const unstable_settings = { anchor: '(tabs)' };

export default function Layout(): ReactNode {
  return (
    <RootStack>
      <SwipeDownload />
    </RootStack>
  );
}
