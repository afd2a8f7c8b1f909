import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ParticipantDialog } from '@/components/meetings/ParticipantDialog';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import type { ParticipantEntry } from '@/utils/meetings/participant-entries';
import { getDisplayName } from '@/utils/person';

const COLLAPSED_CHIP_COUNT = 12;

interface ParticipantChipsProps {
  readonly entries: readonly ParticipantEntry[];
  readonly organizerEmail: string;
  readonly onChange: (entries: ParticipantEntry[]) => void;
}

/** A chip opens the dialog that edits or removes it. A long list shows only its latest entries. */
export function ParticipantChips({ entries, organizerEmail, onChange }: ParticipantChipsProps) {
  const { t } = useTranslation('meetings');
  const [isExpanded, setIsExpanded] = useState(false);
  const [editedEntry, setEditedEntry] = useState<ParticipantEntry | null>(null);
  const latestEntries = entries.slice(-COLLAPSED_CHIP_COUNT);
  const firstInvalidEntry = entries.find(({ isInvalid }) => isInvalid);
  const visibleEntries = entries.filter(
    (entry) => isExpanded || entry === firstInvalidEntry || latestEntries.includes(entry),
  );

  function replaceEntry(replacements: ParticipantEntry[]) {
    onChange(
      entries.flatMap((entry) => (entry.email === editedEntry?.email ? replacements : [entry])),
    );
    setEditedEntry(null);
  }

  return (
    <>
      {entries.length > 0 && (
        <ChipRow isWrapping>
          {visibleEntries.length < entries.length && (
            <Chip
              icon="expand-more"
              label={t('form.showAll', { total: entries.length })}
              onPress={() => setIsExpanded(true)}
            />
          )}
          {visibleEntries.map((entry) => (
            <Chip
              key={entry.email}
              label={getDisplayName(entry)}
              aria-label={t('participant.edit', { name: getDisplayName(entry) })}
              person={entry.isInvalid ? undefined : entry}
              isInvalid={entry.isInvalid}
              trailingIcon={entry.isInvalid ? 'edit' : undefined}
              onPress={() => setEditedEntry(entry)}
            />
          ))}
        </ChipRow>
      )}
      <ParticipantDialog
        participant={editedEntry}
        usedEmails={[organizerEmail, ...entries.map(({ email }) => email)]}
        onSave={(entry) => replaceEntry([entry])}
        onRemove={() => replaceEntry([])}
        onClose={() => setEditedEntry(null)}
      />
    </>
  );
}
