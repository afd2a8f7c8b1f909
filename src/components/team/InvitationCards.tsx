import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { acceptInvitation, declineInvitation, getInvitationsResource } from '@/api/invitations';
import type { Schemas } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { useOfflineReason } from '@/hooks/sync/use-offline-reason';
import { useResource, useSnapshots } from '@/hooks/sync/use-resource';
import { useApiClient } from '@/hooks/use-api-client';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useSessionActions } from '@/hooks/use-session';
import { createStyles } from '@/hooks/use-theme';
import { useToast } from '@/hooks/use-toast';
import { getDisplayName } from '@/utils/person';

// Anyone can invite an address, so further invitations appear as these are answered.
const MAX_CARD_COUNT = 2;

/** The invitations that the user has yet to answer. Renders nothing when there are none. */
export function InvitationCards({ style }: { readonly style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const invitations = useResource(getInvitationsResource()).data?.items ?? [];
  if (invitations.length === 0) return null;
  return (
    <View style={[styles.cards, style]}>
      {invitations.slice(0, MAX_CARD_COUNT).map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
    </View>
  );
}

function InvitationCard({ invitation }: { readonly invitation: Schemas['ReceivedInvitation'] }) {
  const styles = useStyles();
  const { t } = useTranslation('team');
  const client = useApiClient();
  const { setUser } = useSessionActions();
  const { refetchObserved } = useSnapshots();
  const showToast = useToast();
  const offlineReason = useOfflineReason();
  const { id, inviter, organizationName } = invitation;
  const names = { inviter: getDisplayName(inviter), organization: organizationName ?? '' };

  const accept = useAsyncAction(async () => {
    await acceptInvitation(client, id).then(setUser).finally(refetchObserved);
    showToast({ message: t('invitation.accepted') });
  });
  const decline = useAsyncAction(() => declineInvitation(client, id).finally(refetchObserved));

  return (
    <Card style={styles.card}>
      <Row
        gutter={<IconTile icon="group-add" />}
        title={t(organizationName ? 'invitation.named' : 'invitation.unnamed', names)}
        subtitle={inviter.name ? inviter.email : undefined}
      />
      <AppText variant="label" color="textMuted" style={styles.message}>
        {offlineReason ?? t('invitation.message')}
      </AppText>
      <ButtonRow>
        <Button
          variant="soft"
          label={t('invitation.decline')}
          isLoading={decline.isPending}
          isDisabled={Boolean(offlineReason) || accept.isPending}
          onPress={decline.run}
        />
        <Button
          label={t('invitation.accept')}
          isLoading={accept.isPending}
          isDisabled={Boolean(offlineReason) || decline.isPending}
          onPress={accept.run}
        />
      </ButtonRow>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  cards: { gap: spacing.cardGap },
  card: { paddingTop: spacing.xs, paddingBottom: spacing.cardPadding },
  message: { marginBottom: spacing.md },
}));
