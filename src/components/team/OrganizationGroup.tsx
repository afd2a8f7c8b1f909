import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getCategoriesResource } from '@/api/categories';
import { getMembershipsResource } from '@/api/organizations';
import { SettingRow } from '@/components/ui/SettingRow';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { useResource } from '@/hooks/sync/use-resource';
import { useOrganization } from '@/hooks/team/use-organization';
import { useCurrentUser } from '@/hooks/use-session';
import { formatTimeZoneId } from '@/utils/team/time-zones';

import { CATEGORY_ICONS } from './category-icons';
import { SwitchOrganizationRow } from './SwitchOrganizationRow';

/** The current organization's group in Settings. */
export function OrganizationGroup() {
  const { t } = useTranslation('team');
  const navigation = useNavigation();
  const user = useCurrentUser();
  const organization = useOrganization().data;
  const { id, name, timeZone } = organization ?? user.organization;
  const categories = useResource(getCategoriesResource(id)).data;
  const memberships = useResource(getMembershipsResource()).data?.items ?? [];

  return (
    <SettingsGroup label={name ?? t('organization.title')}>
      <SettingRow
        icon="people"
        label={t('members.title')}
        value={organization?.members.length.toString()}
        onPress={() => navigation.navigate('Team')}
      />
      {(['project', 'department'] as const).map((kind) => (
        <SettingRow
          key={kind}
          icon={CATEGORY_ICONS[kind]}
          label={t(`${kind}.title`)}
          value={categories?.[`${kind}s`].length.toString()}
          onPress={() => navigation.navigate('Categories', { kind })}
        />
      ))}
      <SettingRow
        icon="public"
        label={t('timeZone.title')}
        value={formatTimeZoneId(timeZone)}
        onPress={organization?.canEdit ? () => navigation.navigate('TimeZone') : undefined}
      />
      {memberships.length > 1 && <SwitchOrganizationRow memberships={memberships} />}
    </SettingsGroup>
  );
}
