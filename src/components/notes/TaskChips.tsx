import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { DueDateChips } from '@/components/tasks/DueDateChips';
import { OwnerChips } from '@/components/tasks/OwnerChips';

type TaskValues = Pick<Schemas['Note'], 'owner' | 'dueDate'>;

interface TaskChipsProps extends TaskValues {
  readonly people: readonly Schemas['Person'][];
  readonly onChange: (changes: Partial<TaskValues>) => void;
}

export function TaskChips({ people, owner, dueDate, onChange }: TaskChipsProps) {
  return (
    <View>
      <OwnerChips people={people} value={owner} onChange={(value) => onChange({ owner: value })} />
      <DueDateChips value={dueDate} onChange={(value) => onChange({ dueDate: value })} />
    </View>
  );
}
