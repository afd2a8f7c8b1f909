import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, View } from 'react-native';

import { SyncBanner } from '@/components/sync/SyncBanner';
import { InviteButton } from '@/components/team/InviteButton';
import { LeaveOrganizationRow } from '@/components/team/LeaveOrganizationRow';
import { MemberRow } from '@/components/team/MemberRow';
import { OrganizationDetails } from '@/components/team/OrganizationDetails';
import { SentInvitationRow } from '@/components/team/SentInvitationRow';
import { AppText } from '@/components/ui/AppText';
import { BottomBar } from '@/components/ui/BottomBar';
import { CardSegment } from '@/components/ui/Card';
import { ErrorState } from '@/components/ui/ErrorState';
import { HeaderBar } from '@/components/ui/HeaderBar';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { Skeleton } from '@/components/ui/Skeleton';
import { LIST_WINDOW_SIZE } from '@/constants/lists';
import { useOrganization } from '@/hooks/team/use-organization';
import { useScrollContentStyle } from '@/hooks/use-scroll-content-style';
import { createStyles } from '@/hooks/use-theme';

export function TeamScreen() {
  const styles = useStyles();
  const { t } = useTranslation('team');
  const { data: organization, error, refresh } = useOrganization();
  const contentStyle = useScrollContentStyle(organization?.canEdit ? 'bar' : 'window');
  const header = <HeaderBar title={t('members.title')} />;

  if (!organization) {
    return (
      <Screen>
        {header}
        <ScrollView contentContainerStyle={contentStyle}>
          {error ? <ErrorState error={error} onRetry={refresh} /> : <Skeleton rowCounts={[2, 3]} />}
        </ScrollView>
      </Screen>
    );
  }

  const { members, invitations, canEdit, canLeave } = organization;
  const rows = [
    ...members.map((member) => ({ id: member.id, member })),
    ...invitations.map((invitation) => ({ id: invitation.id, invitation })),
  ];
  return (
    <Screen
      footer={
        canEdit && (
          <BottomBar>
            <InviteButton invitations={invitations} />
          </BottomBar>
        )
      }
    >
      {header}
      <FlatList
        data={rows}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
        refreshControl={<PullToRefresh onRefresh={refresh} />}
        initialNumToRender={8}
        windowSize={LIST_WINDOW_SIZE}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
            {'member' in item ? (
              <MemberRow member={item.member} organization={organization} hasDivider={index > 0} />
            ) : (
              <SentInvitationRow {...item.invitation} />
            )}
          </CardSegment>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <SyncBanner />
            <OrganizationDetails organization={organization} />
            <SectionLabel>{t('members.count', { count: members.length })}</SectionLabel>
          </View>
        }
        ListFooterComponent={
          <View style={styles.footer}>
            <AppText variant="label" color="textMuted">
              {t('members.privacy')}
            </AppText>
            {canLeave && (
              <SettingsGroup>
                <LeaveOrganizationRow organization={organization} />
              </SettingsGroup>
            )}
          </View>
        }
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { gap: spacing.cardGap },
  footer: { gap: spacing.lg },
}));
