import { type KeyValueStore, readItemsByPrefix } from '@/services/platform/storage';

/** A UTF-16 unit takes at most 3 bytes, so a chunk stays far below Android's 2 MB per value. */
export const MAX_CHUNK_LENGTH = 100_000;
/** New items fill a chunk up to this length, so that edits seldom split it. */
const FILL_LENGTH = 75_000;

/** One collection, stored as numbered chunks so that a change rewrites only its own chunk. */
export class ChunkedCollection<Item extends { id: string }> {
  private readonly chunkIndexesById = new Map<string, number>();
  private readonly chunks: Map<string, Item>[] = [];
  private lastChunkLength = 0;
  private items: readonly Item[] | null = null;

  constructor(
    private readonly store: KeyValueStore,
    private readonly keyPrefix: string,
  ) {}

  /** Rejects if a chunk is missing or corrupt, or if a split was interrupted. */
  async loadChunks(): Promise<void> {
    const storedChunks = await readItemsByPrefix(this.store, this.keyPrefix);
    for (let chunkIndex = 0; chunkIndex < storedChunks.size; chunkIndex++) {
      const json = storedChunks.get(String(chunkIndex)) ?? '';
      this.chunks.push(new Map());
      this.lastChunkLength = json.length;
      for (const item of JSON.parse(json) as Item[]) {
        if (this.chunkIndexesById.has(item.id)) throw new Error(`id=${item.id} is in two chunks`);
        this.setItem(chunkIndex, item);
      }
    }
  }

  /** Returns the same array until the next change. */
  listItems(): readonly Item[] {
    return (this.items ??= this.chunks.flatMap((chunk) => Array.from(chunk.values())));
  }

  findItem(id: string): Item | undefined {
    const chunkIndex = this.chunkIndexesById.get(id);
    return chunkIndex === undefined ? undefined : this.getChunk(chunkIndex).get(id);
  }

  /** Calls must not overlap. */
  async applyChanges(upsertedItems: Item[], deletedIds: string[] = []): Promise<void> {
    this.items = null;
    const changedIndexes = new Set<number>();
    for (const id of deletedIds) {
      const chunkIndex = this.chunkIndexesById.get(id);
      if (chunkIndex === undefined) continue;
      this.getChunk(chunkIndex).delete(id);
      this.chunkIndexesById.delete(id);
      changedIndexes.add(chunkIndex);
    }
    for (const item of upsertedItems) {
      const chunkIndex = this.chunkIndexesById.get(item.id) ?? this.allocateChunk(item);
      this.setItem(chunkIndex, item);
      changedIndexes.add(chunkIndex);
    }
    for (const chunkIndex of changedIndexes) await this.writeChunk(chunkIndex);
  }

  /** Returns the index for a new item. It moves no stored item, so an interruption is harmless. */
  private allocateChunk(item: Item): number {
    if (this.chunks.length === 0 || this.lastChunkLength >= FILL_LENGTH) {
      this.chunks.push(new Map());
      this.lastChunkLength = 0;
    }
    this.lastChunkLength += JSON.stringify(item).length;
    return this.chunks.length - 1;
  }

  private async writeChunk(chunkIndex: number): Promise<void> {
    const chunk = this.getChunk(chunkIndex);
    const items = Array.from(chunk.values());
    const json = JSON.stringify(items);
    if (json.length <= MAX_CHUNK_LENGTH || items.length === 1) {
      if (chunkIndex === this.chunks.length - 1) this.lastChunkLength = json.length;
      return this.store.setItem(`${this.keyPrefix}${chunkIndex}`, json);
    }
    const newChunkIndex = this.chunks.length;
    for (const item of items.slice(Math.ceil(items.length / 2))) {
      chunk.delete(item.id);
      this.setItem(newChunkIndex, item);
    }
    // In this order, an interruption leaves a detectable duplicate instead of a silent loss.
    await this.writeChunk(newChunkIndex);
    await this.writeChunk(chunkIndex);
  }

  private setItem(chunkIndex: number, item: Item): void {
    this.getChunk(chunkIndex).set(item.id, item);
    this.chunkIndexesById.set(item.id, chunkIndex);
  }

  private getChunk(chunkIndex: number): Map<string, Item> {
    return (this.chunks[chunkIndex] ??= new Map());
  }
}
