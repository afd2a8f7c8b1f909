import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ModalProps } from '@/components/ui/BaseModal';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { MAX_AGENDA_ITEMS, MAX_PASTED_TEXT_LENGTH } from '@/constants/limits';
import { useConfirmDiscard } from '@/hooks/use-discard-guard';
import { useLengthError } from '@/hooks/use-length-error';
import {
  parseItemInputs,
  validateItemInput,
  type ItemInput,
} from '@/utils/agenda/agenda-item-input';

import { PastedItemList, type PastedItem } from './PastedItemList';

interface PasteSheetProps extends ModalProps {
  readonly hasPresenters: boolean;
  readonly participantNames?: readonly string[];
  readonly text: string;
  readonly onChangeText: (text: string) => void;
  /** The number of items that can still be added. */
  readonly capacity: number;
  readonly onAdd: (inputs: readonly ItemInput[]) => void;
}

/** Takes a pasted list, then shows its items for correction. */
export function PasteSheet({
  hasPresenters,
  participantNames,
  text,
  onChangeText,
  capacity,
  onAdd,
  isVisible,
  onClose,
}: PasteSheetProps) {
  const { t } = useTranslation(['agenda', 'common']);
  const confirmDiscard = useConfirmDiscard();
  const [parseError, setParseError] = useState<string | null>(null);
  const [items, setItems] = useState<readonly PastedItem[]>([]);
  const lengthError = useLengthError(text, MAX_PASTED_TEXT_LENGTH);
  const isReviewing = items.length > 0;
  const invalidIndex = items.findIndex((item) => validateItemInput(item) !== null);

  function changeText(newText: string) {
    onChangeText(newText);
    setParseError(null);
  }

  function reviewItems() {
    const inputs = parseItemInputs(text, hasPresenters, participantNames);
    const found = inputs.length;
    if (found === 0) setParseError(t('paste.noItems'));
    else if (found > capacity) {
      setParseError(t('paste.tooMany', { limit: MAX_AGENDA_ITEMS, found, capacity }));
    } else setItems(inputs.map((input, key) => ({ ...input, key })));
  }

  function addItems() {
    onAdd(items);
    onClose();
  }

  async function handleDismiss() {
    if (text.trim() === '' || (await confirmDiscard())) onClose();
  }

  function handleClosed() {
    changeText('');
    setItems([]);
  }

  const reviewButtons = (
    <ButtonRow>
      <Button variant="soft" label={t('common:back')} onPress={() => setItems([])} />
      <Button
        label={t('paste.submit', { count: items.length })}
        disabledReason={
          invalidIndex < 0 ? undefined : t('item.correctFirst', { number: invalidIndex + 1 })
        }
        onPress={addItems}
      />
    </ButtonRow>
  );

  return (
    <Sheet
      isVisible={isVisible}
      title={t(isReviewing ? 'paste.review' : 'paste.title')}
      isScrollable={!isReviewing}
      onClose={handleDismiss}
      onClosed={handleClosed}
      footer={
        isReviewing ? (
          reviewButtons
        ) : (
          <Button
            label={t('paste.review')}
            isDisabled={lengthError !== null}
            onPress={reviewItems}
          />
        )
      }
    >
      {isReviewing ? (
        <PastedItemList items={items} hasPresenters={hasPresenters} onChange={setItems} />
      ) : (
        <TextField
          autoFocus
          multiline
          label={t('paste.label')}
          hint={t('paste.hint')}
          placeholder={t('paste.example')}
          error={lengthError ?? parseError}
          value={text}
          onChangeText={changeText}
        />
      )}
    </Sheet>
  );
}
