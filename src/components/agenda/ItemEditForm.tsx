import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { IconButton } from '@/components/ui/IconButton';
import type { ItemEditor } from '@/hooks/agenda/use-item-editor';
import { createStyles } from '@/hooks/use-theme';
import type { ItemEdit } from '@/utils/agenda/agenda-item-input';
import { suggestPresenters } from '@/utils/agenda/agenda-presenters';

import { ItemFields } from './ItemFields';

interface ItemEditFormProps {
  readonly editor: ItemEditor;
  readonly edit: ItemEdit;
  readonly index: number;
  /** The names to suggest. Without them the form has no presenter field. */
  readonly presenterNames?: readonly string[];
  readonly onDelete: () => void;
  readonly children?: ReactNode;
}

/** Replaces an item's row while that item is edited. */
export function ItemEditForm({
  editor,
  edit,
  index,
  presenterNames,
  onDelete,
  children,
}: ItemEditFormProps) {
  const styles = useStyles();
  const { t } = useTranslation(['agenda', 'common']);
  const { itemId, input } = edit;
  const suggestedNames = suggestPresenters(presenterNames ?? [], input.presenter);

  return (
    <View style={styles.form}>
      <ItemFields
        input={input}
        hasPresenter={presenterNames !== undefined}
        onChange={editor.changeEdit}
        onSubmit={editor.finishEdit}
      />
      {suggestedNames.length > 0 && (
        <ChipRow label={t('item.presenter')}>
          {suggestedNames.map((presenter) => (
            <Chip
              key={presenter}
              label={presenter}
              onPress={() => editor.changeEdit({ ...input, presenter })}
            />
          ))}
        </ChipRow>
      )}
      {children}
      <View style={styles.actions}>
        <IconButton
          icon="arrow-upward"
          label={t('common:moveUp')}
          isDisabled={index === 0}
          onPress={() => editor.moveItem(itemId, index - 1)}
        />
        <IconButton
          icon="arrow-downward"
          label={t('common:moveDown')}
          isDisabled={index === editor.items.length - 1}
          onPress={() => editor.moveItem(itemId, index + 1)}
        />
        <IconButton
          icon="delete-outline"
          color="danger"
          label={t('item.delete')}
          onPress={onDelete}
        />
        <Button
          size="compact"
          label={t('common:done')}
          onPress={editor.finishEdit}
          style={styles.done}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  form: { gap: 6, paddingVertical: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  done: { marginLeft: 'auto', minWidth: 92 },
}));
