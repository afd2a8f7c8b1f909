import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { useOfflineReason } from '@/hooks/sync/use-offline-reason';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useCopyText } from '@/hooks/use-copy-text';
import { useServices } from '@/hooks/use-stores';

type Printout = Schemas['Printout'];

/** The ActionSheet actions that share, print or copy what the server renders. */
export function useExportActions(fetchPrintout: () => Promise<Printout>) {
  const { t } = useTranslation('minutes');
  const { pdf } = useServices();
  const copyText = useCopyText();
  const disabledReason = useOfflineReason();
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

  return {
    isPending: exporting.isPending,
    actions: outputs.map(({ output, ...action }) => ({
      ...action,
      disabledReason,
      onPress: () => exporting.run(output),
    })),
  };
}
