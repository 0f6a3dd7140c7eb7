// Stand-ins for the native code that jest-expo's presets do not cover.
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('react-native-screens', () => ({
  ...jest.requireActual('react-native-screens'),
  enableScreens: jest.fn(),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('@expo/ui/community/datetime-picker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePicker: 'DateTimePicker',
}));

// An iPhone with a notch and a home bar.
jest.mock('react-native-safe-area-context', () => {
  const standIn = jest.requireActual('react-native-safe-area-context/jest/mock').default;
  const insets = Object.assign(standIn.initialWindowMetrics.insets, { top: 47, bottom: 34 });
  return { ...standIn, useSafeAreaInsets: () => insets };
});

// The presets give iOS's inert BackHandler to both platforms. This one calls the newest listener first.
jest.mock('react-native/Libraries/Utilities/BackHandler', () => {
  const listeners = new Set<() => boolean>();
  return {
    __esModule: true,
    default: {
      addEventListener(_event: string, listener: () => boolean) {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      },
      press: () => [...listeners].reverse().some((listener) => listener()),
    },
  };
});

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(72),
  };
});
