import { useTranslation } from 'react-i18next';

import type { NoteSection } from '@/utils/notes/note-rows';

/** Returns getSectionTitle: "4. Spring fair", or "Other". */
export function useSectionTitle(): (section: NoteSection) => string {
  const { t } = useTranslation('notes');
  return ({ item, number }) => (item ? `${number}. ${item.title}` : t('other'));
}
