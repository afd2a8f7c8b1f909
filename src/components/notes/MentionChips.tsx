import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { findMentionQuery, insertMention, listMentionCandidates } from '@/utils/notes/mentions';
import { getDisplayName } from '@/utils/person';

const MAX_CHIP_COUNT = 12;

interface MentionChipsProps {
  readonly text: string;
  readonly cursorIndex: number;
  readonly people: readonly Schemas['Person'][];
  readonly onInsert: (result: { text: string; cursorIndex: number }) => void;
}

/** The people who match the `@` mention at the cursor. */
export function MentionChips({ text, cursorIndex, people, onInsert }: MentionChipsProps) {
  const { t } = useTranslation('notes');
  const mention = findMentionQuery(text, cursorIndex);
  const candidates = mention ? listMentionCandidates(mention.query, people) : [];
  if (!mention || candidates.length === 0) return null;
  return (
    <ChipRow label={t('mentions')}>
      {candidates.slice(0, MAX_CHIP_COUNT).map((person) => (
        <Chip
          key={person.email}
          person={person}
          label={getDisplayName(person)}
          onPress={() => onInsert(insertMention(text, mention, person, people))}
        />
      ))}
    </ChipRow>
  );
}
