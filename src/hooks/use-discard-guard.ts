import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './use-confirm';

/** Returns confirmDiscard, which asks whether unsaved input may be dropped. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('discardChanges.title'),
      message: t('discardChanges.message'),
      confirmLabel: t('discard'),
      cancelLabel: t('discardChanges.keepEditing'),
      isDestructive: true,
    });
}

/** Asks before the screen is removed while isDirty. Call allowLeaving before navigating after a save. */
export function useDiscardGuard(isDirty: boolean): { allowLeaving: () => void } {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeavingAllowedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  function allowLeaving(): void {
    isLeavingAllowedRef.current = true;
  }

  return { allowLeaving };
}
