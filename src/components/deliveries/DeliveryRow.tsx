import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { useIsOnline } from '@/hooks/sync/use-connectivity';
import { useAsyncAction } from '@/hooks/use-async-action';
import { createStyles } from '@/hooks/use-theme';
import { needsAttention } from '@/utils/deliveries';
import { getDisplayName } from '@/utils/person';

import { DELIVERY_APPEARANCE } from './delivery-appearance';

interface DeliveryRowProps {
  readonly delivery: Schemas['Delivery'];
  readonly onRetry: () => Promise<void>;
  readonly onSkip: () => Promise<void>;
  readonly onCorrectAddress: () => void;
}

export function DeliveryRow({ delivery, onRetry, onSkip, onCorrectAddress }: DeliveryRowProps) {
  const styles = useStyles();
  const { t } = useTranslation(['minutes', 'common']);
  const isOnline = useIsOnline();
  const retry = useAsyncAction(onRetry);
  const skip = useAsyncAction(onSkip);
  const name = getDisplayName(delivery);
  const isSkipped = delivery.status === 'skipped';
  const buttonProps = { variant: 'soft', size: 'compact', isDisabled: !isOnline } as const;

  return (
    <View>
      <Row
        title={name}
        subtitle={delivery.name ? delivery.email : undefined}
        gutter={<Avatar person={delivery} size={32} />}
        accessory={
          <Badge
            label={t(`deliveries.status.${delivery.status}`)}
            tone={DELIVERY_APPEARANCE[delivery.status].tone}
          />
        }
      />
      {(needsAttention(delivery) || isSkipped) && (
        <View role="group" aria-label={name} style={styles.actions}>
          <Button
            {...buttonProps}
            label={t('common:retry')}
            isLoading={retry.isPending}
            onPress={retry.run}
          />
          {delivery.canCorrectAddress && (
            <Button
              {...buttonProps}
              label={t('deliveries.correctAddress')}
              onPress={onCorrectAddress}
            />
          )}
          {!isSkipped && (
            <Button
              {...buttonProps}
              label={t('deliveries.skip')}
              isLoading={skip.isPending}
              onPress={skip.run}
            />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingBottom: spacing.md },
}));
