import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import type { ModalProps } from '@/components/ui/BaseModal';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { getDisplayName, type PersonIdentity } from '@/utils/person';

interface PersonSheetProps<Person> extends ModalProps {
  readonly title: string;
  readonly message: string;
  readonly people: readonly Person[];
  readonly selectedId?: string;
  readonly onSelect: (person: Person) => void;
}

/** Picks the person who takes over a meeting or an organization. */
export function PersonSheet<Person extends PersonIdentity & { readonly id: string }>({
  message,
  people,
  selectedId,
  onSelect,
  ...sheetProps
}: PersonSheetProps<Person>) {
  function handleSelect(id: string) {
    const person = people.find((candidate) => candidate.id === id);
    if (person) onSelect(person);
  }

  return (
    <OptionSheet
      {...sheetProps}
      value={selectedId}
      onSelect={handleSelect}
      header={
        <AppText variant="label" color="textMuted">
          {message}
        </AppText>
      }
      options={people.map((person) => ({
        value: person.id,
        label: getDisplayName(person),
        description: person.name ? person.email : undefined,
        leading: <Avatar person={person} size={32} />,
      }))}
    />
  );
}
