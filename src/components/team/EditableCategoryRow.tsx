import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { useIsOnline } from '@/hooks/sync/use-connectivity';
import type { useCategories } from '@/hooks/team/use-categories';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useConfirm } from '@/hooks/use-confirm';
import { useFormatters } from '@/hooks/use-formatters';
import { getProjectColor } from '@/utils/palette';

import { CategoryNameInput } from './CategoryNameInput';

interface EditableCategoryRowProps {
  readonly category: Schemas['Category'];
  readonly kind: Schemas['CategoryKind'];
  readonly list: ReturnType<typeof useCategories>;
  readonly hasDivider: boolean;
}

/** A category in its list, which an admin can rename in place or delete. */
export function EditableCategoryRow({
  category,
  kind,
  list,
  hasDivider,
}: EditableCategoryRowProps) {
  const { id, name } = category;
  const { t } = useTranslation(['team', 'common']);
  const { formatList } = useFormatters();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const [isRenaming, setIsRenaming] = useState(false);

  function describeUsage({ meetingCount, taskCount }: Schemas['CategoryUsage']): string {
    const counts = [
      ...(meetingCount > 0 ? [t('counts.meeting', { count: meetingCount })] : []),
      ...(taskCount > 0 ? [t('counts.task', { count: taskCount })] : []),
    ];
    if (counts.length === 0) return t('categories.unused');
    return t('categories.usage', { records: formatList(counts) });
  }

  const deletion = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t('categories.deleteTitle', { name }),
      message: describeUsage(await list.fetchUsage(id)),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) await list.deleteCategory(id);
  });

  if (isRenaming) {
    return (
      <CategoryNameInput
        label={t('categories.newName')}
        renaming={{ name, onClose: () => setIsRenaming(false) }}
        onSubmit={(newName) => list.renameCategory(id, newName)}
      />
    );
  }
  return (
    <Row
      title={name}
      hasDivider={hasDivider}
      stripeColor={kind === 'project' ? getProjectColor(id) : undefined}
      trailingControl={
        list.canEdit && (
          <>
            <IconButton
              icon="edit"
              color="textMuted"
              label={t('categories.rename', { name })}
              isDisabled={!isOnline}
              onPress={() => setIsRenaming(true)}
            />
            <IconButton
              icon="delete-outline"
              color="textMuted"
              label={t('categories.delete', { name })}
              isDisabled={!isOnline || deletion.isPending}
              onPress={deletion.run}
            />
          </>
        )
      }
    />
  );
}
