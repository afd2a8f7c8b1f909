import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { getDisplayName } from '@/utils/person';
import { getShortLabel, listChipOwners, type OwnerCandidate } from '@/utils/tasks/task-owners';

import { OwnerPickerSheet } from './OwnerPickerSheet';

interface OwnerChipsProps {
  readonly people: readonly OwnerCandidate[];
  readonly value: Schemas['Person'] | null;
  /** Receives null when the selected chip is pressed again. */
  readonly onChange: (owner: Schemas['Person'] | null) => void;
}

export function OwnerChips({ people, value, onChange }: OwnerChipsProps) {
  const { t } = useTranslation('tasks');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const owners = listChipOwners(people, value);
  return (
    <>
      <ChipRow label={t('fields.owner')}>
        {owners.map((owner) => {
          const isSelected = owner.email === value?.email;
          return (
            <Chip
              key={owner.email}
              person={owner}
              label={getShortLabel(owner, owners)}
              aria-label={getDisplayName(owner)}
              isSelected={isSelected}
              onPress={() => onChange(isSelected ? null : owner)}
            />
          );
        })}
        <Chip
          icon="person-add"
          label={t('owner.someoneElse')}
          onPress={() => setIsPickerVisible(true)}
        />
      </ChipRow>
      <OwnerPickerSheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        people={people}
        value={value?.email}
        onSelect={onChange}
      />
    </>
  );
}
