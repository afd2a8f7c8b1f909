import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { OptionSheet, type SheetOption } from '@/components/ui/OptionSheet';
import { SearchField } from '@/components/ui/SearchField';
import { foldText } from '@/utils/fold-text';

const MIN_SEARCHABLE_OPTION_COUNT = 10;

interface FilterChipProps<Value extends string> {
  readonly name: string;
  /** The label of the filter's value; undefined while the filter is not set. */
  readonly selectedLabel: string | undefined;
  /** The label of the option that leaves the filter unset. */
  readonly defaultLabel: string;
  readonly options: readonly SheetOption<Value>[];
  readonly onChange: (value: Value | null) => void;
}

/** Opens a list of options while unset. Once set, it shows the value, and one press clears it. */
export function FilterChip<Value extends string>({
  name,
  selectedLabel,
  defaultLabel,
  options,
  onChange,
}: FilterChipProps<Value>) {
  const { t } = useTranslation('tasks');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [query, setQuery] = useState('');
  const foldedQuery = foldText(query.trim());
  const listedOptions: readonly SheetOption<Value | null>[] = foldedQuery
    ? options.filter(({ label, description = '' }) =>
        foldText(`${label} ${description}`).includes(foldedQuery),
      )
    : [{ value: null, label: defaultLabel }, ...options];

  return (
    <>
      {selectedLabel === undefined ? (
        <Chip label={name} trailingIcon="expand-more" onPress={() => setIsSheetVisible(true)} />
      ) : (
        <Chip
          role="button"
          isSelected
          label={selectedLabel}
          aria-label={t('filters.clearOne', { value: selectedLabel })}
          trailingIcon="close"
          onPress={() => onChange(null)}
        />
      )}
      <OptionSheet
        isVisible={isSheetVisible}
        title={name}
        value={null}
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
