import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/api-error';
import { getTemplatesResource, putTemplate } from '@/api/templates';
import type { Schemas } from '@/api/types';
import { READY_MADE_TEMPLATES } from '@/constants/ready-made-templates';
import { useResource, useSnapshots, type ResourceResult } from '@/hooks/sync/use-resource';
import { useApiClient } from '@/hooks/use-api-client';
import { useToast } from '@/hooks/use-toast';
import { sumMinutes } from '@/utils/agenda/agenda-schedule';
import { joinDetails } from '@/utils/formatters';

type Template = Schemas['Template'];

export function useReadyMadeTemplates(): readonly Template[] {
  const { t } = useTranslation('templates');
  return useMemo(
    () =>
      READY_MADE_TEMPLATES.map(({ id, items }) => ({
        id,
        name: t(`names.${id}`),
        items: items.map(([key, minutes]) => ({ title: t(`items.${key}`), minutes })),
      })),
    [t],
  );
}

interface TemplateResult extends Pick<ResourceResult<Template>, 'data' | 'error' | 'refresh'> {
  readonly isReadyMade: boolean;
}

/** Looks up one of the user's templates or a ready-made one. Without an id it fetches nothing. */
export function useTemplate(templateId: string | undefined): TemplateResult {
  const readyMadeTemplate = useReadyMadeTemplates().find(({ id }) => id === templateId);
  const { data, error, refresh } = useResource(
    templateId && !readyMadeTemplate ? getTemplatesResource() : null,
  );
  const ownTemplate = data?.items.find(({ id }) => id === templateId);
  const isDeleted = data !== undefined && ownTemplate === undefined;
  return {
    data: readyMadeTemplate ?? ownTemplate,
    error: isDeleted
      ? new ApiError({ code: 'not_found', message: `templateId=${templateId} was not found` })
      : error,
    refresh,
    isReadyMade: readyMadeTemplate !== undefined,
  };
}

/** Returns saveTemplate, which creates or replaces a template and confirms it with a toast. */
export function useSaveTemplate(): (template: Template) => Promise<void> {
  const { t } = useTranslation('templates');
  const client = useApiClient();
  const { replace } = useSnapshots();
  const showToast = useToast();
  return async (template) => {
    replace(getTemplatesResource(), await putTemplate(client, template));
    showToast({ message: t('saved') });
  };
}

/** Returns summarizeItems, which gives "6 items · 60 min". */
export function useItemSummary(): (items: Readonly<Template['items']>) => string {
  const { t } = useTranslation(['templates', 'common']);
  return (items) => {
    const minutes = sumMinutes(items);
    return joinDetails([
      t('common:itemCount', { count: items.length }),
      minutes > 0 && t('common:duration.minutes', { minutes }),
    ]);
  };
}
