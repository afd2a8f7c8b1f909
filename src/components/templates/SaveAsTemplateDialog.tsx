import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import type { ModalProps } from '@/components/ui/BaseModal';
import { PromptDialog } from '@/components/ui/PromptDialog';
import { MAX_TEMPLATE_NAME_LENGTH } from '@/constants/limits';
import { useSaveTemplate } from '@/hooks/templates/use-templates';
import { useLengthValidator } from '@/hooks/use-length-error';
import { listRegularItems } from '@/utils/agenda/agenda-items';

interface SaveAsTemplateDialogProps extends ModalProps {
  readonly meeting: Schemas['Meeting'];
}

export function SaveAsTemplateDialog({ meeting, isVisible, onClose }: SaveAsTemplateDialogProps) {
  const { t } = useTranslation('templates');
  const saveTemplate = useSaveTemplate();
  // One id per opening, so that a retry after a lost response creates no second template.
  const [id, setId] = useState(randomUUID);
  const items = listRegularItems(meeting);
  const validateName = useLengthValidator(MAX_TEMPLATE_NAME_LENGTH);

  return (
    <PromptDialog
      isVisible={isVisible}
      title={t('saveAs')}
      message={t('saveAsMessage')}
      label={t('name')}
      initialValue={meeting.title}
      inputProps={{ selectTextOnFocus: true, returnKeyType: 'done' }}
      validate={validateName}
      onSubmit={(name) => saveTemplate({ id, name, items })}
      onClose={onClose}
      onClosed={() => setId(randomUUID())}
    />
  );
}
