import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, within } from '@testing-library/react-native';

import type { TemplateId } from '@/domain/records';

import {
  button,
  choose,
  day,
  heading,
  launch,
  openTab,
  pick,
  press,
  rotationOf,
  stored,
  tap,
  type,
} from './support/app';

const REST_CONFLICT = 'Morning after night/24h tour';

// Check 11 covers every flow in this file.
const network = jest.fn(() => {
  throw new Error('Airplane mode is on.');
});
beforeAll(() => Object.assign(globalThis, { fetch: network, XMLHttpRequest: network, WebSocket: network }));
afterEach(() => expect(network).not.toHaveBeenCalled());

async function setUp(template: TemplateId, crew: string): Promise<void> {
  await launch();
  await press(screen.getByTestId(`template-${template}`));
  await pick('Cycle start', '2027-01-01T12:00');
  await tap('Continue');
  expect(await stored('rotation')).toBeUndefined();
  await press(screen.getByTestId(`crew-${crew}`));
}

async function addSwap(direction: string, hours: string): Promise<void> {
  await tap('Add swap');
  await choose(direction);
  await type('Colleague', 'Smith');
  await type('Hours', hours);
  await tap('Save');
  await tap('Not now');
}

test('1. First launch', async () => {
  await setUp('24-48', 'A');
  expect(day('2027-01-01')).toHaveAccessibleName('Friday, January 1, 2027, 24-hour tour');
  expect(day('2027-01-02')).toHaveAccessibleName('Saturday, January 2, 2027, Off');
  expect(day('2027-01-03')).toHaveAccessibleName('Sunday, January 3, 2027, Off');
  expect(screen.queryByText(/sign in|log in|account/i)).toBeNull();
});

test('2. Generation range', async () => {
  await launch({ records: { rotation: rotationOf('24-48') } });
  expect(button('Previous month')).toBeDisabled();
  const next = button('Next month');
  for (let taps = 0; taps < 25; taps++) await press(next);
  expect(screen.getByTestId('month-title')).toHaveTextContent('December 2028');
  expect(button('Next month')).toBeDisabled();
  expect(screen.getAllByLabelText(/December \d+, 2028, (24-hour tour|Off)$/)).toHaveLength(31);
  expect(day('2028-12-30')).toHaveAccessibleName(/24-hour tour$/);
});

test('3. Pitman crews', async () => {
  await setUp('pitman', 'C');
  const nights = [1, 2, 5, 6, 7, 10, 11];
  for (let date = 1; date <= 14; date++) {
    const cell = day(`2027-01-${String(date).padStart(2, '0')}`);
    expect(cell).toHaveAccessibleName(nights.includes(date) ? /Night shift$/ : /Off$/);
  }
  await press(day('2027-01-01'));
  expect(within(screen.getByTestId('day-detail')).getByText(/19:00 to 07:00/)).toBeVisible();
});

test('4. Override', async () => {
  await launch({ records: { rotation: rotationOf('48-96') } });
  await press(day('2027-01-07'));
  await tap('Edit day');
  await choose('Vacation');
  await tap('Save');
  await tap('Back');
  expect(day('2027-01-06')).toHaveAccessibleName(/Off$/);
  expect(day('2027-01-07')).toHaveAccessibleName(/Vacation, edited$/);
  expect(day('2027-01-08')).toHaveAccessibleName(/24-hour tour$/);
});

test('5. Revert', async () => {
  const edit = { date: '2027-01-07', shift: 'vacation', updatedAt: '2027-01-02T12:00:00Z' } as const;
  await launch({ records: { rotation: rotationOf('48-96'), overrides: { [edit.date]: edit } } });
  await press(day(edit.date));
  await tap('Revert to pattern');
  expect(screen.queryByText('Revert to pattern')).toBeNull();
  await tap('Back');
  expect(day(edit.date)).toHaveAccessibleName(/24-hour tour$/);
});

test('6. Overtime', async () => {
  await launch({ records: { rotation: rotationOf('24-48') } });
  await press(day('2027-01-04'));
  await tap('Add overtime');
  await type('Hours', '2.5');
  await choose('Holdover');
  await tap('Save');
  await tap('Back');
  expect(day('2027-01-04')).toHaveAccessibleName(/2\.5 h overtime$/);
  await openTab('Summary');
  expect(screen.getByTestId('summary-overtime')).toHaveTextContent(/2\.5 h.*1 entry.*Holdover/);
});

test('7. Invalid overtime', async () => {
  await launch({ records: { rotation: rotationOf('24-48') }, route: '/day/2027-01-04' });
  await tap('Add overtime');
  for (const [hours, error] of Object.entries({
    0: 'Hours must be more than 0.',
    25: 'Hours must be 24 or less.',
  })) {
    await type('Hours', hours);
    expect(screen.getByText(error)).toBeVisible();
    expect(button('Save')).toBeDisabled();
    await tap('Save');
  }
  expect(await stored('overtime')).toBeUndefined();
});

test('8. Duty conflict', async () => {
  await launch({ records: { rotation: rotationOf('24-48') } });
  await press(day('2027-01-07'));
  await tap('Add court date');
  await pick('Time', '2001-01-15T10:00');
  await type('Case reference', '27-CR-104');
  await tap('Save');
  expect(within(button(/27-CR-104/)).getByText('On duty this day')).toBeVisible();
  expect(await stored('court')).toMatchObject([{ date: '2027-01-07', time: '10:00' }]);
  await tap('Back');
  expect(day('2027-01-07')).toHaveAccessibleName(/court conflict$/);
});

test('9. Rest conflict', async () => {
  await launch({ records: { rotation: rotationOf('pitman', 'C') }, route: '/day/2027-01-08' });
  await tap('Add court date');
  await pick('Time', '2001-01-15T09:00');
  await type('Case reference', '27-CR-104');
  expect(screen.getByText(REST_CONFLICT)).toBeVisible();
  await tap('Save');
  expect(within(button(/27-CR-104/)).getByText(REST_CONFLICT)).toBeVisible();

  await tap(/27-CR-104/);
  await pick('Time', '2001-01-15T14:00');
  expect(screen.queryByText(REST_CONFLICT)).toBeNull();
  await tap('Save');
  expect(button(/27-CR-104/)).toHaveTextContent(/14:00/);
  expect(screen.queryByText(REST_CONFLICT)).toBeNull();
});

test('10. Swap balance', async () => {
  await launch({ records: { rotation: rotationOf('24-48') }, route: '/swaps' });
  await addSwap('They covered me', '24');
  await addSwap('I covered them', '12');
  // Overall, and with Smith.
  expect(screen.getAllByText('You owe 12 h')).toHaveLength(2);
});

test('11. Offline', async () => {
  await setUp('kelly', 'B');
  for (const tab of ['Court', 'Swaps', 'Summary', 'Settings', 'Calendar']) {
    await openTab(tab);
    expect(heading(tab)).toBeVisible();
  }
});

test('12. Delete all', async () => {
  const swap = {
    id: 's',
    date: '2027-01-04',
    colleague: 'Smith',
    direction: 'iCovered',
    hours: 8,
    isPayback: false,
  } as const;
  await launch({ records: { rotation: rotationOf('24-48'), swaps: [swap] }, route: '/settings' });
  await tap(/Delete all data/);
  expect(button('Delete everything')).toBeDisabled();
  await type('Type DELETE to confirm', 'DELETE');
  await tap('Delete everything');
  expect(heading('Which rotation do you work?')).toBeVisible();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
