import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import type { ModalProps } from '@/components/ui/BaseModal';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { LinkedText } from '@/components/ui/LinkedText';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useMeetingCommands } from '@/hooks/meetings/use-meeting-commands';
import { useFormatters } from '@/hooks/use-formatters';
import { formatSchedule } from '@/utils/meetings/meeting-text';

interface MeetingDetailsSheetProps extends ModalProps {
  readonly meeting: Schemas['Meeting'];
}

export function MeetingDetailsSheet({ meeting, ...modalProps }: MeetingDetailsSheetProps) {
  const { t } = useTranslation('meetings');
  const formatters = useFormatters();
  const { copyDetails } = useMeetingCommands(meeting);
  const schedule = formatSchedule(meeting, formatters) ?? t('noDate');

  return (
    <Sheet
      title={t('details.title')}
      footer={
        <Button
          variant="soft"
          icon="content-copy"
          label={t('details.copy')}
          onPress={copyDetails}
        />
      }
      {...modalProps}
    >
      <AppText weight="semibold">{meeting.title}</AppText>
      <View>
        <DetailRow icon="schedule" label={t('fields.starts')} value={schedule} />
        <DetailRow icon="place" label={t('fields.location')} value={meeting.location} />
        <DetailRow icon="videocam" label={t('fields.videoLink')} value={meeting.videoLink} />
        <DetailRow icon="folder" label={t('fields.project')} value={meeting.project?.name} />
        <DetailRow
          icon="apartment"
          label={t('fields.department')}
          value={meeting.department?.name}
        />
        <DetailRow
          icon="how-to-vote"
          label={t('fields.quorum')}
          value={meeting.quorum?.toString()}
        />
        <DetailRow icon="notes" label={t('fields.description')} value={meeting.description} />
      </View>
    </Sheet>
  );
}

interface DetailRowProps {
  readonly icon: IconName;
  readonly label: string;
  readonly value: string | null | undefined;
}

function DetailRow({ icon, label, value }: DetailRowProps) {
  if (!value) return null;
  return (
    <Row hasDivider gutter={<Icon name={icon} />} subtitle={label}>
      <LinkedText selectable>{value}</LinkedText>
    </Row>
  );
}
