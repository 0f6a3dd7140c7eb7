import { useFonts } from 'expo-font';
import { DarkTheme, Stack, ThemeProvider, usePathname, type ErrorBoundaryProps } from 'expo-router';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { DeadEnd } from '@/components/dead-end';
import { closeDialog, DialogHost } from '@/design-system/dialog';
import { FONT_FILES } from '@/design-system/fonts';
import { layout } from '@/design-system/layout';
import { ToastHost } from '@/design-system/toast';
import { color } from '@/design-system/tokens';
import { watchClock } from '@/store/clock';
import { useRecords, watchRecords } from '@/store/records';

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: color.page } };

const SCREENS_AFTER_SETUP = [
  '(tabs)',
  'day/[date]',
  'year',
  'overtime',
  'categories',
  'change-rotation',
  'edit/day',
  'edit/overtime',
  'edit/court',
  'edit/swap',
  'edit/category',
  'edit/cutoff',
];

// On the web, hidden tabs would otherwise take keyboard focus.
enableScreens();
void preventAutoHideAsync();

export function AppShell(): ReactNode {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const isLoaded = useRecords((records) => records.isLoaded);
  // A browser swaps fonts in as they arrive; a phone does not.
  const isReady = isLoaded && (Platform.OS === 'web' || hasFonts || fontError !== null);
  useEffect(() => watchRecords(), []);
  useEffect(() => watchClock(), []);
  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);
  return isReady && <Screens />;
}

function Screens(): ReactNode {
  const isSetUp = useRecords(({ rotation }) => rotation.length > 0);
  return (
    <ThemeProvider value={THEME}>
      <StatusBar style="light" />
      <View role="main" style={layout.fill}>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={isSetUp}>
            {SCREENS_AFTER_SETUP.map((name) => (
              <Stack.Screen key={name} name={name} />
            ))}
          </Stack.Protected>
          <Stack.Protected guard={!isSetUp}>
            <Stack.Screen name="setup" />
          </Stack.Protected>
        </Stack>
        <RouteDialogs />
        <ToastHost />
      </View>
    </ThemeProvider>
  );
}

/** A dialog belongs to the screen that opened it, which a browser's Back button can take away. */
function RouteDialogs(): ReactNode {
  const pathname = usePathname();
  useEffect(() => () => closeDialog(), [pathname]);
  return <DialogHost />;
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => hide(), []);
  return (
    <DeadEnd
      title="Something went wrong"
      message="This screen could not be shown. Your records have not been changed."
      action="Try again"
      onAction={retry}
    />
  );
}
