import { expect, it, vi } from 'vitest';

import { deviceStorage } from './device-storage';

const values = vi.hoisted(() => new Map<string, string>());

vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: async (key: string, value: string) => void values.set(key, value),
    getAllKeys: async () => [...values.keys()],
    multiRemove: async (keys: string[]) => keys.forEach((key) => values.delete(key)),
  },
}));

it('clears the app’s documents and set-aside text, and no other key', async () => {
  for (const key of [
    'rotation',
    'overrides',
    'overtime',
    'categories',
    'court',
    'swaps',
    'settings',
    'aside:court:2',
    'another app',
  ])
    await deviceStorage.save(key, 'text');
  await deviceStorage.clear();
  expect([...values.keys()]).toEqual(['another app']);
  expect(await deviceStorage.load('another app')).toBe('text');
});
