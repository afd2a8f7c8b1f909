import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Schemas } from '@/api/types';
import { DeliverySheet } from '@/components/deliveries/DeliverySheet';
import { Banner } from '@/components/ui/Banner';
import { DeferredMount } from '@/components/ui/DeferredMount';
import { useSendAnnouncement } from '@/hooks/announcements/use-send-announcement';
import { useIsOnline } from '@/hooks/sync/use-connectivity';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useConfirm } from '@/hooks/use-confirm';

interface ChangeNoticeProps {
  readonly meeting: Schemas['Meeting'];
  readonly style?: StyleProp<ViewStyle>;
}

/** Offers "Tell participants" while the last email that they received is out of date. */
export function ChangeNotice({ meeting, style }: ChangeNoticeProps) {
  const { t } = useTranslation('documents');
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const announcement = useSendAnnouncement(meeting.id, 'meetingChange');
  const change = meeting.status === 'cancelled' ? 'cancelled' : 'rescheduled';

  const sendNotice = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t('changeNotice.title'),
      message: t(`changeNotice.${change}.message`, { title: meeting.title }),
      confirmLabel: t('changeNotice.confirm'),
    });
    if (isConfirmed) await announcement.send();
  });

  return (
    <>
      {meeting.hasUnannouncedChange && (
        <Banner
          tone="task"
          icon="campaign"
          message={t(`changeNotice.${change}.banner`)}
          action={
            isOnline ? { label: t('changeNotice.action'), onPress: sendNotice.run } : undefined
          }
          style={style}
        />
      )}
      <DeferredMount>
        <DeliverySheet {...announcement.sheetProps} />
      </DeferredMount>
    </>
  );
}
