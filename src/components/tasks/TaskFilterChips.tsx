import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getTaskFilterOptionsResource } from '@/api/tasks';
import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/ui/Avatar';
import { ChipRow } from '@/components/ui/ChipRow';
import { useResource } from '@/hooks/sync/use-resource';
import { useActiveTasks } from '@/hooks/tasks/use-active-tasks';
import { useCurrentUser } from '@/hooks/use-session';
import { getDisplayName } from '@/utils/person';
import {
  type FilterSelection,
  mergeFilterOptions,
  refreshCategoryNames,
  selectStatus,
} from '@/utils/tasks/task-filter-selection';

import { AppliedFilterChips } from './AppliedFilterChips';
import { FilterChip } from './FilterChip';

const STATUS_OPTIONS = ['open', 'inProgress', 'done', 'cancelled'] as const;

interface TaskFilterChipsProps {
  readonly selection: FilterSelection;
  readonly onChange: (selection: FilterSelection) => void;
}

export const TaskFilterChips = memo(function TaskFilterChips({
  selection,
  onChange,
}: TaskFilterChipsProps) {
  const { t } = useTranslation('tasks');
  const user = useCurrentUser();
  const serverOptions = useResource(getTaskFilterOptionsResource()).data;
  const activeTasks = useActiveTasks()?.items;
  const options = useMemo(
    () => mergeFilterOptions(user, serverOptions, activeTasks ?? []),
    [user, serverOptions, activeTasks],
  );
  const { owners, projects, departments } = options;
  const { owner, status } = selection;

  function renderCategoryChip(kind: 'project' | 'department', categories: Schemas['Category'][]) {
    const findCategory = (id: string | null) => categories.find((category) => category.id === id);
    return (
      <FilterChip
        name={t(`fields.${kind}`)}
        value={selection[kind]?.id ?? null}
        defaultLabel={t(kind === 'project' ? 'filters.allProjects' : 'filters.allDepartments')}
        options={categories.map(({ id, name }) => ({ value: id, label: name }))}
        onChange={(id) => onChange({ ...selection, [kind]: findCategory(id) ?? null })}
      />
    );
  }

  return (
    <View>
      <ChipRow label={t('filters.label')}>
        <FilterChip
          name={t('filters.person')}
          value={owner?.email ?? null}
          defaultLabel={t('filters.everyone')}
          options={owners.map((person) => ({
            value: person.email,
            label: person.email === user.email ? t('me') : getDisplayName(person),
            description: person.name ? person.email : undefined,
            leading: <Avatar person={person} size={32} />,
          }))}
          onChange={(email) =>
            onChange({
              ...selection,
              owner: owners.find((person) => person.email === email) ?? null,
            })
          }
        />
        {renderCategoryChip('project', projects)}
        {renderCategoryChip('department', departments)}
        <FilterChip
          name={t('fields.status')}
          value={status === 'active' ? null : status}
          defaultLabel={t('filters.status.active')}
          options={STATUS_OPTIONS.map((value) => ({ value, label: t(`filters.status.${value}`) }))}
          onChange={(value) => onChange(selectStatus(selection, value ?? 'active'))}
        />
      </ChipRow>
      <AppliedFilterChips
        selection={refreshCategoryNames(selection, options)}
        onChange={onChange}
      />
    </View>
  );
});
