/** A map of strings that outlives the app. Every call may reject. */
export type Storage = {
  load(key: string): Promise<string | null>;
  save(key: string, value: string): Promise<void>;
  /** Removes every key of this app, and no other. */
  clear(): Promise<void>;
};

export const ASIDE_PREFIX = 'aside:';
