import { useState } from 'react';
import { View } from 'react-native';

import type { IconName } from './Icon';
import { SettingRow } from './SettingRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  readonly label: string;
  readonly icon: IconName;
  /** Runs after the sheet has closed, so it may present a dialog, a sheet or a system screen. */
  readonly onPress: () => void;
  readonly description?: string;
  readonly isDestructive?: boolean;
  /** Disables the action and replaces description. */
  readonly disabledReason?: string;
}

interface ActionSheetProps {
  readonly isVisible: boolean;
  readonly onClose: () => void;
  readonly title: string;
  /** False entries are skipped, for `canDelete && { ... }`. */
  readonly actions: readonly (SheetAction | false)[];
}

export function ActionSheet({ isVisible, onClose, title, actions }: ActionSheetProps) {
  const [selectedAction, setSelectedAction] = useState<SheetAction | null>(null);

  function handleClosed() {
    if (!selectedAction) return;
    setSelectedAction(null);
    onClose();
    selectedAction.onPress();
  }

  return (
    <Sheet
      isVisible={isVisible && !selectedAction}
      title={title}
      onClose={onClose}
      onClosed={handleClosed}
    >
      <View>
        {actions
          .filter((action) => action !== false)
          .map((action) => (
            <SettingRow
              key={action.label}
              label={action.label}
              icon={action.icon}
              description={action.disabledReason ?? action.description}
              isDestructive={action.isDestructive}
              isDisabled={Boolean(action.disabledReason)}
              hasChevron={false}
              onPress={() => setSelectedAction(action)}
            />
          ))}
      </View>
    </Sheet>
  );
}
