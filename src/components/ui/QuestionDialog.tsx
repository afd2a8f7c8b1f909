import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '@/hooks/use-theme';
import type { DialogChoice, PendingQuestion } from '@/stores/overlay-store';

import { Button, type ButtonVariant } from './Button';
import { Dialog } from './Dialog';

function getChoiceVariant(choice: DialogChoice, index: number): ButtonVariant {
  if (index === 0) return choice.isDestructive ? 'danger' : 'primary';
  return choice.isDestructive ? 'dangerSoft' : 'soft';
}

/** The dialog of useConfirm and useChoice. */
export function QuestionDialog({ question }: { readonly question: PendingQuestion }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [answer, setAnswer] = useState<{ value: string | null }>();

  function handleCancel() {
    setAnswer((currentAnswer) => currentAnswer ?? { value: null });
  }

  return (
    <Dialog
      isVisible={!answer}
      title={question.title}
      message={question.message}
      onClose={handleCancel}
      onClosed={() => question.resolve(answer?.value ?? null)}
    >
      <View style={styles.buttons}>
        {question.choices.map((choice, index) => (
          <Button
            key={choice.value}
            label={choice.label}
            variant={getChoiceVariant(choice, index)}
            onPress={() => setAnswer(choice)}
          />
        ))}
        <Button variant="text" label={question.cancelLabel ?? t('cancel')} onPress={handleCancel} />
      </View>
    </Dialog>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  buttons: { gap: spacing.sm, marginBottom: -spacing.sm },
}));
