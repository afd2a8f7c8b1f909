import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { useConnectivity } from '@/hooks/sync/use-connectivity';
import { useErrorMessage } from '@/hooks/use-error-message';
import { createStyles } from '@/hooks/use-theme';
import type { Upload } from '@/stores/upload-store';
import { getFileIcon } from '@/utils/file-display';

interface UploadRowProps {
  readonly upload: Upload;
  readonly hasDivider: boolean;
  readonly onRetry: () => void;
  readonly onRemove: () => void;
}

export function UploadRow({ upload, hasDivider, onRetry, onRemove }: UploadRowProps) {
  const styles = useStyles();
  const { t } = useTranslation(['documents', 'common']);
  const getErrorMessage = useErrorMessage();
  const isNetworkConnected = useConnectivity((state) => state.isNetworkConnected);
  const { file, percent, error } = upload;
  const { fileName } = file;

  return (
    <Row
      title={fileName}
      gutter={
        error ? (
          <IconTile icon="error-outline" tone="danger" />
        ) : (
          <IconTile icon={getFileIcon(fileName)} />
        )
      }
      trailingControl={
        <IconButton
          icon="close"
          color="textMuted"
          label={t(error ? 'upload.remove' : 'upload.cancel', { fileName })}
          onPress={onRemove}
        />
      }
      hasDivider={hasDivider}
    >
      <View style={styles.status}>
        {error ? (
          <>
            <AppText role="alert" variant="caption" color="danger">
              {t('upload.failed', { reason: getErrorMessage(error) })}
            </AppText>
            <Button
              variant="soft"
              size="compact"
              label={t('common:retry')}
              aria-label={t('upload.retry', { fileName })}
              isDisabled={!isNetworkConnected}
              style={styles.retry}
              onPress={onRetry}
            />
          </>
        ) : (
          <>
            <ProgressBar label={fileName} fraction={percent / 100} />
            <AppText variant="caption" color="textMuted" isTabular>
              {t('upload.progress', { percent })}
            </AppText>
          </>
        )}
      </View>
    </Row>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  status: { gap: spacing.xs, marginTop: spacing.xs },
  retry: { alignSelf: 'flex-start', marginTop: spacing.xs },
}));
