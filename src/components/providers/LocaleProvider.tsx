import { useCalendars, useLocales } from 'expo-localization';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '@/config/i18n';
import { FormattersContext } from '@/hooks/use-formatters';
import { useLanguage } from '@/hooks/use-language';
import { createFormatters } from '@/utils/formatters';

export function LocaleProvider({ children }: { readonly children: ReactNode }) {
  const language = useLanguage();
  const [{ regionCode }] = useLocales();
  const [{ uses24hourClock, timeZone }] = useCalendars();
  const [i18n] = useState(() => createI18n(language));

  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);

  const formatters = useMemo(
    () =>
      createFormatters({
        locale: regionCode ? `${language}-${regionCode}` : language,
        uses24HourClock: uses24hourClock ?? null,
        t: i18n.getFixedT(language),
      }),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- A DateTimeFormat keeps the timeZone it was built in.
    [i18n, language, regionCode, uses24hourClock, timeZone],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}
