import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useCopyText } from '@/hooks/use-copy-text';

export function PurchaseUnavailableNotice({ email }: { readonly email: string }) {
  const { t } = useTranslation(['billing', 'common']);
  const copyText = useCopyText();
  return (
    <Banner
      tone="accent"
      icon="info-outline"
      message={t('purchaseUnavailable', { email })}
      action={{ label: t('common:copy'), onPress: () => copyText(email) }}
    />
  );
}
