import { DarkTheme, Stack, ThemeProvider, usePathname } from 'expo-router';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { closeDialog, DialogHost } from '@/design-system/dialog';
import { useFontsSettled } from '@/design-system/fonts';
import { layout } from '@/design-system/layout';
import { absorbRepeatTap, noteTouch, TapShield } from '@/design-system/tap-shield';
import { ToastHost } from '@/design-system/toast';
import { color } from '@/design-system/tokens';
import { watchClock } from '@/store/clock';
import { useRecords, watchRecords } from '@/store/records';

import { KeyboardFocus } from './keyboard-focus';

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

/** Its children are mounted with the first screen. */
export function RootStack({ children }: { children: ReactNode }): ReactNode {
  const hasFonts = useFontsSettled();
  const isLoaded = useRecords((records) => records.isLoaded);
  const isReady = isLoaded && hasFonts;
  useEffect(() => watchRecords(), []);
  useEffect(() => watchClock(), []);
  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);
  return (
    isReady && (
      <>
        <Screens />
        {children}
      </>
    )
  );
}

function Screens(): ReactNode {
  const isSetUp = useRecords(({ rotation }) => rotation.length > 0);
  return (
    <ThemeProvider value={THEME}>
      <StatusBar style="light" />
      <View role="main" style={layout.fill} onStartShouldSetResponderCapture={noteTouch}>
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
        <AboveScreens />
        <KeyboardFocus />
      </View>
    </ThemeProvider>
  );
}

function AboveScreens(): ReactNode {
  const pathname = usePathname();
  useEffect(
    () => () => {
      // A dialog belongs to the screen that opened it, which a browser's Back button can take away.
      closeDialog();
      absorbRepeatTap();
    },
    [pathname],
  );
  return (
    <>
      <DialogHost />
      <ToastHost />
      <TapShield />
    </>
  );
}
