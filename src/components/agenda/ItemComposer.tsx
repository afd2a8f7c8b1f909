import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { CardSegment } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { MAX_AGENDA_ITEMS } from '@/constants/limits';
import type { ItemEditor } from '@/hooks/agenda/use-item-editor';
import { useItemErrorMessage } from '@/hooks/agenda/use-item-error-message';
import { parseItemLine, validateItemInput } from '@/utils/agenda/agenda-item-input';

import { EntryRow } from './EntryRow';

interface ItemComposerProps {
  readonly editor: ItemEditor;
  readonly hasPresenters: boolean;
  readonly participantNames?: readonly string[];
  readonly text: string;
  readonly onChangeText: (text: string) => void;
  readonly onFocusChange: (isFocused: boolean) => void;
  readonly onPaste: (text: string) => void;
  readonly disabledReason?: string;
}

/** The last segment of an ItemList's card: "Add an item" and "Paste a list". */
export function ItemComposer({
  editor,
  hasPresenters,
  participantNames,
  text,
  onChangeText,
  onFocusChange,
  onPaste,
  disabledReason,
}: ItemComposerProps) {
  const { t } = useTranslation(['agenda', 'errors']);
  const input = parseItemLine(text, hasPresenters, participantNames);
  const error = useItemErrorMessage(text.trim() ? validateItemInput(input) : null);
  const itemCount = editor.items.length;

  function handleChangeText(newText: string) {
    const isList = newText.trim().includes('\n');
    if (isList) onPaste(newText);
    onChangeText(isList ? '' : newText.replaceAll('\n', ''));
  }

  function handleSubmit() {
    editor.addItems([input]);
    onChangeText('');
  }

  function handleFocusChange(isFocused: boolean) {
    if (isFocused && !disabledReason) editor.finishEdit();
    onFocusChange(isFocused);
  }

  return (
    <CardSegment isFirst={itemCount === 0} isLast>
      {itemCount > 0 && <Divider />}
      <EntryRow
        label={t('add.label')}
        submitLabel={t('add.submit')}
        example={t('add.example')}
        text={text}
        error={error}
        disabledReason={
          itemCount < MAX_AGENDA_ITEMS ? disabledReason : t('errors:agenda_item_limit')
        }
        onChangeText={handleChangeText}
        onSubmit={handleSubmit}
        onFocusChange={handleFocusChange}
        secondaryAction={
          <Button
            variant="text"
            size="compact"
            icon="content-paste"
            label={t('paste.title')}
            onPress={() => onPaste('')}
          />
        }
      />
    </CardSegment>
  );
}
