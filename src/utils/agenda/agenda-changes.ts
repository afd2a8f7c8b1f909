import type { Schemas } from '@/api/types';

type AgendaItem = Schemas['AgendaItem'];

export type ItemValues = Pick<AgendaItem, 'title' | 'presenter' | 'minutes'>;
export type NewItem = ItemValues & { readonly id: string };

export type AgendaChange =
  | { readonly type: 'add'; readonly items: readonly NewItem[] }
  | {
      readonly type: 'update';
      readonly itemId: string;
      readonly fields: Schemas['AgendaItemUpdate'];
    }
  | { readonly type: 'move'; readonly itemId: string; readonly afterItemId: string | null }
  | { readonly type: 'delete'; readonly itemId: string };

export function buildRegularItem(item: NewItem): AgendaItem {
  return {
    ...item,
    kind: 'regular',
    isDeferred: false,
    carriedTaskIds: [],
    minutesVersionId: null,
  };
}

/** Idempotent, because a poll can deliver a change before its own request has resolved. */
export function applyAgendaChange(
  items: readonly AgendaItem[],
  change: AgendaChange,
): readonly AgendaItem[] {
  switch (change.type) {
    case 'add': {
      const existingIds = new Set(items.map(({ id }) => id));
      const newItems = change.items.filter(({ id }) => !existingIds.has(id));
      return [...items, ...newItems.map(buildRegularItem)];
    }
    case 'update':
      return items.map((item) =>
        item.id === change.itemId ? { ...item, ...change.fields } : item,
      );
    case 'move':
      return moveItem(items, change.itemId, change.afterItemId);
    case 'delete':
      return items.filter(({ id }) => id !== change.itemId);
  }
}

function moveItem(items: readonly AgendaItem[], itemId: string, afterItemId: string | null) {
  const item = items.find(({ id }) => id === itemId);
  const otherItems = items.filter(({ id }) => id !== itemId);
  const index = [null, ...otherItems.map(({ id }) => id)].indexOf(afterItemId);
  if (!item || index < 0) return items;
  return [...otherItems.slice(0, index), item, ...otherItems.slice(index)];
}

/** Returns the change that puts the item at `toIndex`, or null when that is out of range. */
export function buildMoveChange(
  items: readonly AgendaItem[],
  itemId: string,
  toIndex: number,
): AgendaChange | null {
  if (toIndex < 0 || toIndex >= items.length) return null;
  const otherItems = items.filter(({ id }) => id !== itemId);
  return { type: 'move', itemId, afterItemId: otherItems[toIndex - 1]?.id ?? null };
}

/** Returns the text that the user typed for `change`; it is empty for a move or a deletion. */
export function listTypedTexts(change: AgendaChange): string[] {
  if (change.type === 'add') return change.items.map(({ title }) => title);
  if (change.type !== 'update') return [];
  return [change.fields.title, change.fields.presenter].flatMap((text) => text ?? []);
}

export function buildDeferToggle(item: AgendaItem): AgendaChange {
  return { type: 'update', itemId: item.id, fields: { isDeferred: !item.isDeferred } };
}
