import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { useFieldErrorMessage } from '@/hooks/use-field-error-message';
import type { MeetingFormState } from '@/hooks/use-meeting-form';

/** The description and the quorum, behind a button until either has a value. */
export function OptionalFields({ form }: { readonly form: MeetingFormState }) {
  const { t } = useTranslation('meetings');
  const getMessage = useFieldErrorMessage();
  const [isExpanded, setIsExpanded] = useState(false);
  const { values, errors, setFields } = form;

  if (!isExpanded && !values.description && !values.quorum) {
    return (
      <Button
        variant="text"
        size="compact"
        icon="add"
        label={t('form.more')}
        onPress={() => setIsExpanded(true)}
        style={styles.button}
      />
    );
  }
  return (
    <>
      <TextField
        multiline
        label={t('fields.description')}
        value={values.description}
        error={getMessage(errors.description)}
        onFocus={() => setIsExpanded(true)}
        onChangeText={(description) => setFields({ description })}
      />
      <TextField
        label={t('fields.quorum')}
        hint={t('form.quorumHint')}
        value={values.quorum}
        error={getMessage(errors.quorum)}
        onFocus={() => setIsExpanded(true)}
        onChangeText={(quorum) => setFields({ quorum })}
        inputMode="numeric"
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', maxWidth: '100%' },
});
