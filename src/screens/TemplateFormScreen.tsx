import { ScrollView } from 'react-native';

import { TemplateForm } from '@/components/templates/TemplateForm';
import { ErrorState } from '@/components/ui/ErrorState';
import { HeaderBar } from '@/components/ui/HeaderBar';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useTemplate } from '@/hooks/templates/use-templates';
import { useScrollContentStyle } from '@/hooks/use-scroll-content-style';
import type { StackScreenProps } from '@/navigation/types';

export function TemplateFormScreen({ route }: StackScreenProps<'TemplateForm'>) {
  const templateId = route.params?.templateId;
  const contentStyle = useScrollContentStyle('window');
  const { data: template, error, refresh, isReadyMade } = useTemplate(templateId);

  if (template || !templateId) {
    return <TemplateForm template={template} isNew={!template || isReadyMade} />;
  }
  return (
    <Screen>
      <HeaderBar />
      <ScrollView contentContainerStyle={contentStyle}>
        {error ? <ErrorState error={error} onRetry={refresh} /> : <Skeleton rowCounts={[4]} />}
      </ScrollView>
    </Screen>
  );
}
