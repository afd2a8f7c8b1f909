function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Identifies an array item by its `id`, or by its index when it has none. */
export function getIdentity(item: unknown, index: number): unknown {
  return isObject(item) && 'id' in item ? item.id : index;
}

function reuseArray(previous: unknown[], next: unknown[]): unknown[] {
  const previousItems = new Map(previous.map((item, index) => [getIdentity(item, index), item]));
  const items = next.map((item, index) =>
    reuseValue(previousItems.get(getIdentity(item, index)), item),
  );
  const isEqual =
    items.length === previous.length && items.every((item, index) => item === previous[index]);
  return isEqual ? previous : items;
}

function reuseObject(previous: Record<string, unknown>, next: Record<string, unknown>): object {
  const entries = Object.entries(next).map(
    ([name, value]) => [name, reuseValue(previous[name], value)] as const,
  );
  const isEqual =
    entries.length === Object.keys(previous).length &&
    entries.every(([name, value]) => value === previous[name]);
  return isEqual ? previous : Object.fromEntries(entries);
}

function reuseValue(previous: unknown, next: unknown): unknown {
  if (previous === next) return previous;
  if (Array.isArray(next)) return Array.isArray(previous) ? reuseArray(previous, next) : next;
  if (!isObject(next) || !isObject(previous) || Array.isArray(previous)) return next;
  return reuseObject(previous, next);
}

/**
 * Returns a JSON value equal to `next` that shares every unchanged part with `previous`, so that
 * memoized rows do not re-render.
 */
export function reuseUnchanged<Value>(previous: unknown, next: Value): Value {
  // The result is deeply equal to `next`, so it has the same type.
  return reuseValue(previous, next) as Value;
}
