import type { PrefillContext } from '@/utils/meeting-form/prefill';

import { useContacts } from './use-contacts';
import { useFormatters } from './use-formatters';
import { useNow } from './use-now';
import { useCurrentUser } from './use-session';

export function usePrefillContext(): PrefillContext {
  return {
    contacts: useContacts(),
    organizerEmail: useCurrentUser().email,
    locale: useFormatters().locale,
    now: useNow(),
  };
}
