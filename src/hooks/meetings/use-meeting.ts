import { getMeetingListResource, getMeetingResource } from '@/api/meetings';
import type { Schemas } from '@/api/types';
import {
  usePaginatedResource,
  useResource,
  type PaginatedResult,
  type ResourceResult,
} from '@/hooks/sync/use-resource';
import { useToday } from '@/hooks/use-now';

export function useMeeting(
  meetingId: string,
  pollIntervalMs?: number,
): ResourceResult<Schemas['Meeting']> {
  return useResource(getMeetingResource(meetingId), pollIntervalMs);
}

export function useMeetingList(
  scope: Schemas['MeetingScope'],
): PaginatedResult<Schemas['MeetingPage']> {
  return usePaginatedResource(getMeetingListResource(scope, useToday()));
}
