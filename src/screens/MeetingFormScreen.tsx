import { getMeetingResource } from '@/api/meetings';
import { MeetingForm } from '@/components/meetings/form/MeetingForm';
import { MeetingFallback } from '@/components/meetings/MeetingFallback';
import { useResource } from '@/hooks/sync/use-resource';
import { useTemplate } from '@/hooks/templates/use-templates';
import type { StackScreenProps } from '@/navigation/types';

export function MeetingFormScreen({ route }: StackScreenProps<'MeetingForm'>) {
  const { meetingId, previousMeetingId, templateId } = route.params ?? {};
  const loadedId = meetingId ?? previousMeetingId;
  const loaded = useResource(loadedId ? getMeetingResource(loadedId) : null);
  const template = useTemplate(templateId);

  if (loadedId && !loaded.data)
    return <MeetingFallback error={loaded.error} onRetry={loaded.refresh} />;
  // A template that cannot be loaded leaves the form blank.
  if (templateId && !template.data && !template.error)
    return <MeetingFallback onRetry={template.refresh} />;
  if (meetingId) return <MeetingForm meeting={loaded.data} />;
  return <MeetingForm previous={loaded.data} template={template.data} />;
}
