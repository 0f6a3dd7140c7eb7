import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
} from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { overtime } from '../fixtures/builders';
import {
  choose,
  day,
  heading,
  launch,
  nativePicker,
  pick,
  press,
  pressSystemBack,
  rotationOf,
  settle,
  stored,
  tap,
  type,
  WINDOW,
} from './support/app';

const records = { rotation: rotationOf('24-48') };

if (Platform.OS === 'android') {
  describe('the system Back button', () => {
    it('steps the wizard back with its input kept, then leaves the app', async () => {
      await launch();
      await press(screen.getByTestId('template-kelly'));
      await pick('Cycle start', '2027-01-02T12:00');
      await tap('Continue');

      expect(await pressSystemBack()).toBe(true);
      expect(screen.getByLabelText('Cycle start')).toHaveTextContent('Sat, Jan 2, 2027');
      expect(await pressSystemBack()).toBe(true);
      expect(heading('Which rotation do you work?')).toBeVisible();
      expect(await pressSystemBack()).toBe(false);
      expect(await stored('rotation')).toBeUndefined();
    });

    it('asks before it discards input, and closes the question without discarding', async () => {
      await launch({ records, route: '/day/2027-01-04' });
      await tap('Add overtime');
      await type('Hours', '3');
      await pressSystemBack();
      expect(heading('Discard changes?')).toBeVisible();

      await pressSystemBack();
      expect(heading('Discard changes?')).toBeNull();
      expect(screen.getByLabelText('Hours')).toHaveDisplayValue('3');

      await pressSystemBack();
      await tap('Discard');
      expect(screen.getByTestId('day-detail')).toBeVisible();
    });
  });
}

test('going back from a rotation change moves one step, then asks', async () => {
  async function swipeBack(): Promise<void> {
    act(() => router.back());
    await settle();
  }
  await launch({ records, route: '/settings' });
  await tap('Change rotation');
  await press(screen.getByTestId('template-kelly'));
  await pick('Cycle start', '2027-01-02T12:00');
  await swipeBack();
  expect(screen.getByTestId('template-kelly')).toBeSelected();
  await swipeBack();
  await tap('Discard');
  expect(heading('Settings')).toBeVisible();
});

test('a conflict is spoken as it arises in the court form', async () => {
  await launch({ records, route: '/edit/court' });
  await pick('Date', '2027-01-07T12:00');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('On duty this day');
});

test('the log keeps a pay period and filters it by category', async () => {
  const entries = [
    overtime('a', { date: '2027-01-04' }),
    overtime('b', { date: '2027-01-12', hours: 3 }),
    overtime('c', { date: '2027-01-07', hours: 5, categoryId: 'detail' }),
  ];
  await launch({ records: { ...records, overtime: entries }, route: '/overtime' });
  await choose('Dates');
  await pick('From', '2026-12-31T12:00');
  await tap('Keep as my pay period');
  expect(await stored('settings')).toMatchObject({ payPeriod: { first: '2026-12-31', last: '2027-01-06' } });
  await tap('Next period');
  expect(screen.getByTestId('overtime-totals')).toHaveTextContent(/^8 h2 entries/);
  await tap('Category: all');
  await choose('Detail');
  expect(screen.getByTestId('overtime-totals')).toHaveTextContent(/^5 h1 entry/);
});

describe('the native picker', () => {
  it('reports the local date, and closes itself only where it is a dialog', async () => {
    await launch({ records, route: '/edit/court' });
    await pick('Date', '2027-03-14T23:30');
    expect(screen.getByLabelText('Date')).toHaveTextContent('Sun, Mar 14, 2027');
    expect(nativePicker() === undefined).toBe(Platform.OS === 'android');
  });

  it('opens at the field’s date, within the allowed dates', async () => {
    await launch({ records, route: '/edit/court?date=2027-02-03' });
    await press(screen.getByLabelText('Date'));
    expect(nativePicker()?.props).toMatchObject({
      value: new Date(2027, 1, 3, 12),
      minimumDate: new Date(1970, 0, 1, 12),
      maximumDate: new Date(2028, 11, 31, 12),
    });
  });

  it('opens at the field’s time, on a 24-hour clock', async () => {
    await launch({ records, route: '/edit/court' });
    await press(screen.getByLabelText('Time'));
    expect(nativePicker()?.props).toMatchObject({
      value: new Date(2027, 0, 15, 9),
      is24Hour: true,
      locale: 'en_GB',
    });
  });
});

describe.each([1, 2])('at font scale %d', (fontScale) => {
  const entry = {
    id: 'o',
    date: '2027-01-04',
    hours: 2,
    categoryId: 'court',
    createdAt: '2027-01-05T12:00:00Z',
  };

  it.each([
    ['/year?year=2027', /^2027$/],
    ['/overtime', /^Mon, Jan 4/],
    ['/categories', /^Holdover$/],
    ['/edit/category', /^Save$/],
    ['/edit/cutoff', /^12:00$/],
    ['/change-rotation', /^Which rotation/],
  ])('%s opens', async (route, text) => {
    await launch({ records: { ...records, overtime: [entry] }, route, fontScale });
    expect(screen.getAllByText(text)[0]).toBeVisible();
  });
});

