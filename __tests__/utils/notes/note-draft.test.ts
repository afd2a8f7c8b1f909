import { EMPTY_DRAFT, restoreDraft } from '@/utils/notes/note-draft';

const DECISION = { ...EMPTY_DRAFT, kind: 'decision', text: 'Freeze' };
const PRIVATE_NOTE = { ...EMPTY_DRAFT, isPrivate: true, text: 'Secret' };

it.each([
  [DECISION, PRIVATE_NOTE],
  [PRIVATE_NOTE, DECISION],
])('keeps private text private when %j is joined to %j', (failedDraft, currentDraft) => {
  expect(restoreDraft(failedDraft, currentDraft)).toMatchObject({ kind: 'note', isPrivate: true });
});
