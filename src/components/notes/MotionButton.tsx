import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';

import { MotionSheet } from './MotionSheet';

interface MotionButtonProps {
  readonly people: readonly Schemas['Person'][];
  readonly value: Schemas['Motion'] | null;
  readonly onChange: (motion: Schemas['Motion'] | null) => void;
}

/** Opens a decision's optional motion details, and shows the outcome once they are set. */
export function MotionButton({ people, value, onChange }: MotionButtonProps) {
  const { t } = useTranslation('notes');
  const [isVisible, setIsVisible] = useState(false);
  // A new key resets the sheet's form at each opening.
  const [openCount, setOpenCount] = useState(0);

  function openSheet() {
    setOpenCount(openCount + 1);
    setIsVisible(true);
  }

  return (
    <>
      <Button
        variant="text"
        size="compact"
        icon={value ? 'how-to-vote' : undefined}
        label={value ? t(`motion.outcome.${value.outcome}`) : t('motion.title')}
        aria-label={value ? t(`motion.heading.${value.outcome}`) : undefined}
        onPress={openSheet}
      />
      <MotionSheet
        key={openCount}
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        people={people}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
