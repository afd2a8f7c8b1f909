import { useTranslation } from 'react-i18next';

import { getTemplatesResource } from '@/api/templates';
import type { Schemas } from '@/api/types';
import type { ModalProps } from '@/components/ui/BaseModal';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useResource } from '@/hooks/sync/use-resource';
import { useItemSummary, useReadyMadeTemplates } from '@/hooks/templates/use-templates';
import { joinDetails } from '@/utils/formatters';

import { TemplateLoadError } from './TemplateLoadError';

interface TemplatePickerProps extends ModalProps {
  readonly selectedId?: string;
  readonly onSelect: (template: Schemas['Template']) => void;
}

export function TemplatePicker({ selectedId, onSelect, ...modalProps }: TemplatePickerProps) {
  const { t } = useTranslation('templates');
  const { data, error, refresh } = useResource(getTemplatesResource());
  const summarizeItems = useItemSummary();
  const ownTemplates = data?.items ?? [];
  const templates = [...ownTemplates, ...useReadyMadeTemplates()];
  // A form mounts this sheet closed, and would wait for up to 100 translated summaries.
  const listedTemplates = modalProps.isVisible ? templates : [];

  function handleSelect(templateId: string) {
    const template = templates.find(({ id }) => id === templateId);
    if (template) onSelect(template);
  }

  return (
    <OptionSheet
      {...modalProps}
      title={t('choose')}
      header={error && !data && <TemplateLoadError onRetry={refresh} />}
      options={listedTemplates.map(({ id, name, items }, index) => ({
        value: id,
        label: name,
        description: joinDetails([index < ownTemplates.length && t('own'), summarizeItems(items)]),
      }))}
      value={selectedId}
      onSelect={handleSelect}
    />
  );
}
