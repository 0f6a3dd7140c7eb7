import { COLLECTION_KEYS, DEFAULT_RECORDS, type CollectionKey, type Records } from '@/domain/records';

import { byteLength, decodeDocument, encodeDocument, type Document } from './document-format';
import { ASIDE_PREFIX, type Storage } from './storage';

/** Android saves a value of over about 2 MB, but cannot read it back. */
const MAX_DOCUMENT_BYTES = 1_900_000;

export type RefusalReason = 'storage' | 'newerVersion' | 'tooLarge' | 'alreadySetUp' | 'nameTaken';

export class Refusal extends Error {
  constructor(readonly reason: RefusalReason) {
    super(reason);
  }
}

type Held = Document & { text: string | null; isSetAside?: boolean };

const needsRepair = (held: Held): held is Held & { damage: string } =>
  held.damage !== undefined && !held.isSetAside;

/**
 * The seven documents, and the rules that keep a read or a write from losing any of them.
 * Calls must not overlap: the store runs them through its queue.
 */
export class Vault {
  private readonly held = new Map<CollectionKey, Held>();
  private readonly unread = new Set<CollectionKey>();
  /** The collections that had text set aside since the user was last told. */
  readonly repaired = new Set<CollectionKey>();

  constructor(private readonly storage: Storage) {}

  /** What was last read or saved. Text that is not safely set aside yet keeps its collection empty. */
  get records(): Records {
    const entries = COLLECTION_KEYS.map((key) => {
      const held = this.held.get(key);
      const isBlocked = held?.damage !== undefined && this.unread.has(key);
      return [key, held && !isBlocked ? held.data : DEFAULT_RECORDS[key]];
    });
    return Object.fromEntries(entries) as Records;
  }

  get hasUnread(): boolean {
    return this.unread.size > 0;
  }

  get hasNewer(): boolean {
    return [...this.held.values()].some(({ isNewer }) => isNewer);
  }

  get needsRepair(): boolean {
    return [...this.held.values()].some(needsRepair);
  }

  /** Reads every document and writes nothing. Never rejects. */
  look(): Promise<void> {
    return this.fetch(COLLECTION_KEYS);
  }

  /** Reads every document and repairs what is damaged. Never rejects. */
  async refresh(): Promise<void> {
    await this.look();
    await this.repair();
  }

  /** Reads a document afresh for a change. Refuses while any document is unread. */
  async read<Key extends CollectionKey>(key: Key): Promise<Records[Key]> {
    await this.fetch([key]);
    await this.fetch([...this.unread]);
    await this.repair();
    if (this.hasUnread) throw new Refusal('storage');
    const held = this.held.get(key)!;
    if (held.isNewer) throw new Refusal('newerVersion');
    return held.data as Records[Key];
  }

  async update<Key extends CollectionKey>(
    key: Key,
    change: (data: Records[Key]) => Records[Key],
  ): Promise<void> {
    const before = await this.read(key);
    const data = change(before);
    if (data !== before) await this.write(key, data);
  }

  async clear(): Promise<void> {
    try {
      await this.storage.clear();
    } catch (error) {
      // Some keys may be gone.
      await this.refresh();
      throw error;
    }
    this.held.clear();
    this.unread.clear();
    this.repaired.clear();
  }

  private async fetch(keys: readonly CollectionKey[]): Promise<void> {
    await Promise.all(
      keys.map(async (key) => {
        const text = await this.storage.load(key).catch(() => undefined);
        // iOS forgets a key after failing to read its file, so finding nothing does not end a failure.
        if (text === undefined || (text === null && this.unread.has(key))) return void this.unread.add(key);
        this.unread.delete(key);
        if (this.held.get(key)?.text !== text) this.held.set(key, { ...decodeDocument(key, text), text });
      }),
    );
  }

  private async repair(): Promise<void> {
    for (const [key, held] of [...this.held]) {
      // On iOS any write would make a forgotten key permanent.
      if (this.hasUnread) return;
      if (!needsRepair(held)) continue;
      try {
        await this.setAside(key, held.damage);
      } catch {
        this.unread.add(key);
        return;
      }
      held.isSetAside = true;
      this.repaired.add(key);
      // The damage is safe now, so if this fails the next save can clean the document instead.
      await this.write(key, held.data).catch(() => undefined);
    }
  }

  private async setAside(key: CollectionKey, text: string): Promise<void> {
    for (let number = 1; ; number++) {
      const asideKey = `${ASIDE_PREFIX}${key}:${number}`;
      const existing = await this.storage.load(asideKey);
      if (existing === text) return;
      if (existing === null) return this.storage.save(asideKey, text);
    }
  }

  private async write(key: CollectionKey, data: Records[CollectionKey]): Promise<void> {
    const { envelope, text: before } = this.held.get(key)!;
    const text = encodeDocument({ envelope, data });
    const bytes = byteLength(text);
    if (bytes > MAX_DOCUMENT_BYTES && bytes > byteLength(before ?? '')) throw new Refusal('tooLarge');
    await this.storage.save(key, text);
    this.held.set(key, { envelope, data, text });
  }
}
