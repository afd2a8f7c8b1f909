import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { Schemas } from '@/api/types';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useIsOnline } from '@/hooks/sync/use-connectivity';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useServices } from '@/hooks/use-stores';
import { useToast } from '@/hooks/use-toast';
import { copyText } from '@/services/clipboard';

type Printout = Schemas['Printout'];

const SHARE_ICON = Platform.select({ ios: 'ios-share', default: 'share' } as const);

/** A header action that shares, prints or copies what the server renders. */
export function ExportButton({
  fetchPrintout,
}: {
  readonly fetchPrintout: () => Promise<Printout>;
}) {
  const { t } = useTranslation(['minutes', 'common']);
  const { pdf } = useServices();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const exporting = useAsyncAction(async (output: (printout: Printout) => Promise<void>) =>
    output(await fetchPrintout()),
  );

  async function copyPrintout({ text }: Printout) {
    await copyText(text);
    showToast({ message: t('common:copied') });
  }

  const outputs = [
    { label: t('export.sharePdf'), icon: 'picture-as-pdf', output: pdf.sharePdf },
    { label: t('export.print'), icon: 'print', output: pdf.printPdf },
    { label: t('export.copy'), icon: 'content-copy', output: copyPrintout },
  ] as const;

  return (
    <>
      <IconButton
        icon={exporting.isPending ? 'hourglass-empty' : SHARE_ICON}
        label={t('export.title')}
        isDisabled={exporting.isPending}
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        title={t('export.title')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        actions={outputs.map(({ output, ...action }) => ({
          ...action,
          disabledReason: isOnline ? undefined : t('common:needsConnection'),
          onPress: () => exporting.run(output),
        }))}
      />
    </>
  );
}
