import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAccount } from '@/hooks/use-session';
import type { MeetingFormParams } from '@/navigation/types';

/** Returns createMeeting, which opens MeetingForm. On the free plan Upgrade comes first. */
export function useCreateMeeting(): (params?: MeetingFormParams) => void {
  const navigation = useNavigation();
  const plan = useAccount((account) => account.user.plan);
  return useCallback(
    (params = {}) => {
      if (plan === 'free') navigation.navigate('Upgrade', { next: params });
      else navigation.navigate('MeetingForm', params);
    },
    [navigation, plan],
  );
}
