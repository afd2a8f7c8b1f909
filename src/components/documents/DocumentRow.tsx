import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { deleteDocument, getDocumentDownload } from '@/api/documents';
import type { Schemas } from '@/api/types';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { useStoreMeeting } from '@/hooks/meetings/use-store-meeting';
import { useIsOnline } from '@/hooks/sync/use-connectivity';
import { useOfflineReason } from '@/hooks/sync/use-offline-reason';
import { useApiClient } from '@/hooks/use-api-client';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useConfirm } from '@/hooks/use-confirm';
import { useFormatters } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-stores';
import { useTheme } from '@/hooks/use-theme';
import { useToast } from '@/hooks/use-toast';
import { getFileIcon, scaleFileSize } from '@/utils/file-display';
import { joinDetails } from '@/utils/formatters';
import { getFirstName } from '@/utils/person';

interface DocumentRowProps {
  readonly meetingId: string;
  readonly document: Schemas['Document'];
  readonly hasDivider: boolean;
}

export function DocumentRow({ meetingId, document, hasDivider }: DocumentRowProps) {
  const { t } = useTranslation(['documents', 'common']);
  const { colors } = useTheme();
  const { locale } = useFormatters();
  const { documents } = useServices();
  const client = useApiClient();
  const storeMeeting = useStoreMeeting();
  const confirm = useConfirm();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const disabledReason = useOfflineReason();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const { fileName, mime, uploader } = document;
  const path = { meetingId, documentId: document.id };

  const open = useAsyncAction(
    async () => {
      if (!isOnline) return showToast({ kind: 'info', message: t('open.offline') });
      await documents.openDocument({
        ...getDocumentDownload(client, path),
        fileName,
        mimeType: mime,
      });
    },
    () => showToast({ kind: 'error', message: t('open.failed', { fileName }) }),
  );

  const remove = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t('deletion.title', { fileName }),
      message: t('deletion.message'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) storeMeeting(await deleteDocument(client, path));
  });

  const { unit, value } = scaleFileSize(document.sizeBytes);
  const size = t(`size.${unit}`, { value: value.toLocaleString(locale) });

  return (
    <>
      <Row
        title={fileName}
        subtitle={
          open.isPending
            ? t('open.pending')
            : joinDetails([size, uploader && getFirstName(uploader)])
        }
        gutter={<IconTile icon={getFileIcon(fileName)} />}
        accessory={open.isPending && <ActivityIndicator aria-hidden color={colors.accent} />}
        trailingControl={
          document.canDelete && (
            <IconButton
              icon="more-vert"
              color="textMuted"
              label={t('menu', { fileName })}
              onPress={() => setIsMenuVisible(true)}
            />
          )
        }
        hasDivider={hasDivider}
        onPress={() => open.run()}
      />
      <ActionSheet
        title={fileName}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        actions={[
          { label: t('open.action'), icon: 'open-in-new', disabledReason, onPress: open.run },
          {
            label: t('common:delete'),
            icon: 'delete-outline',
            isDestructive: true,
            disabledReason,
            onPress: remove.run,
          },
        ]}
      />
    </>
  );
}
