import type { RecordChange } from './mutations';
import { reuseUnchanged } from './reuse-unchanged';

interface Identified {
  readonly id: string;
  readonly createdAt?: string;
}

/** Returns `item` itself when it already has the values of `fields`. */
export function setFields<Item extends object>(item: Item, fields: object | undefined): Item {
  return reuseUnchanged(item, { ...item, ...fields });
}

function insertByCreationTime<Item extends Identified>(items: Item[], record: Item): Item[] {
  const index = items.findIndex(({ createdAt = '' }) => createdAt > (record.createdAt ?? ''));
  return index === -1
    ? [...items, record]
    : [...items.slice(0, index), record, ...items.slice(index)];
}

/**
 * Returns `items` itself when the change has no effect. A snapshot can already include a queued
 * write whose response was lost, so applying a change twice equals applying it once.
 */
export function applyChange<Item extends Identified>(
  items: Item[],
  change: RecordChange<Item> | undefined,
): Item[] {
  if (!change) return items;
  const current = items.find(({ id }) => id === change.record.id);
  if (!current)
    return change.operation === 'create' ? insertByCreationTime(items, change.record) : items;
  if (change.operation === 'delete') return items.filter((item) => item !== current);
  const updated = setFields(current, change.fields);
  return updated === current ? items : items.map((item) => (item === current ? updated : item));
}
