import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Field } from '@/components/ui/Field';
import { Input } from '@/components/ui/Input';
import { MAX_PASTED_TEXT_LENGTH } from '@/constants/limits';
import { useFieldErrorMessage } from '@/hooks/meetings/use-field-error-message';
import type { MeetingFormState } from '@/hooks/meetings/use-meeting-form';
import { createStyles } from '@/hooks/use-theme';
import { useToast } from '@/hooks/use-toast';
import {
  isEntryComplete,
  mergeEntries,
  resolveEnteredText,
  suggestContacts,
  type ParticipantEntry,
} from '@/utils/meetings/participant-entries';
import { getDisplayName } from '@/utils/person';

import { ParticipantChips } from './ParticipantChips';

export function ParticipantsField({ form }: { readonly form: MeetingFormState }) {
  const styles = useStyles();
  const { t } = useTranslation('meetings');
  const getMessage = useFieldErrorMessage();
  const showToast = useToast();
  const { values, errors, context, setValues, setFields } = form;
  const { participants, participantText } = values;
  const suggestions = useMemo(
    () => suggestContacts(context.contacts, participants, participantText),
    [context.contacts, participants, participantText],
  );
  // While the user types, the suggestions need the space above the keyboard.
  const isHintVisible = !participantText && participants.some(({ name }) => !name);

  function addEntries(additions: readonly ParticipantEntry[]) {
    setValues((current) => ({
      ...current,
      participants: mergeEntries(current.participants, additions, context),
      participantText: '',
    }));
  }

  function submitText(text: string) {
    if (!text) return;
    // The suggestions were computed for participantText, not for text that has just been pasted.
    const isTyped = text.trim() === participantText.trim();
    addEntries(resolveEnteredText(text, isTyped ? suggestions : []));
  }

  function changeText(text: string) {
    if (text.length > MAX_PASTED_TEXT_LENGTH) {
      showToast({
        kind: 'error',
        message: t('errors.pasteTooLong', { limit: MAX_PASTED_TEXT_LENGTH }),
      });
    } else if (isEntryComplete(text, participantText)) submitText(text);
    else setFields({ participantText: text });
  }

  return (
    <View style={styles.field}>
      <Field
        label={t('fields.participants')}
        hint={isHintVisible ? t('form.participantHint') : undefined}
        error={getMessage(errors.participants)}
      >
        <View
          style={[
            styles.frame,
            participants.length > 0 && styles.withChips,
            errors.participants && styles.invalid,
          ]}
        >
          <ParticipantChips
            entries={participants}
            organizerEmail={context.organizerEmail}
            onChange={(entries) => setFields({ participants: entries })}
          />
          {/* A single-line input would drop the line breaks of a pasted list. */}
          <Input
            isInline
            multiline
            numberOfLines={1}
            label={t('fields.participants')}
            placeholder={t('form.participantPlaceholder')}
            value={participantText}
            onChangeText={changeText}
            onSubmitEditing={() => submitText(participantText)}
            // Text that matches a suggestion stays, so that the suggestion can still be pressed.
            onBlur={() => suggestions.length === 0 && submitText(participantText)}
            submitBehavior="submit"
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
        </View>
      </Field>
      {suggestions.length > 0 && (
        <ChipRow label={t('form.suggestions')}>
          {suggestions.map((contact) => (
            <Chip
              key={contact.email}
              icon="add"
              label={getDisplayName(contact)}
              aria-label={t('form.addPerson', { name: getDisplayName(contact) })}
              onPress={() => addEntries([contact])}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  field: { gap: spacing.xs },
  frame: {
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  withChips: { paddingTop: 6 },
  invalid: { borderColor: colors.danger },
}));
