import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { getMembershipsResource } from '@/api/organizations';
import { DeferredMount } from '@/components/ui/DeferredMount';
import { SettingRow } from '@/components/ui/SettingRow';
import { useResource } from '@/hooks/sync/use-resource';
import { useCurrentUser } from '@/hooks/use-session';

import { CATEGORY_ICONS } from './category-icons';
import { CategorySheet, type CategoryPickerProps } from './CategorySheet';

interface CategoryRowProps extends CategoryPickerProps {
  readonly isReadOnly?: boolean;
}

/** A form's project or department. It is read-only for a user outside the organization. */
export function CategoryRow({ isReadOnly = false, ...pickerProps }: CategoryRowProps) {
  const { kind, organizationId, value } = pickerProps;
  const { t } = useTranslation(['team', 'common']);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isCurrent = useCurrentUser().organization.id === organizationId;
  const memberships = useResource(isCurrent || isReadOnly ? null : getMembershipsResource()).data;
  const isMember = isCurrent || memberships?.items.some(({ id }) => id === organizationId);
  const canPick = !isReadOnly && isMember;

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <>
      <SettingRow
        icon={CATEGORY_ICONS[kind]}
        label={t(`${kind}.label`)}
        value={value?.name ?? t('common:none')}
        onPress={canPick ? openSheet : undefined}
      />
      {canPick && (
        <DeferredMount>
          <CategorySheet
            {...pickerProps}
            isVisible={isSheetVisible}
            onClose={() => setIsSheetVisible(false)}
          />
        </DeferredMount>
      )}
    </>
  );
}
