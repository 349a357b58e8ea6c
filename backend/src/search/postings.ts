import { TypedFastBitSet } from 'typedfastbitset';

/** Items by their position in the index, which runs from newest to oldest. */
export type ItemSet = TypedFastBitSet;

/** Lists a value under a key, once if it comes several times running. */
export const listUnder = <K, V>(lists: Map<K, V[]>, key: K, value: V): void => {
  const list = lists.get(key);
  if (!list) {
    lists.set(key, [value]);
  } else if (list[list.length - 1] !== value) {
    list.push(value);
  }
};

export const noItems = (capacity: number): ItemSet =>
  TypedFastBitSet.fromWords(new Uint32Array((capacity >>> 5) + 1));

/** The items under each key: a list while they are few, then a bitset. */
export class Postings<Key> {
  private readonly lists = new Map<Key, number[]>();
  private readonly sets = new Map<Key, ItemSet>();

  constructor(private readonly capacity: number) {}

  /** Positions are added in rising order. */
  add(key: Key, position: number): void {
    const set = this.sets.get(key);
    if (set) {
      set.add(position);
      return;
    }
    listUnder(this.lists, key, position);
    if (this.lists.get(key)!.length > this.capacity / 64) {
      this.sets.set(key, this.anyOf([key]));
      this.lists.delete(key);
    }
  }

  has(key: Key): boolean {
    return this.sets.has(key) || this.lists.has(key);
  }

  anyOf(keys: readonly Key[]): ItemSet {
    const items = noItems(this.capacity);
    for (const key of keys) {
      const set = this.sets.get(key);
      if (set) {
        items.union(set);
      } else {
        this.lists.get(key)?.forEach(position => items.add(position));
      }
    }
    return items;
  }

  /** Returns the lowest position under `key` that is also in `items`. */
  findFirstIn(items: ItemSet, key: Key): number | undefined {
    const set = this.sets.get(key);
    const positions = set?.intersects(items) ? set : this.lists.get(key);
    for (const position of positions ?? []) {
      if (items.has(position)) {
        return position;
      }
    }
    return undefined;
  }

  countIn(items: ItemSet, key: Key): number {
    return (
      this.sets.get(key)?.intersection_size(items) ??
      this.lists
        .get(key)
        ?.reduce((sum, at) => sum + Number(items.has(at)), 0) ??
      0
    );
  }
}
