import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getApprovalResource, getMinutesVersionResource } from '@/api/minutes';
import type { Schemas } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { POLL_INTERVAL_MS } from '@/constants/polling';
import { useResource } from '@/hooks/sync/use-resource';
import { createStyles } from '@/hooks/use-theme';
import type { StackNavigation } from '@/navigation/types';

import { ShareMinutesButton } from './ShareMinutesButton';

interface ApprovalRowProps {
  readonly meeting: Schemas['Meeting'];
  /** The agenda item of kind approveMinutes. */
  readonly item: Schemas['AgendaItem'];
}

/** The state of the previous minutes, with the actions to read, share and approve them. */
export function ApprovalRow({ meeting, item }: ApprovalRowProps) {
  const styles = useStyles();
  const { t } = useTranslation('minutes');
  const navigation = useNavigation<StackNavigation>();
  const { data: approval } = useResource(getApprovalResource(meeting.id), POLL_INTERVAL_MS);
  const versionId = item.minutesVersionId;
  // Caches the shared version for offline reading.
  useResource(versionId ? getMinutesVersionResource(versionId) : null);
  const managedMeetingId = approval?.managedMeetingId;
  const status = approval?.status ?? 'pending';
  const buttonProps = { variant: 'soft', size: 'compact' } as const;

  function getHint(): string | null {
    if (status === 'notFinished') return t('approval.hint.notFinished');
    if (versionId) return managedMeetingId ? t('approval.hint.shared') : null;
    if (!managedMeetingId) return approval ? t('approval.hint.waiting') : null;
    return t(status === 'notSent' ? 'approval.hint.notSent' : 'approval.hint.notShared');
  }

  function renderOrganizerActions(meetingId: string) {
    if (status === 'notFinished') {
      return (
        <Button
          {...buttonProps}
          label={t('approval.openPrevious')}
          onPress={() => navigation.push('Meeting', { meetingId })}
        />
      );
    }
    return (
      <>
        <Button
          {...buttonProps}
          label={t(status === 'approved' ? 'approval.read' : 'approval.review')}
          onPress={() =>
            navigation.navigate('Minutes', { meetingId, approvingMeetingId: meeting.id })
          }
        />
        <ShareMinutesButton meeting={meeting} isShared={versionId !== null} />
      </>
    );
  }

  const hint = getHint();
  return (
    <View style={styles.row}>
      {hint && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
      <View style={styles.actions}>
        {status === 'approved' && <Badge tone="success" label={t('approval.approved')} />}
        {managedMeetingId && renderOrganizerActions(managedMeetingId)}
        {!managedMeetingId && versionId && (
          <Button
            {...buttonProps}
            label={t('approval.read')}
            onPress={() => navigation.navigate('Minutes', { meetingId: meeting.id, versionId })}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
}));
