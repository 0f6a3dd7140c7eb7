import type { Storage } from './storage';

export const memoryStorage = (values: Map<string, string> = new Map()): Storage => ({
  load: async (key) => values.get(key) ?? null,
  save: async (key, value) => void values.set(key, value),
  clear: async () => values.clear(),
});
