import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useToast } from '@/hooks/use-toast';

// An address gets five codes an hour, and each invalidates the previous one.
const RESEND_DELAY_MS = 30_000;

export function ResendCodeButton({ onResend }: { readonly onResend: () => Promise<void> }) {
  const { t } = useTranslation('accounts');
  const showToast = useToast();
  const [isDelayed, setIsDelayed] = useState(false);

  useEffect(() => {
    if (!isDelayed) return undefined;
    const timer = setTimeout(() => setIsDelayed(false), RESEND_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isDelayed]);

  const resend = useAsyncAction(async () => {
    await onResend();
    setIsDelayed(true);
    showToast({ message: t('code.resent') });
  });

  return (
    <Button
      variant="text"
      label={t('code.resend')}
      isLoading={resend.isPending}
      disabledReason={isDelayed ? t('code.resendDelay') : undefined}
      onPress={resend.run}
    />
  );
}
