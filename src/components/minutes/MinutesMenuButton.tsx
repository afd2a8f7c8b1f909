import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useVersionLabel } from '@/hooks/minutes/use-version-label';
import type { StackNavigation } from '@/navigation/types';

interface MinutesMenuButtonProps {
  readonly meetingId: string;
  readonly versions: readonly Schemas['MinutesVersionSummary'][];
  /** Listed above the versions. */
  readonly actions: readonly (SheetAction | false)[];
}

export function MinutesMenuButton({ meetingId, versions, actions }: MinutesMenuButtonProps) {
  const { t } = useTranslation(['minutes', 'common']);
  const navigation = useNavigation<StackNavigation>();
  const getVersionLabel = useVersionLabel();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const versionActions = versions.map((version, index): SheetAction => ({
    label: t('versions.number', { number: versions.length - index }),
    description: getVersionLabel(version),
    icon: version.approvedAt ? 'verified' : 'history',
    onPress: () => navigation.push('Minutes', { meetingId, versionId: version.id }),
  }));

  return (
    <>
      <IconButton
        icon="more-horiz"
        label={t('common:moreActions')}
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        title={t('title')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        actions={[...actions, ...versionActions]}
      />
    </>
  );
}
