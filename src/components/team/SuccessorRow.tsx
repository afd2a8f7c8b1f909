import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { SettingRow } from '@/components/ui/SettingRow';
import { getDisplayName } from '@/utils/person';

import { PersonSheet } from './PersonSheet';

interface SuccessorRowProps {
  readonly succession: Schemas['Succession'];
  readonly successorId?: string;
  readonly onChange: (successorId: string) => void;
}

export function SuccessorRow({ succession, successorId, onChange }: SuccessorRowProps) {
  const { t } = useTranslation('team');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const successor = succession.candidates.find(({ id }) => id === successorId);
  return (
    <>
      <SettingRow
        icon="admin-panel-settings"
        label={succession.name ?? t('organization.unnamed')}
        value={successor ? getDisplayName(successor) : t('successor.choose')}
        onPress={() => setIsSheetVisible(true)}
      />
      <PersonSheet
        isVisible={isSheetVisible}
        title={t('successor.title')}
        message={t('successor.message')}
        people={succession.candidates}
        selectedId={successorId}
        onSelect={({ id }) => onChange(id)}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
