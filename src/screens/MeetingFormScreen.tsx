import { getMeetingResource } from '@/api/meetings';
import { MeetingForm } from '@/components/meetings/form/MeetingForm';
import { MeetingFallback } from '@/components/meetings/MeetingFallback';
import { useResource } from '@/hooks/use-resource';
import type { StackScreenProps } from '@/navigation/types';

export function MeetingFormScreen({ route }: StackScreenProps<'MeetingForm'>) {
  const { meetingId, previousMeetingId } = route.params ?? {};
  const loadedId = meetingId ?? previousMeetingId;
  const { data, error, refresh } = useResource(loadedId ? getMeetingResource(loadedId) : null);

  if (loadedId && !data) return <MeetingFallback error={error} onRetry={refresh} />;
  return meetingId ? (
    <MeetingForm key={loadedId} meeting={data} />
  ) : (
    <MeetingForm key={loadedId} previous={data} />
  );
}