describe('a swipe', () => {
  async function swipe(translationX: number): Promise<void> {
    const detector = screen.UNSAFE_getByType(GestureDetector);
    const page = detector.find((node) => String(node.type) === 'View' && 'onLayout' in node.props);
    fireEvent(page, 'layout', { nativeEvent: { layout: WINDOW } });
    act(() =>
      fireGestureHandler(detector.props.gesture, [
        { state: State.ACTIVE, translationX },
        { state: State.END, translationX, velocityX: 0 },
      ]),
    );
    await settle();
  }

  it('turns the month when it is long enough, and stops at the start of the range', async () => {
    await launch({ records });
    for (const [distance, month] of [
      [-20, 'January'],
      [-200, 'February'],
      [200, 'January'],
      [200, 'January'],
    ] as const) {
      await swipe(distance);
      expect(screen.getByTestId('month-title')).toHaveTextContent(`${month} 2027`);
    }
  });
});

test('only the days of the shown month can take the focus', async () => {
  await launch({ records });
  await tap('Next month');
  const days = screen.getAllByTestId(/^day-/, { includeHiddenElements: true });
  const reachable = days.filter(({ props }) => props.focusable || props.accessible);
  expect(days).toHaveLength(31 + 28 + 31);
  expect(reachable.map(({ props }) => props.testID.slice(4, 11))).toEqual(Array(28).fill('2027-02'));
});

describe('large text', () => {
  it('turns the month into a list of weeks whose days open', async () => {
    await launch({ records, fontScale: 2 });
    expect(screen.getAllByRole('heading', { name: /^Week of/ })).toHaveLength(6);
    expect(screen.getAllByTestId(/^day-2027-01/)).toHaveLength(31);
    expect(day('2027-01-04')).toHaveTextContent(/24-hour tour/);
    await press(day('2027-01-04'));
    expect(screen.getByTestId('day-detail')).toBeVisible();
  });

  it('keeps the grid below a font scale of 1.4', async () => {
    await launch({ records, fontScale: 1.3 });
    expect(screen.queryByText(/^Week of/)).toBeNull();
    expect(day('2027-01-04')).toBeVisible();
  });
});

describe('the save bar', () => {
  const KEYBOARD_HEIGHT = 300;
  const frame = () =>
    screen.UNSAFE_getByType(KeyboardAvoidingView).find((node) => String(node.type) === 'View');

  /** The room between the Save button and the bottom of the screen. Jest has no layout to measure. */
  const clearance = (): number =>
    [frame(), screen.getByTestId('bottom-bar')].reduce(
      (sum, view) => sum + Number(StyleSheet.flatten(view.props.style).paddingBottom ?? 0),
      0,
    );

  async function moveKeyboard(action: 'Show' | 'Hide'): Promise<void> {
    const height = action === 'Show' ? KEYBOARD_HEIGHT : 0;
    const endCoordinates = { screenX: 0, screenY: WINDOW.height - height, width: WINDOW.width, height };
    act(() => {
      for (const tense of Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did'])
        DeviceEventEmitter.emit(`keyboard${tense}${action}`, {
          endCoordinates,
          duration: 0,
          easing: 'keyboard',
        });
    });
    await settle();
  }

  it.each(['overtime', 'court', 'swap'])(
    'clears the home bar and the keyboard in the %s form',
    async (form) => {
      await launch({ records, route: `/edit/${form}` });
      fireEvent(frame(), 'layout', { persist() {}, nativeEvent: { layout: { x: 0, y: 0, ...WINDOW } } });
      await settle();
      const atRest = clearance();
      expect(atRest).toBeGreaterThan(initialWindowMetrics!.insets.bottom);

      await moveKeyboard('Show');
      expect(clearance()).toBeGreaterThan(KEYBOARD_HEIGHT);
      expect(clearance()).toBeLessThanOrEqual(KEYBOARD_HEIGHT + 16);

      await moveKeyboard('Hide');
      expect(clearance()).toBe(atRest);
    },
  );

  it("scrolls to no field when the keyboard is a native picker's", async () => {
    await launch({ records, route: '/edit/court' });
    await moveKeyboard('Show');
    // The real method throws when it is given no input.
    expect(ScrollView.prototype.scrollResponderScrollNativeHandleToKeyboard).not.toHaveBeenCalled();
  });

  it.each(['/edit/swap', '/change-rotation', '/overtime'])(
    'scrolls only %s to its focused field',
    async (route) => {
      await launch({ records, route: '/settings' });
      act(() => router.navigate(route as '/'));
      await settle();
      const scroll = jest
        .mocked(ScrollView.prototype.scrollResponderScrollNativeHandleToKeyboard)
        .mockClear();
      const focus = jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({} as never);
      await moveKeyboard('Show');
      focus.mockRestore();
      expect(scroll).toHaveBeenCalledTimes(1);
    },
  );
});
