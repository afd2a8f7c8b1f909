import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { MAX_AGENDA_ITEMS, MAX_TEMPLATE_NAME_LENGTH } from '@/constants/limits';
import { useItemEditor } from '@/hooks/agenda/use-item-editor';
import { useLengthError } from '@/hooks/use-length-error';
import { applyAgendaChange, buildRegularItem } from '@/utils/agenda/agenda-changes';
import {
  parseItemLine,
  toItemInput,
  toItemValues,
  validateItemInput,
  type ItemEdit,
} from '@/utils/agenda/agenda-item-input';

type Template = Schemas['Template'];

function buildEditableItems(template: Template | undefined): readonly Schemas['AgendaItem'][] {
  return (template?.items ?? []).map((item) =>
    buildRegularItem({ ...item, id: randomUUID(), presenter: null }),
  );
}

export function useTemplateForm(template: Template | undefined, isNew: boolean) {
  const { t } = useTranslation(['templates', 'agenda', 'common', 'errors']);
  const [initial] = useState(() => ({
    id: template && !isNew ? template.id : randomUUID(),
    name: template?.name ?? '',
    items: buildEditableItems(template),
  }));
  const [name, setName] = useState(initial.name);
  const [items, setItems] = useState(initial.items);
  const [edit, setEdit] = useState<ItemEdit | null>(null);
  const [entryText, setEntryText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const editor = useItemEditor({
    items,
    submitChange: (change) => setItems((currentItems) => applyAgendaChange(currentItems, change)),
    edit,
    setEdit,
  });

  // Saving includes the open edit and the text in the entry row, though neither was confirmed.
  const inputs = [
    ...items.map((item) => (item.id === edit?.itemId ? edit.input : toItemInput(item))),
    ...(entryText.trim() ? [parseItemLine(entryText, false)] : []),
  ];
  const lengthError = useLengthError(name, MAX_TEMPLATE_NAME_LENGTH);
  const nameError = name.trim() ? lengthError : t('common:required');
  const itemsError = getItemsError();

  function getItemsError(): string | null {
    if (inputs.length === 0) return t('missingItems');
    if (inputs.length > MAX_AGENDA_ITEMS) return t('errors:agenda_item_limit');
    const invalidIndex = inputs.findIndex((input) => validateItemInput(input) !== null);
    return invalidIndex < 0 ? null : t('agenda:item.correctFirst', { number: invalidIndex + 1 });
  }

  /** Reveals the errors. Returns the template to save, or null when there are any. */
  function validateTemplate(): Template | null {
    setIsSubmitted(true);
    if (nameError ?? itemsError) return null;
    return { id: initial.id, name: name.trim(), items: inputs.map(toItemValues) };
  }

  const hasChangedItems = JSON.stringify(inputs) !== JSON.stringify(initial.items.map(toItemInput));
  return {
    name,
    setName,
    editor,
    entryText,
    setEntryText,
    isNameInvalid: nameError !== null,
    nameError: isSubmitted ? nameError : lengthError,
    itemsError: isSubmitted ? itemsError : null,
    isDirty: name !== initial.name || hasChangedItems,
    validateTemplate,
  };
}
