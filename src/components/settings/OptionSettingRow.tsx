import { useState, type ReactNode } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { OptionSheet, type SheetOption } from '@/components/ui/OptionSheet';
import { SettingRow } from '@/components/ui/SettingRow';

interface OptionSettingRowProps<Value> {
  readonly label: string;
  readonly icon: IconName;
  readonly options: readonly SheetOption<Value>[];
  readonly value: Value;
  readonly onSelect: (value: Value) => void;
  /** Shown in the sheet, above the options. */
  readonly header?: ReactNode;
  readonly disabledReason?: string;
}

/** A row that shows the selected option and opens a sheet with all of them. */
export function OptionSettingRow<Value extends string | number>({
  label,
  icon,
  disabledReason,
  ...sheetProps
}: OptionSettingRowProps<Value>) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <SettingRow
        label={label}
        icon={icon}
        value={sheetProps.options.find((option) => option.value === sheetProps.value)?.label}
        description={disabledReason}
        isDisabled={Boolean(disabledReason)}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        title={label}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        {...sheetProps}
      />
    </>
  );
}
