import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { useDeferAction } from '@/hooks/agenda/use-defer-action';
import type { ItemEditor } from '@/hooks/agenda/use-item-editor';
import { useConfirm } from '@/hooks/use-confirm';
import { buildDeferToggle, type AgendaChange } from '@/utils/agenda/agenda-changes';
import type { ItemEdit } from '@/utils/agenda/agenda-item-input';

import { ItemEditForm } from './ItemEditForm';

interface AgendaItemEditFormProps {
  readonly meeting: Schemas['Meeting'];
  readonly item: Schemas['AgendaItem'];
  readonly index: number;
  readonly editor: ItemEditor;
  readonly edit: ItemEdit;
  readonly submitChange: (change: AgendaChange) => void;
}

/** ItemEditForm with what only a meeting has: presenters, deferral and a delete prompt. */
export function AgendaItemEditForm({
  meeting,
  item,
  submitChange,
  ...formProps
}: AgendaItemEditFormProps) {
  const { t } = useTranslation(['agenda', 'common']);
  const confirm = useConfirm();
  const deferAction = useDeferAction(meeting)(item);
  const { editor } = formProps;

  function describeDeletion(): string {
    const count = meeting.notes.filter(({ agendaItemId }) => agendaItemId === item.id).length;
    const sentences = [t(`deletion.${item.kind}`), count > 0 && t('deletion.notes', { count })];
    return sentences.filter(Boolean).join(' ');
  }

  async function handleDelete() {
    const isConfirmed = await confirm({
      title: t('deletion.title', { title: item.title }),
      message: describeDeletion(),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) editor.deleteItem(item.id);
  }

  function handleDefer() {
    if (editor.finishEdit()) submitChange(buildDeferToggle(item));
  }

  return (
    <ItemEditForm
      {...formProps}
      presenterNames={meeting.participants.flatMap(({ name, email }) => name ?? email ?? [])}
      onDelete={handleDelete}
    >
      {deferAction && (
        <Button
          variant="text"
          size="compact"
          icon={deferAction.icon}
          label={deferAction.label}
          onPress={handleDefer}
          style={styles.defer}
        />
      )}
    </ItemEditForm>
  );
}

const styles = StyleSheet.create({
  defer: { alignSelf: 'flex-start' },
});
