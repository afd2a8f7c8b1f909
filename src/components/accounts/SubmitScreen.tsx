import type { ReactNode } from 'react';

import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { HeaderBar } from '@/components/ui/HeaderBar';

interface SubmitScreenProps {
  readonly title?: string;
  readonly submitLabel: string;
  readonly isSubmitting: boolean;
  readonly disabledReason?: string;
  readonly onSubmit: () => void;
  readonly children: ReactNode;
}

/** A form with a back button and one submit button, which stays above the keyboard. */
export function SubmitScreen({
  title,
  submitLabel,
  isSubmitting,
  disabledReason,
  onSubmit,
  children,
}: SubmitScreenProps) {
  return (
    <FormScreen
      header={<HeaderBar title={title} />}
      footer={
        <BottomBar>
          <Button
            label={submitLabel}
            isLoading={isSubmitting}
            disabledReason={disabledReason}
            onPress={onSubmit}
          />
        </BottomBar>
      }
    >
      {children}
    </FormScreen>
  );
}
