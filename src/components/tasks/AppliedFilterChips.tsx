import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS } from '@/components/team/category-icons';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useCurrentUser } from '@/hooks/use-session';
import { getDisplayName } from '@/utils/person';
import { DEFAULT_SELECTION, type FilterSelection } from '@/utils/tasks/task-filter-selection';

interface AppliedFilterChipsProps {
  readonly selection: FilterSelection;
  readonly onChange: (selection: FilterSelection) => void;
}

/** The filters that no count shows, each cleared by one press. They wrap, so none is hidden. */
export function AppliedFilterChips({ selection, onChange }: AppliedFilterChipsProps) {
  const { t } = useTranslation('tasks');
  const user = useCurrentUser();
  const { owner, project, department, status } = selection;
  const ownerName = owner && getDisplayName(owner);
  const hasNoCount = status === 'open' || status === 'cancelled';
  const chips = [
    { name: 'owner', icon: 'person', label: owner?.email === user.email ? t('me') : ownerName },
    { name: 'project', icon: CATEGORY_ICONS.project, label: project?.name },
    { name: 'department', icon: CATEGORY_ICONS.department, label: department?.name },
    { name: 'status', icon: 'flag', label: hasNoCount && t(`filters.status.${status}`) },
  ] as const;
  if (chips.every(({ label }) => !label)) return null;

  return (
    <ChipRow label={t('filters.applied')} isWrapping>
      {chips.map(({ name, icon, label }) =>
        label ? (
          <Chip
            key={name}
            role="button"
            isSelected
            icon={icon}
            label={label}
            aria-label={t('filters.clearOne', { value: label })}
            trailingIcon="close"
            onPress={() => onChange({ ...selection, [name]: DEFAULT_SELECTION[name] })}
          />
        ) : null,
      )}
    </ChipRow>
  );
}
