import { groupBy as groupIntoObject } from 'es-toolkit/array/groupBy';

/** Groups in the order of their first items. Without the prefix, an object would sort years and drop a name such as `__proto__`. */
export const groupBy = <Item, Key extends string | number | null | undefined>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key,
): Map<Key, Item[]> =>
  new Map(
    Object.values(
      groupIntoObject<Item, string>([...items], item => `:${keyOf(item)}`),
    ).map(group => [keyOf(group[0] as Item), group]),
  );

export const byId = <Item extends { id: string }>(
  items: readonly Item[],
): Map<string, Item> => new Map(items.map(item => [item.id, item]));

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
