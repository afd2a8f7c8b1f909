import { addMinutes } from 'date-fns/addMinutes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getMeetingResource } from '@/api/meetings';
import type { Schemas } from '@/api/types';
import { TemplatePicker } from '@/components/templates/TemplatePicker';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAgendaChanges } from '@/hooks/agenda/use-agenda-changes';
import { useItemEditor } from '@/hooks/agenda/use-item-editor';
import { useIsOnline } from '@/hooks/sync/use-connectivity';
import { useSnapshots } from '@/hooks/sync/use-resource';
import { useStoredValue } from '@/hooks/sync/use-stored-value';
import { useFormatters } from '@/hooks/use-formatters';
import { toItemInput, type ItemEdit } from '@/utils/agenda/agenda-item-input';
import { listStartOffsets } from '@/utils/agenda/agenda-schedule';

import { AgendaBar } from './AgendaBar';
import { AgendaComposer } from './AgendaComposer';
import { AgendaItemEditForm } from './AgendaItemEditForm';
import { FailedChangeList } from './FailedChangeList';
import { ItemDetails } from './ItemDetails';
import { ItemList } from './ItemList';
import { ItemRow } from './ItemRow';
import { PlannedTime } from './PlannedTime';
import { ProposalSection } from './ProposalSection';

interface AgendaSegmentProps {
  readonly meeting: Schemas['Meeting'];
  readonly highlightedItemId?: string;
  readonly onTakeNotes: () => void;
}

export function AgendaSegment({ meeting, highlightedItemId, onTakeNotes }: AgendaSegmentProps) {
  const { t } = useTranslation('agenda');
  const { formatTime } = useFormatters();
  const { refetch } = useSnapshots();
  const { id: meetingId, canEdit, isOrganizer, startsAt } = meeting;
  const isEditable = useIsOnline() && canEdit;
  const { items, submitChange, failedChanges, retryChange, discardChange } =
    useAgendaChanges(meeting);
  const [storedEdit, storeEdit] = useStoredValue<ItemEdit | null>(`agenda-edit:${meetingId}`, null);
  const editor = useItemEditor({
    items,
    submitChange,
    edit: isEditable ? storedEdit : null,
    setEdit: (edit) => storeEdit(edit ?? undefined),
  });
  // Null until first opened, so that the templates are fetched only on request.
  const [isPickerVisible, setIsPickerVisible] = useState<boolean | null>(null);
  const templateAction = {
    label: t('empty.useTemplate'),
    variant: 'soft',
    onPress: () => setIsPickerVisible(true),
  } as const;
  const hasOnlyGeneratedItems = items.length > 0 && items.every(({ kind }) => kind !== 'regular');
  const participantNames = meeting.participants.flatMap(({ name }) => name ?? []);
  const startOffsets = listStartOffsets(items);

  /** An item that follows one without a duration has no start time of its own. */
  function formatStartTime(index: number): string | undefined {
    if (!startsAt || items[index - 1]?.minutes === 0) return undefined;
    return formatTime(addMinutes(startsAt, startOffsets[index] ?? 0));
  }

  function renderItem(item: Schemas['AgendaItem'], index: number) {
    const { edit } = editor;
    if (edit?.itemId === item.id) {
      return (
        <AgendaItemEditForm
          meeting={meeting}
          item={item}
          index={index}
          editor={editor}
          edit={edit}
          submitChange={submitChange}
        />
      );
    }
    return (
      <>
        <ItemRow
          item={item}
          index={index}
          startTime={formatStartTime(index)}
          commands={isEditable ? editor.rowCommands : undefined}
        />
        {item.kind !== 'regular' && <ItemDetails meeting={meeting} item={item} />}
      </>
    );
  }

  function getEmptyMessage(): string {
    if (meeting.status === 'cancelled') return t('empty.cancelled');
    return t(canEdit ? 'empty.organizer' : 'empty.readOnly');
  }

  function handleTakeNotes() {
    editor.finishEdit();
    onTakeNotes();
  }

  return (
    <>
      <ItemList
        editor={editor}
        renderItem={renderItem}
        hasPresenters
        participantNames={participantNames}
        hasComposer={canEdit}
        highlightedItemId={highlightedItemId}
        onRefresh={() => refetch(getMeetingResource(meetingId))}
        header={
          <>
            {isOrganizer && <ProposalSection meeting={meeting} />}
            {items.length > 0 ? (
              <PlannedTime meeting={meeting} items={items} />
            ) : (
              <EmptyState
                icon="format-list-numbered"
                title={t('empty.title')}
                message={getEmptyMessage()}
                action={isEditable ? templateAction : undefined}
              />
            )}
          </>
        }
        renderFooter={(callbacks) => (
          <>
            {canEdit && (
              <AgendaComposer
                meetingId={meetingId}
                editor={editor}
                participantNames={participantNames}
                {...callbacks}
              />
            )}
            {isEditable && hasOnlyGeneratedItems && <Button {...templateAction} variant="text" />}
            <FailedChangeList
              changes={failedChanges}
              canRetry={isEditable}
              onRetry={retryChange}
              onDiscard={discardChange}
            />
            {!isOrganizer && (
              <ProposalSection meeting={meeting} onFocusChange={callbacks.onFocusChange} />
            )}
          </>
        )}
      />
      {isPickerVisible !== null && (
        <TemplatePicker
          isVisible={isPickerVisible}
          onClose={() => setIsPickerVisible(false)}
          onSelect={(template) =>
            editor.addItems(template.items.map((item) => toItemInput({ ...item, presenter: null })))
          }
        />
      )}
      <AgendaBar meeting={meeting} onTakeNotes={handleTakeNotes} />
    </>
  );
}
