import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { getMeetingResource } from '@/api/meetings';
import type { Schemas } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { CardSegment } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { MAX_DOCUMENT_BYTES, MAX_DOCUMENTS } from '@/constants/limits';
import { LIST_WINDOW_SIZE } from '@/constants/lists';
import { useOfflineReason } from '@/hooks/sync/use-offline-reason';
import { useSnapshots } from '@/hooks/sync/use-resource';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useScrollContentStyle } from '@/hooks/use-scroll-content-style';
import { useServices } from '@/hooks/use-stores';
import { createStyles } from '@/hooks/use-theme';
import { useToast } from '@/hooks/use-toast';
import { useUploads } from '@/hooks/use-uploads';
import type { Upload } from '@/stores/upload-store';

import { DocumentRow } from './DocumentRow';
import { UploadRow } from './UploadRow';

export function FilesSegment({ meeting }: { readonly meeting: Schemas['Meeting'] }) {
  const styles = useStyles();
  const { t } = useTranslation(['documents', 'errors']);
  const contentStyle = useScrollContentStyle(meeting.canContribute ? 'bar' : 'window');
  const { documents } = useServices();
  const { refetch } = useSnapshots();
  const showToast = useToast();
  const offlineReason = useOfflineReason();
  const { uploads, startUpload, retryUpload, removeUpload } = useUploads(meeting);
  const rows = [...meeting.documents, ...uploads];
  const listRef = useRef<FlatList<Schemas['Document'] | Upload>>(null);

  const addFile = useAsyncAction(
    async () => {
      const file = await documents.pickDocument();
      if (!file) return;
      if (file.sizeBytes > MAX_DOCUMENT_BYTES) {
        return showToast({ kind: 'error', message: t('errors:document_too_large') });
      }
      startUpload(meeting.id, file);
      // The new row is laid out in the next frame.
      requestAnimationFrame(() => listRef.current?.scrollToEnd());
    },
    () => showToast({ kind: 'error', message: t('pickFailed') }),
  );

  function getDisabledReason(): string | undefined {
    if (offlineReason) return offlineReason;
    return rows.length >= MAX_DOCUMENTS ? t('errors:document_limit') : undefined;
  }

  return (
    <View style={styles.segment}>
      <FlatList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => ('file' in row ? row.documentId : row.id)}
        contentContainerStyle={[contentStyle, styles.content]}
        refreshControl={<PullToRefresh onRefresh={() => refetch(getMeetingResource(meeting.id))} />}
        initialNumToRender={8}
        windowSize={LIST_WINDOW_SIZE}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
            {'file' in item ? (
              <UploadRow
                upload={item}
                hasDivider={index > 0}
                onRetry={() => retryUpload(item)}
                onRemove={() => removeUpload(item.documentId)}
              />
            ) : (
              <DocumentRow meetingId={meeting.id} document={item} hasDivider={index > 0} />
            )}
          </CardSegment>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="attach-file"
            title={t('empty.title')}
            message={t(meeting.canContribute ? 'empty.message' : 'empty.readOnly')}
          />
        }
        ListFooterComponent={
          rows.length > 0 ? (
            <AppText variant="caption" color="textMuted" align="center">
              {t('audience')}
            </AppText>
          ) : null
        }
      />
      {meeting.canContribute && (
        <BottomBar>
          <Button
            icon="attach-file"
            label={t('add')}
            isLoading={addFile.isPending}
            disabledReason={getDisabledReason()}
            onPress={addFile.run}
          />
        </BottomBar>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  segment: { flex: 1 },
  content: { paddingTop: spacing.md },
}));
