import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { useConnectivity, useIsOnline } from '@/hooks/sync/use-connectivity';
import { useQueuedWrites } from '@/hooks/sync/use-write-status';
import { createStyles } from '@/hooks/use-theme';

/** The offline and "Not saved" notices. Renders nothing while online with no rejected write. */
export function SyncBanner({ style }: { readonly style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isNetworkConnected = useConnectivity((state) => state.isNetworkConnected);
  const { pendingWrites, unsavedWrites } = useQueuedWrites();
  if (isOnline && unsavedWrites.length === 0) return null;

  const cause = t(isNetworkConnected ? 'banner.unreachable' : 'banner.offline');
  const hasOnlyNotes = pendingWrites.every(({ mutation }) => mutation.type === 'createNote');
  const count = pendingWrites.length;
  const pendingText = t(hasOnlyNotes ? 'banner.notes' : 'banner.changes', { count });

  return (
    <View style={[styles.banners, style]}>
      {!isOnline && (
        <Banner icon="cloud-off" message={count > 0 ? `${cause} · ${pendingText}` : cause} />
      )}
      {unsavedWrites.length > 0 && (
        <Banner
          icon="error-outline"
          tone="danger"
          message={t('banner.notSaved', { count: unsavedWrites.length })}
          action={{
            label: t('banner.review'),
            onPress: () => navigation.navigate('UnsavedWrites'),
          }}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  banners: { gap: spacing.sm, marginBottom: spacing.sm },
}));
