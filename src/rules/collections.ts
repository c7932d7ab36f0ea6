/** `Map.groupBy`, which Hermes lacks. Groups keep the order of the items. */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

export const byId = <Item extends { id: string }>(
  items: readonly Item[],
): Map<string, Item> => new Map(items.map(item => [item.id, item]));

export const chunks = <Item>(items: Item[], size: number): Item[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, at) =>
    items.slice(at * size, (at + 1) * size),
  );

/** Orders ISO dates and ids; `localeCompare` is a slow native call on Hermes. */
export const compareText = (first: string, second: string): number =>
  first < second ? -1 : first > second ? 1 : 0;

/** Computes a value once for each object, for as long as that object lives. */
export function memoized<Source extends object, Value>(
  compute: (source: Source) => Value,
): (source: Source) => Value {
  const values = new WeakMap<Source, { value: Value }>();
  return source => {
    const known = values.get(source) ?? { value: compute(source) };
    values.set(source, known);
    return known.value;
  };
}

/** Computes a value when it is first asked for, so that launch does not wait for it. */
export function once<Value extends object | string>(
  compute: () => Value,
): () => Value {
  let value: Value | undefined;
  return () => (value ??= compute());
}
