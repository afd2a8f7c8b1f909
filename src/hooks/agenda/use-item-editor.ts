import { randomUUID } from 'expo-crypto';
import useLatestCallback from 'use-latest-callback';

import type { Schemas } from '@/api/types';
import { buildMoveChange, type AgendaChange } from '@/utils/agenda/agenda-changes';
import {
  buildUpdateChange,
  toItemInput,
  toItemValues,
  validateItemInput,
  type ItemEdit,
  type ItemInput,
} from '@/utils/agenda/agenda-item-input';

type AgendaItem = Schemas['AgendaItem'];

interface ItemEditorOptions {
  readonly items: readonly AgendaItem[];
  readonly submitChange: (change: AgendaChange) => void;
  /** The open edit. It is kept outside the rows, which a virtualized list unmounts. */
  readonly edit: ItemEdit | null;
  readonly setEdit: (edit: ItemEdit | null) => void;
}

export type ItemEditor = ReturnType<typeof useItemEditor>;

/** The editing commands that an agenda and a template share. */
export function useItemEditor({ items, submitChange, edit, setEdit }: ItemEditorOptions) {
  const openEdit = items.some(({ id }) => id === edit?.itemId) ? edit : null;

  function addItems(inputs: readonly ItemInput[]): void {
    const newItems = inputs.map((input) => ({ id: randomUUID(), ...toItemValues(input) }));
    submitChange({ type: 'add', items: newItems });
  }

  function moveItem(itemId: string, toIndex: number): void {
    const change = buildMoveChange(items, itemId, toIndex);
    if (change) submitChange(change);
  }

  /** Saves and closes the open edit. Returns false, and leaves it open, if its input is invalid. */
  function finishEdit(): boolean {
    if (!openEdit) return true;
    if (validateItemInput(openEdit.input)) return false;
    const change = buildUpdateChange(openEdit);
    if (change) submitChange(change);
    setEdit(null);
    return true;
  }

  function startEdit({ id, title, presenter, minutes }: AgendaItem): void {
    if (!finishEdit()) return;
    const initialValues = { title, presenter, minutes };
    setEdit({ itemId: id, initialValues, input: toItemInput(initialValues) });
  }

  function changeEdit(input: ItemInput): void {
    if (openEdit) setEdit({ ...openEdit, input });
  }

  function deleteItem(itemId: string): void {
    setEdit(null);
    submitChange({ type: 'delete', itemId });
  }

  // These keep their identity, so that opening, typing in or closing an edit renders no other row.
  const rowCommands = {
    startEdit: useLatestCallback(startEdit),
    moveItem: useLatestCallback(moveItem),
  };

  return {
    items,
    rowCommands,
    edit: openEdit,
    addItems,
    moveItem,
    deleteItem,
    changeEdit,
    finishEdit,
  };
}
