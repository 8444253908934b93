import type { KeyValueStore } from './keyValueStore';

/** One kind of stored thing, a key for each, so that a damaged entry costs only itself. */
export interface Shelf<Item> {
  /** Undefined when the entry is missing or damaged. */
  get(id: string): Promise<Item | undefined>;
  getMany(ids: string[]): Promise<Map<string, Item>>;
  ids(): Promise<string[]>;
  put(id: string, item: Item): Promise<void>;
  putMany(items: [id: string, item: Item][]): Promise<void>;
  remove(...ids: string[]): Promise<void>;
  onOutsideChange(listener: (id: string) => void): () => void;
}

/** Leads every key. A release that changes what is stored takes the next number, and moves the old entries over. */
const FORMAT = 'v1';

function parseWhole<Item>(text: string | undefined, required: readonly (keyof Item)[]): Item | undefined {
  if (text === undefined) return undefined;
  try {
    const item = JSON.parse(text) as Item;
    return required.every((field) => item[field] !== undefined) ? item : undefined;
  } catch {
    // Damaged. Callers fetch a cached thing again, and report unsent work as lost.
    return undefined;
  }
}

/** `required` names fields that every whole entry has. */
export function openShelf<Item extends object>(
  store: KeyValueStore,
  name: string,
  required: readonly (keyof Item)[],
): Shelf<Item> {
  const prefix = `${FORMAT}/${name}/`;

  async function getMany(ids: string[]): Promise<Map<string, Item>> {
    const texts = ids.length > 0 ? await store.getMany(ids.map((id) => prefix + id)) : [];
    const items = new Map<string, Item>();
    ids.forEach((id, position) => {
      const item = parseWhole(texts[position], required);
      if (item) items.set(id, item);
    });
    return items;
  }

  async function putMany(items: [string, Item][]): Promise<void> {
    if (items.length > 0) await store.setMany(items.map(([id, item]) => [prefix + id, JSON.stringify(item)]));
  }

  return {
    getMany,
    putMany,
    get: async (id) => (await getMany([id])).get(id),
    ids: async () => (await store.keys(prefix)).map((key) => key.slice(prefix.length)),
    put: (id, item) => putMany([[id, item]]),
    remove: (...ids) => store.remove(ids.map((id) => prefix + id)),
    onOutsideChange: (listener) =>
      store.onOutsideChange((key) => {
        if (key.startsWith(prefix)) listener(key.slice(prefix.length));
      }),
  };
}
