import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { useIsOnline } from '@/hooks/sync/use-connectivity';
import { useWriteStatus } from '@/hooks/sync/use-write-status';

/** Online, most writes are acknowledged sooner than this, and a mark would only flicker. */
const ONLINE_DELAY_MS = 1_000;

/** Marks a note, task, comment or participant that has a write the server has not accepted. */
export function PendingMark({ recordId }: { readonly recordId: string }) {
  const status = useWriteStatus(recordId);
  if (status === 'saved') return null;
  return status === 'notSaved' ? <NotSavedIcon /> : <PendingIcon />;
}

function NotSavedIcon() {
  const { t } = useTranslation('sync');
  return <Icon name="error-outline" size={20} color="danger" label={t('status.notSaved')} />;
}

function PendingIcon() {
  const { t } = useTranslation('sync');
  const isOnline = useIsOnline();
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasDelayElapsed(true), ONLINE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (isOnline && !hasDelayElapsed) return null;
  return <Icon name="cloud-queue" size={20} label={t('status.pending')} />;
}
