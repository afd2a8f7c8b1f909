import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useLegalPage } from '@/hooks/accounts/use-legal-page';

/** A centred row of the terms and privacy links, after any links in children. */
export function LegalLinks({ children }: { readonly children?: ReactNode }) {
  const { t } = useTranslation('accounts');
  const openLegalPage = useLegalPage();
  return (
    <View style={styles.links}>
      {children}
      {(['terms', 'privacy'] as const).map((page) => (
        <Button
          key={page}
          variant="text"
          size="compact"
          label={t(page)}
          onPress={() => openLegalPage(page)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
