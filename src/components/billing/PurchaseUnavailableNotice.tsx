import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useToast } from '@/hooks/use-toast';
import { copyText } from '@/services/clipboard';

export function PurchaseUnavailableNotice({ email }: { readonly email: string }) {
  const { t } = useTranslation(['billing', 'common']);
  const showToast = useToast();
  const copyEmail = useAsyncAction(async () => {
    await copyText(email);
    showToast({ message: t('common:copied') });
  });
  return (
    <Banner
      tone="accent"
      icon="info-outline"
      message={t('purchaseUnavailable', { email })}
      action={{ label: t('common:copy'), onPress: copyEmail.run }}
    />
  );
}
