import type { KeyValueStore, Storage, StorageArea } from '@/services/types';

/** In-memory storage that records its writes and can be made to fail. */
export class FakeStorage implements Storage {
  readonly areas: Record<StorageArea, Map<string, string>> = {
    settings: new Map(),
    active: new Map(),
    history: new Map(),
  };
  readonly openedAreas = new Set<StorageArea>();
  writeCount = 0;
  /** Opening, reading and writing all throw. */
  isUnavailable = false;
  /** Opening one of these areas throws. */
  readonly unavailableAreas = new Set<StorageArea>();
  /** Every write to one of these areas throws. */
  readonly readOnlyAreas = new Set<StorageArea>();
  /** This many of the next writes throw. */
  failingWriteCount = 0;
  /** Called after each completed `set` or `remove`. */
  onWrite: (() => void) | undefined;

  openArea(area: StorageArea): KeyValueStore {
    if (this.isUnavailable || this.unavailableAreas.has(area))
      throw new Error(`Cannot open area=${area}`);
    this.openedAreas.add(area);
    const values = this.areas[area];
    return {
      getString: (key) => values.get(key),
      getAllKeys: () => [...values.keys()],
      set: (key, value) => this.runWrite(area, () => values.set(key, value)),
      remove: (key) => this.runWrite(area, () => values.delete(key)),
    };
  }

  /** What a relaunch would find if the app were killed now. */
  clone(): FakeStorage {
    const copy = new FakeStorage();
    for (const area of ['settings', 'active', 'history'] as const)
      copy.areas[area] = new Map(this.areas[area]);
    return copy;
  }

  private runWrite(area: StorageArea, write: () => void) {
    if (this.readOnlyAreas.has(area)) throw new Error(`Cannot write to area=${area}`);
    if (this.failingWriteCount > 0) {
      this.failingWriteCount -= 1;
      throw new Error('Write failed');
    }
    write();
    this.writeCount += 1;
    this.onWrite?.();
  }
}
