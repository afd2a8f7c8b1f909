import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/ui/Avatar';
import { Field } from '@/components/ui/Field';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { SearchField } from '@/components/ui/SearchField';
import { useKnownOwners } from '@/hooks/tasks/use-known-owners';
import { useCurrentUser } from '@/hooks/use-session';
import { getDisplayName } from '@/utils/person';
import { type OwnerCandidate, searchOwners } from '@/utils/tasks/task-owners';

type Person = Schemas['Person'];

interface OwnerPickerSheetProps {
  readonly isVisible: boolean;
  readonly onClose: () => void;
  /** Listed after the user, and before the people from other meetings and tasks. */
  readonly people?: readonly OwnerCandidate[];
  /** The current owner's address. */
  readonly value?: string;
  readonly onSelect: (owner: Person) => void;
}

/** Picks a known person, or any address that is typed in full. */
export function OwnerPickerSheet({ people = [], onSelect, ...sheetProps }: OwnerPickerSheetProps) {
  const { t } = useTranslation('tasks');
  const user = useCurrentUser();
  const [query, setQuery] = useState('');
  const owners = useKnownOwners(people, sheetProps.isVisible);
  const matches = searchOwners(owners, query);

  function describeOwner(owner: Person): string | undefined {
    if (owner.email === user.email) return t('me');
    if (!owners.includes(owner)) return t('owner.newAddress');
    return owner.name ? owner.email : undefined;
  }

  function handleSelect(email: string) {
    const owner = matches.find((match) => match.email === email);
    if (owner) onSelect(owner);
  }

  function handleSubmit() {
    const [owner] = matches;
    if (!owner || query.trim() === '') return;
    onSelect(owner);
    sheetProps.onClose();
  }

  return (
    <OptionSheet
      {...sheetProps}
      title={t('fields.owner')}
      onClosed={() => setQuery('')}
      onSelect={handleSelect}
      header={
        <Field hint={t('owner.hint')}>
          <SearchField
            label={t('owner.search')}
            value={query}
            keyboardType="email-address"
            returnKeyType="done"
            onChangeText={setQuery}
            onSubmitEditing={handleSubmit}
          />
        </Field>
      }
      emptyMessage={t('filters.noResults')}
      options={matches.map((owner) => ({
        value: owner.email,
        label: getDisplayName(owner),
        description: describeOwner(owner),
        leading: <Avatar person={owner} size={32} />,
      }))}
    />
  );
}
