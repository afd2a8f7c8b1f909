import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import type { Schemas } from '@/api/types';
import { ItemComposer } from '@/components/agenda/ItemComposer';
import { ItemEditForm } from '@/components/agenda/ItemEditForm';
import { ItemList } from '@/components/agenda/ItemList';
import { ItemRow } from '@/components/agenda/ItemRow';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { HeaderBar } from '@/components/ui/HeaderBar';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { TextField } from '@/components/ui/TextField';
import { useOfflineReason } from '@/hooks/sync/use-offline-reason';
import { useTemplateForm } from '@/hooks/templates/use-template-form';
import { useItemSummary, useSaveTemplate } from '@/hooks/templates/use-templates';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { createStyles } from '@/hooks/use-theme';

interface TemplateFormProps {
  /** The initial values, if any. */
  readonly template?: Schemas['Template'];
  /** Saves a new template instead of replacing `template`. */
  readonly isNew: boolean;
}

export function TemplateForm({ template, isNew }: TemplateFormProps) {
  const styles = useStyles();
  const { t } = useTranslation('templates');
  const navigation = useNavigation();
  const offlineReason = useOfflineReason();
  const saveTemplate = useSaveTemplate();
  const summarizeItems = useItemSummary();
  const form = useTemplateForm(template, isNew);
  const { editor } = form;
  const nameInputRef = useRef<TextInput>(null);
  const { allowLeaving } = useDiscardGuard(form.isDirty);

  const save = useAsyncAction(async () => {
    const validTemplate = form.validateTemplate();
    // Focusing scrolls the field and its error into view.
    if (form.isNameInvalid) nameInputRef.current?.focus();
    if (!validTemplate) return;
    await saveTemplate(validTemplate);
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <Screen
      avoidsKeyboard
      footer={
        <BottomBar>
          <Button
            label={t('save')}
            isLoading={save.isPending}
            disabledReason={offlineReason}
            onPress={save.run}
          />
        </BottomBar>
      }
    >
      <HeaderBar leading="cancel" title={t(isNew ? 'create' : 'edit')} />
      <ItemList
        editor={editor}
        hasPresenters={false}
        hasComposer
        header={
          <View style={styles.header}>
            <TextField
              ref={nameInputRef}
              autoFocus={!template}
              label={t('name')}
              value={form.name}
              error={form.nameError}
              returnKeyType="done"
              onChangeText={form.setName}
            />
            <SectionLabel>
              {editor.items.length > 0 ? summarizeItems(editor.items) : t('itemsLabel')}
            </SectionLabel>
          </View>
        }
        renderItem={(item, index) =>
          editor.edit?.itemId === item.id ? (
            <ItemEditForm
              editor={editor}
              edit={editor.edit}
              index={index}
              onDelete={() => editor.deleteItem(item.id)}
            />
          ) : (
            <ItemRow item={item} index={index} commands={editor.rowCommands} />
          )
        }
        renderFooter={(callbacks) => (
          <Field error={form.itemsError}>
            <ItemComposer
              editor={editor}
              hasPresenters={false}
              text={form.entryText}
              onChangeText={form.setEntryText}
              {...callbacks}
            />
          </Field>
        )}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { gap: spacing.lg },
}));
