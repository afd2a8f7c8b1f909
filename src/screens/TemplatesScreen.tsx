import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getTemplatesResource } from '@/api/templates';
import type { Schemas } from '@/api/types';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { TemplateGrid } from '@/components/templates/TemplateGrid';
import { TemplateLoadError } from '@/components/templates/TemplateLoadError';
import { TemplateSheet } from '@/components/templates/TemplateSheet';
import { TemplateSkeleton } from '@/components/templates/TemplateSkeleton';
import { Card } from '@/components/ui/Card';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { IconTile } from '@/components/ui/IconTile';
import { LargeTitle } from '@/components/ui/LargeTitle';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { MAX_TEMPLATES } from '@/constants/limits';
import { useResource } from '@/hooks/sync/use-resource';
import { useTheme } from '@/hooks/use-theme';
import { useToast } from '@/hooks/use-toast';
import type { TabScreenProps } from '@/navigation/types';

export function TemplatesScreen({ navigation }: TabScreenProps<'Templates'>) {
  const { t } = useTranslation(['templates', 'common', 'errors']);
  const { spacing } = useTheme();
  const showToast = useToast();
  const { data, error, refresh } = useResource(getTemplatesResource());
  const [selection, setSelection] = useState<{ template: Schemas['Template']; isOwn: boolean }>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const ownTemplates = data?.items ?? [];

  function openSheet(template: Schemas['Template']) {
    setSelection({ template, isOwn: ownTemplates.includes(template) });
    setIsSheetVisible(true);
  }

  function createTemplate() {
    if (ownTemplates.length < MAX_TEMPLATES) navigation.navigate('TemplateForm');
    else showToast({ kind: 'error', message: t('errors:template_limit') });
  }

  function renderPlaceholder() {
    if (!data) {
      return error ? <TemplateLoadError onRetry={refresh} /> : <TemplateSkeleton />;
    }
    return (
      <Card edgeColor="border">
        <Row
          gutter={<IconTile icon="sticky-note-2" />}
          title={t('emptyTitle')}
          subtitle={t('emptyMessage')}
        />
      </Card>
    );
  }

  return (
    <Screen>
      <LargeTitle title={t('common:tabs.templates')} />
      <SyncBanner style={{ marginHorizontal: spacing.screen }} />
      <TemplateGrid
        ownTemplates={ownTemplates}
        placeholder={renderPlaceholder()}
        onSelect={openSheet}
        onRefresh={refresh}
      />
      <FloatingButton label={t('create')} onPress={createTemplate} />
      {selection && (
        <TemplateSheet
          {...selection}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </Screen>
  );
}
