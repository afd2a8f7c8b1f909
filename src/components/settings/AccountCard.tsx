import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlanBadge } from '@/components/billing/PlanBadge';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { SettingRow } from '@/components/ui/SettingRow';
import { Touchable } from '@/components/ui/Touchable';
import { useCurrentUser } from '@/hooks/use-session';
import { createStyles } from '@/hooks/use-theme';

export function AccountCard() {
  const styles = useStyles();
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const user = useCurrentUser();
  return (
    <Card>
      <Touchable
        accessibilityHint={t('profile.title')}
        onPress={() => navigation.navigate('Profile')}
        style={styles.profile}
      >
        <Avatar person={user} size={48} />
        <View style={styles.texts}>
          <AppText variant="heading" weight="bold" numberOfLines={2}>
            {user.name ?? t('profile.addName')}
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={1} ellipsizeMode="middle">
            {user.email}
          </AppText>
        </View>
        <Icon name="chevron-right" />
      </Touchable>
      <Divider />
      <SettingRow
        label={t('subscription')}
        accessory={<PlanBadge />}
        onPress={() => navigation.navigate('Upgrade')}
      />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  profile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
}));
