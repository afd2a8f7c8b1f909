import { getMeetingResource } from '@/api/meetings';
import type { Schemas } from '@/api/types';
import { useSnapshots } from '@/hooks/sync/use-resource';

/** Returns storeMeeting, which displays the meeting that a direct write responded with. */
export function useStoreMeeting(): (meeting: Schemas['Meeting']) => void {
  const { replace } = useSnapshots();
  return (meeting) => replace(getMeetingResource(meeting.id), meeting);
}
