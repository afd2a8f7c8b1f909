import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { MAX_CATEGORY_NAME_LENGTH } from '@/constants/limits';
import { useOfflineReason } from '@/hooks/sync/use-offline-reason';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useLengthError } from '@/hooks/use-length-error';
import { createStyles } from '@/hooks/use-theme';
import { normalizeCategoryName } from '@/utils/team/categories';

interface CategoryNameInputProps {
  readonly label: string;
  readonly onSubmit: (name: string) => Promise<unknown>;
  /** Set when the input replaces an existing category's row. */
  readonly renaming?: { readonly name: string; readonly onClose: () => void };
}

/** Adds or renames a category. A refused name stays in the input, above the reason. */
export function CategoryNameInput({ label, onSubmit, renaming }: CategoryNameInputProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const offlineReason = useOfflineReason();
  const initialText = renaming?.name ?? '';
  const [text, setText] = useState(initialText);
  const [requestError, setRequestError] = useState<string | null>(null);
  const name = normalizeCategoryName(text);
  const lengthError = useLengthError(name, MAX_CATEGORY_NAME_LENGTH);
  const error = lengthError ?? requestError;
  const canSubmit = name !== '' && !lengthError && !offlineReason;
  useDiscardGuard(name !== initialText);

  const submission = useAsyncAction(
    async () => {
      if (!canSubmit) return;
      await onSubmit(name);
      setText((currentText) => (currentText === text ? '' : currentText));
      renaming?.onClose();
    },
    (submitError) => setRequestError(getErrorMessage(submitError)),
  );

  function handleChangeText(nextText: string) {
    setText(nextText);
    setRequestError(null);
  }

  return (
    <View style={styles.container}>
      <Field error={error} hint={offlineReason}>
        <Input
          label={label}
          placeholder={renaming ? undefined : label}
          value={text}
          autoFocus={Boolean(renaming)}
          isInvalid={Boolean(error)}
          returnKeyType="done"
          submitBehavior="submit"
          onChangeText={handleChangeText}
          onSubmitEditing={() => submission.run()}
          trailing={
            <>
              {renaming && (
                <IconButton
                  icon="close"
                  color="textMuted"
                  label={t('cancel')}
                  onPress={renaming.onClose}
                />
              )}
              <IconButton
                icon={renaming ? 'check' : 'add'}
                label={t(renaming ? 'save' : 'add')}
                isDisabled={!canSubmit || submission.isPending}
                onPress={submission.run}
              />
            </>
          }
        />
      </Field>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { paddingVertical: spacing.sm },
}));
