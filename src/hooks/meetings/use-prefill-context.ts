import { useFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import { useCurrentUser } from '@/hooks/use-session';
import type { PrefillContext } from '@/utils/meeting-form/prefill';

import { useContacts } from './use-contacts';

export function usePrefillContext(): PrefillContext {
  return {
    contacts: useContacts(),
    organizerEmail: useCurrentUser().email,
    locale: useFormatters().locale,
    now: useNow(),
  };
}
