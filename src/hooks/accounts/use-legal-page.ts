import { useAsyncAction } from '@/hooks/use-async-action';
import { useLanguage } from '@/hooks/use-language';
import { useServices } from '@/hooks/use-stores';

/** Returns openLegalPage, which shows the server's page in the in-app browser. */
export function useLegalPage(): (page: 'terms' | 'privacy') => Promise<boolean> {
  const { apiBaseUrl, openBrowser } = useServices();
  const language = useLanguage();
  return useAsyncAction((page: string) => openBrowser(`${apiBaseUrl}/${page}?language=${language}`))
    .run;
}
