import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { addProposal } from '@/api/agenda';
import type { Schemas } from '@/api/types';
import { MAX_ITEM_TITLE_LENGTH, MAX_PROPOSALS_PER_PARTICIPANT } from '@/constants/limits';
import { useStoreMeeting } from '@/hooks/meetings/use-store-meeting';
import { useOfflineReason } from '@/hooks/sync/use-offline-reason';
import { useApiClient } from '@/hooks/use-api-client';
import { useLengthError } from '@/hooks/use-length-error';
import { useSubmittableDraft } from '@/hooks/use-submittable-draft';

import { EntryRow } from './EntryRow';

const EMPTY_DRAFT: Schemas['AgendaProposalCreate'] = { title: '' };

interface ProposalComposerProps {
  readonly meeting: Schemas['Meeting'];
  readonly onFocusChange: (isFocused: boolean) => void;
}

export function ProposalComposer({ meeting, onFocusChange }: ProposalComposerProps) {
  const { t } = useTranslation(['agenda', 'errors']);
  const client = useApiClient();
  const storeMeeting = useStoreMeeting();
  const offlineReason = useOfflineReason();
  const { draft, setDraft, submitDraft } = useSubmittableDraft(
    `proposal-draft:${meeting.id}`,
    EMPTY_DRAFT,
    async (proposal) => storeMeeting(await addProposal(client, meeting.id, proposal)),
  );
  const error = useLengthError(draft.title, MAX_ITEM_TITLE_LENGTH);
  const isAtLimit = meeting.proposals.length >= MAX_PROPOSALS_PER_PARTICIPANT;

  return (
    <EntryRow
      label={t('proposals.label')}
      submitLabel={t('proposals.submit')}
      text={draft.title}
      error={error}
      disabledReason={isAtLimit ? t('errors:proposal_limit') : offlineReason}
      // The id changes with the text, so the server ignores only an exact repeat.
      onChangeText={(title) => setDraft(title ? { id: randomUUID(), title } : EMPTY_DRAFT)}
      onSubmit={submitDraft}
      onFocusChange={onFocusChange}
    />
  );
}
