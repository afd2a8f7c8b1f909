import { useTranslation } from 'react-i18next';

import { copyText } from '@/services/clipboard';

import { useErrorToast, useToast } from './use-toast';

/** Returns a function that writes text to the clipboard and reports the result in a toast. */
export function useCopyText(): (text: string) => Promise<void> {
  const { t } = useTranslation();
  const showToast = useToast();
  const showError = useErrorToast();
  return (text) => copyText(text).then(() => showToast({ message: t('copied') }), showError);
}
