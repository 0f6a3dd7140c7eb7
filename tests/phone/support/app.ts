import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { BackHandler, Dimensions, Modal } from 'react-native';

import type { Records, Rotation, TemplateId } from '@/domain/records';
import { actions } from '@/store/records';

import { rotation } from '../../fixtures/builders';

export const WINDOW = { width: 390, height: 844, scale: 3 };

type Rendered = { type: string; children: Rendered[] | null } | string | null;
type Launch = { records?: Partial<Records>; route?: string; fontScale?: number };

export const rotationOf = (templateId: TemplateId, crew?: string): Rotation[] => [
  rotation(templateId, '2027-01-01', crew),
];

function strayText(tree: Rendered | Rendered[]): string[] {
  if (typeof tree === 'string') return [tree];
  if (Array.isArray(tree)) return tree.flatMap(strayText);
  return tree?.children && tree.type !== 'Text' ? strayText(tree.children) : [];
}

/** Lets saves, validation and navigation finish. */
export async function settle(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(50));
  // A browser shows a string that is outside a Text; a phone does not.
  expect(strayText(screen.toJSON())).toEqual([]);
}

/** Opens the app at noon on Wednesday, 6 January 2027, with only the given records stored. */
export async function launch({ records = {}, route = '/', fontScale = 1 }: Launch = {}): Promise<void> {
  jest.useFakeTimers({ now: new Date(2027, 0, 6, 12) });
  Dimensions.set({ window: { ...WINDOW, fontScale }, screen: { ...WINDOW, fontScale } });
  await AsyncStorage.clear();
  for (const [key, data] of Object.entries(records))
    await AsyncStorage.setItem(key, JSON.stringify({ version: 1, data }));
  // The store is a module, so it still holds the last test's records.
  await actions.load();
  renderRouter('src/app', { initialUrl: route });
  await settle();
}

export async function stored<Key extends keyof Records>(key: Key): Promise<Records[Key] | undefined> {
  return JSON.parse((await AsyncStorage.getItem(key)) ?? '{}').data;
}

export const button = (name: string | RegExp) => screen.getByRole('button', { name });
export const heading = (name: string) => screen.queryByRole('heading', { name });
export const day = (date: string) => screen.getByTestId(`day-${date}`);

export async function press(element: ReturnType<typeof button>): Promise<void> {
  fireEvent.press(element);
  await settle();
}

export const tap = (name: string | RegExp) => press(button(name));
export const choose = (name: string) => press(screen.getByRole('radio', { name }));
export const openTab = (name: string) => press(screen.getByRole('tab', { name }));

export async function type(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

export const nativePicker = () =>
  screen.UNSAFE_root.findAll((node) => String(node.type) === 'DateTimePicker')[0];

/** Opens a field's native picker and answers as it would, with a local date and time. */
export async function pick(label: string, localTime: string): Promise<void> {
  await press(screen.getByLabelText(label));
  act(() => nativePicker()?.props.onValueChange({}, new Date(localTime)));
  await settle();
}

/** Presses Android's Back, which an open modal takes first. Resolves to false if the app would close. */
export async function pressSystemBack(): Promise<boolean> {
  const modal = screen.UNSAFE_queryByType(Modal);
  let isHandled = true;
  act(() => {
    if (modal) modal.props.onRequestClose();
    else isHandled = (BackHandler as unknown as { press(): boolean }).press();
  });
  await settle();
  return isHandled;
}
