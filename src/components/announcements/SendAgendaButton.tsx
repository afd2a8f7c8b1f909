import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { DeliverySheet } from '@/components/deliveries/DeliverySheet';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { DeferredMount } from '@/components/ui/DeferredMount';
import { useComposeAgenda } from '@/hooks/announcements/use-compose-agenda';
import { useSendAnnouncement } from '@/hooks/announcements/use-send-announcement';
import { useOfflineReason } from '@/hooks/sync/use-offline-reason';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useDeliveries } from '@/hooks/use-deliveries';
import { useFormatters } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-stores';

interface SendAgendaButtonProps {
  readonly meeting: Schemas['Meeting'];
}

/** For a user with `canEdit`. Offers the device's mail composer, if any, and the server. */
export function SendAgendaButton({ meeting }: SendAgendaButtonProps) {
  const { t } = useTranslation('documents');
  const { formatDateTime } = useFormatters();
  const { mailComposer } = useServices();
  const offlineReason = useOfflineReason();
  const composeAgenda = useComposeAgenda(meeting.id);
  const announcement = useSendAnnouncement(meeting.id, 'agenda');
  const [hasComposer, setHasComposer] = useState(false);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const lastDelivery = useDeliveries(meeting.id, 'agenda', isMenuVisible);
  const action = useAsyncAction((runStep: () => Promise<void>) => runStep());
  const recipientCount = meeting.participants.filter(({ email }) => email).length;

  async function showMenu() {
    setHasComposer(await mailComposer.isAvailable());
    setIsMenuVisible(true);
  }

  return (
    <>
      <Button
        variant="soft"
        icon="mail-outline"
        label={t('sendAgenda.action')}
        isLoading={action.isPending}
        disabledReason={offlineReason}
        onPress={() => action.run(showMenu)}
      />
      <DeferredMount>
        <ActionSheet
          title={
            meeting.agendaSentAt
              ? t('sendAgenda.again', { date: formatDateTime(meeting.agendaSentAt) })
              : t('sendAgenda.action')
          }
          isVisible={isMenuVisible}
          onClose={() => setIsMenuVisible(false)}
          actions={[
            hasComposer && {
              icon: 'edit',
              label: t('sendAgenda.composer'),
              description: t('sendAgenda.composerHint'),
              onPress: () => action.run(composeAgenda),
            },
            {
              icon: 'send',
              label: t('sendAgenda.server'),
              description: t('sendAgenda.serverHint', { count: recipientCount }),
              onPress: () => action.run(announcement.send),
            },
            lastDelivery.deliveries.length > 0 && {
              icon: 'fact-check',
              label: t('sendAgenda.lastDelivery'),
              description: lastDelivery.message,
              onPress: announcement.showSheet,
            },
          ]}
        />
        <DeliverySheet {...announcement.sheetProps} />
      </DeferredMount>
    </>
  );
}
