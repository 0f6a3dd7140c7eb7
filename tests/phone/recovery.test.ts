import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import * as dayPresentation from '@/features/calendar/day-presentation';

import { day, heading, launch, rotationOf, stored, tap, type } from './support/app';

const records = { rotation: rotationOf('24-48') };

test('a failed save is shown and spoken, keeps the input, and a retry makes one entry', async () => {
  await launch({ records, route: '/day/2027-01-04' });
  await tap('Add overtime');
  await type('Hours', '2,5');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('The disk is full.'));
  await tap('Save');
  expect(screen.getByText('Could not save – try again')).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Could not save – try again');
  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('2,5');
  expect(await stored('overtime')).toBeUndefined();

  await tap('Save');
  expect(screen.getByTestId('day-detail')).toBeVisible();
  expect(await stored('overtime')).toMatchObject([{ date: '2027-01-04', hours: 2.5 }]);
});

test('a render error offers a retry and leaves the records alone', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation();
  const fault = jest.spyOn(dayPresentation, 'presentDay').mockImplementation(() => {
    throw new Error('A bug in a screen.');
  });
  await launch({ records });
  fault.mockRestore();
  log.mockRestore();
  expect(heading('Something went wrong')).toBeVisible();

  await tap('Try again');
  expect(day('2027-01-04')).toHaveAccessibleName(/24-hour tour$/);
  expect(await stored('rotation')).toEqual(records.rotation);
});

test.each([
  ['/no/such/page', 'Page not found'],
  ['/day/2027-02-30', 'No such date'],
  ['/edit/overtime?id=gone', 'Not found'],
])('%s says "%s" and leads home', async (route, title) => {
  await launch({ records, route });
  expect(heading(title)).toBeVisible();
  await tap('Go to the calendar');
  expect(heading('Calendar')).toBeVisible();
});

test('an unknown route leads to the wizard when no rotation exists', async () => {
  await launch({ route: '/no/such/page' });
  await tap('Go to the calendar');
  expect(heading('Which rotation do you work?')).toBeVisible();
});
