import { CurrentMinutes } from '@/components/minutes/CurrentMinutes';
import { StoredMinutes } from '@/components/minutes/StoredMinutes';
import type { StackScreenProps } from '@/navigation/types';

export function MinutesScreen({ route }: StackScreenProps<'Minutes'>) {
  const { meetingId, versionId, approvingMeetingId } = route.params;
  if (versionId) return <StoredMinutes versionId={versionId} />;
  return <CurrentMinutes meetingId={meetingId} approvingMeetingId={approvingMeetingId} />;
}
