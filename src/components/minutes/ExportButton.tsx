import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { Schemas } from '@/api/types';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useExportActions } from '@/hooks/minutes/use-export-actions';

export const SHARE_ICON = Platform.select({ ios: 'ios-share', default: 'share' } as const);

/** A header action that shares, prints or copies what the server renders. */
export function ExportButton({
  fetchPrintout,
}: {
  readonly fetchPrintout: () => Promise<Schemas['Printout']>;
}) {
  const { t } = useTranslation('minutes');
  const { actions, isPending } = useExportActions(fetchPrintout);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <IconButton
        icon={isPending ? 'hourglass-empty' : SHARE_ICON}
        label={t('export.title')}
        isDisabled={isPending}
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        title={t('export.title')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        actions={actions}
      />
    </>
  );
}
