import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { Schemas } from '@/api/types';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useOfflineReason } from '@/hooks/sync/use-offline-reason';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useCopyText } from '@/hooks/use-copy-text';
import { useServices } from '@/hooks/use-stores';

type Printout = Schemas['Printout'];

const SHARE_ICON = Platform.select({ ios: 'ios-share', default: 'share' } as const);

/** A header action that shares, prints or copies what the server renders. */
export function ExportButton({
  fetchPrintout,
}: {
  readonly fetchPrintout: () => Promise<Printout>;
}) {
  const { t } = useTranslation('minutes');
  const { pdf } = useServices();
  const copyText = useCopyText();
  const offlineReason = useOfflineReason();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const exporting = useAsyncAction(async (output: (printout: Printout) => Promise<void>) =>
    output(await fetchPrintout()),
  );

  const outputs = [
    { label: t('export.sharePdf'), icon: 'picture-as-pdf', output: pdf.sharePdf },
    { label: t('export.print'), icon: 'print', output: pdf.printPdf },
    {
      label: t('export.copy'),
      icon: 'content-copy',
      output: ({ text }: Printout) => copyText(text),
    },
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
          disabledReason: offlineReason,
          onPress: () => exporting.run(output),
        }))}
      />
    </>
  );
}
