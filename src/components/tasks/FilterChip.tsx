import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { OptionSheet, type SheetOption } from '@/components/ui/OptionSheet';
import { SearchField } from '@/components/ui/SearchField';
import { createTextMatcher } from '@/utils/fold-text';

const MIN_SEARCHABLE_OPTION_COUNT = 10;

interface FilterChipProps<Value extends string> {
  readonly name: string;
  /** Null while the filter is not set. */
  readonly value: Value | null;
  /** The label of the option that unsets the filter. */
  readonly defaultLabel: string;
  readonly options: readonly SheetOption<Value>[];
  readonly onChange: (value: Value | null) => void;
}

/** A chip that opens the options of one filter. */
export function FilterChip<Value extends string>({
  name,
  value,
  defaultLabel,
  options,
  onChange,
}: FilterChipProps<Value>) {
  const { t } = useTranslation('tasks');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [query, setQuery] = useState('');
  const isMatch = createTextMatcher(query);
  const listedOptions: readonly SheetOption<Value | null>[] = query.trim()
    ? options.filter(({ label, description = '' }) => isMatch(`${label} ${description}`))
    : [{ value: null, label: defaultLabel }, ...options];

  return (
    <>
      <Chip label={name} trailingIcon="expand-more" onPress={() => setIsSheetVisible(true)} />
      <OptionSheet
        isVisible={isSheetVisible}
        title={name}
        value={value}
        options={listedOptions}
        emptyMessage={t('filters.noResults')}
        header={
          options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
            <SearchField label={t('filters.search')} value={query} onChangeText={setQuery} />
          )
        }
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}
        onClosed={() => setQuery('')}
      />
    </>
  );
}
