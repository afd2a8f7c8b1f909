import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { DeferredMount } from '@/components/ui/DeferredMount';
import { IconButton } from '@/components/ui/IconButton';
import { useDeferAction } from '@/hooks/agenda/use-defer-action';

interface ItemMenuButtonProps {
  readonly meeting: Schemas['Meeting'];
  readonly item: Schemas['AgendaItem'];
}

/** Renders nothing when the user cannot defer the item. */
export function ItemMenuButton({ meeting, item }: ItemMenuButtonProps) {
  const { t } = useTranslation('notes');
  const [isVisible, setIsVisible] = useState(false);
  const deferAction = useDeferAction(meeting)(item);
  if (!deferAction) return null;
  return (
    <>
      <IconButton
        icon="more-horiz"
        color="textMuted"
        label={t('itemActions')}
        onPress={() => setIsVisible(true)}
      />
      <DeferredMount>
        <ActionSheet
          isVisible={isVisible}
          onClose={() => setIsVisible(false)}
          title={item.title}
          actions={[deferAction]}
        />
      </DeferredMount>
    </>
  );
}
