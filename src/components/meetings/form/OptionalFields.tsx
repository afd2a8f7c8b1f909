import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { useFieldErrorMessage } from '@/hooks/meetings/use-field-error-message';
import type { MeetingFormState } from '@/hooks/meetings/use-meeting-form';

export function OptionalFields({ form }: { readonly form: MeetingFormState }) {
  const { t } = useTranslation(['meetings', 'common']);
  const getMessage = useFieldErrorMessage();
  const { values, errors, setFields } = form;
  return (
    <>
      <CollapsedField
        multiline
        buttonLabel={t('common:addDescription')}
        label={t('fields.description')}
        value={values.description}
        error={getMessage(errors.description)}
        onChangeText={(description) => setFields({ description })}
      />
      <CollapsedField
        buttonLabel={t('form.addQuorum')}
        label={t('fields.quorum')}
        hint={t('form.quorumHint')}
        value={values.quorum}
        error={getMessage(errors.quorum)}
        onChangeText={(quorum) => setFields({ quorum })}
        inputMode="numeric"
      />
    </>
  );
}

interface CollapsedFieldProps extends ComponentProps<typeof TextField> {
  readonly buttonLabel: string;
}

/** A text field that is a button until it is pressed or has a value. */
function CollapsedField({ buttonLabel, ...fieldProps }: CollapsedFieldProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const expandField = () => setIsExpanded(true);
  if (isExpanded || fieldProps.value) {
    return <TextField autoFocus={isExpanded} onFocus={expandField} {...fieldProps} />;
  }
  return (
    <Button
      variant="text"
      size="compact"
      icon="add"
      label={buttonLabel}
      onPress={expandField}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', maxWidth: '100%', marginVertical: -8 },
});
