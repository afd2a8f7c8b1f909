import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import type { ModalProps } from '@/components/ui/BaseModal';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { SearchField } from '@/components/ui/SearchField';
import { MAX_CATEGORY_NAME_LENGTH } from '@/constants/limits';
import { useOfflineReason } from '@/hooks/sync/use-offline-reason';
import { useCategories } from '@/hooks/team/use-categories';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useLengthError } from '@/hooks/use-length-error';
import {
  findCategoryByName,
  normalizeCategoryName,
  searchCategories,
} from '@/utils/team/categories';

export interface CategoryPickerProps {
  readonly kind: Schemas['CategoryKind'];
  readonly organizationId: string;
  readonly value: Schemas['Category'] | null;
  readonly onChange: (category: Schemas['Category'] | null) => void;
}

/** Picks a project or a department, or adds the one whose name is typed. */
export function CategorySheet({
  kind,
  organizationId,
  value,
  onChange,
  ...modalProps
}: CategoryPickerProps & ModalProps) {
  const { t } = useTranslation(['team', 'common']);
  const offlineReason = useOfflineReason();
  const getErrorMessage = useErrorMessage();
  const {
    categories: loadedCategories,
    error,
    createCategory,
  } = useCategories(kind, organizationId);
  const categories = loadedCategories ?? (value ? [value] : []);
  const [query, setQuery] = useState('');
  const name = normalizeCategoryName(query);
  const lengthError = useLengthError(name, MAX_CATEGORY_NAME_LENGTH);
  const loadError = !loadedCategories && error ? getErrorMessage(error) : null;
  const exactMatch = findCategoryByName(categories, name);

  const submission = useAsyncAction(async () => {
    if (name === '' || lengthError) return;
    onChange(exactMatch ?? (await createCategory(name)));
    modalProps.onClose();
  });

  const options = searchCategories(categories, name).map((category) => ({
    value: category.id,
    label: category.name,
  }));

  return (
    <OptionSheet<string | null>
      {...modalProps}
      title={t(`${kind}.label`)}
      value={value?.id ?? null}
      options={name === '' ? [{ value: null, label: t('common:none') }, ...options] : options}
      onSelect={(id) => onChange(categories.find((category) => category.id === id) ?? null)}
      onClosed={() => setQuery('')}
      header={
        <Field error={lengthError ?? loadError}>
          <SearchField
            label={t(`${kind}.search`)}
            value={query}
            autoCapitalize="sentences"
            returnKeyType="done"
            onChangeText={setQuery}
            onSubmitEditing={() => submission.run()}
          />
        </Field>
      }
      footer={
        name !== '' &&
        !exactMatch &&
        !lengthError && (
          <Button
            icon="add"
            variant={options.length > 0 ? 'soft' : 'primary'}
            label={t('categories.addNamed', { name })}
            isLoading={submission.isPending}
            disabledReason={offlineReason}
            onPress={submission.run}
          />
        )
      }
    />
  );
}
