import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { MAX_MOTION_NAME_LENGTH, MAX_VOTES } from '@/constants/limits';
import { useConfirmDiscard } from '@/hooks/use-discard-guard';
import { createStyles } from '@/hooks/use-theme';
import {
  buildMotion,
  createMotionForm,
  validateMotionForm,
  VOTE_FIELDS,
  type MotionErrors,
  type MotionForm,
} from '@/utils/notes/motion-form';
import { getDisplayName } from '@/utils/person';
import { getShortLabel, listChipOwners, searchOwners } from '@/utils/tasks/task-owners';

const OUTCOMES = ['carried', 'defeated', 'withdrawn'] as const;

interface MotionSheetProps {
  readonly isVisible: boolean;
  readonly onClose: () => void;
  readonly people: readonly Schemas['Person'][];
  readonly value: Schemas['Motion'] | null;
  readonly onChange: (motion: Schemas['Motion'] | null) => void;
}

export function MotionSheet({ isVisible, onClose, people, value, onChange }: MotionSheetProps) {
  const styles = useStyles();
  const { t } = useTranslation(['notes', 'common']);
  const confirmDiscard = useConfirmDiscard();
  const [initialForm] = useState(() => createMotionForm(value));
  const [form, setForm] = useState(initialForm);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const errors = validateMotionForm(form);
  const errorMessages = {
    required: t('common:required'),
    tooLong: t('common:tooLong', { limit: MAX_MOTION_NAME_LENGTH }),
    invalidCount: t('motion.invalidCount', { limit: MAX_VOTES }),
  };

  const changeForm = (changes: Partial<MotionForm>) => setForm({ ...form, ...changes });

  function getFieldProps(name: keyof MotionErrors) {
    const error = hasSubmitted ? errors[name] : undefined;
    return {
      label: t(`motion.fields.${name}`),
      value: form[name],
      error: error && errorMessages[error],
      onChangeText: (text: string) => changeForm({ [name]: text }),
    };
  }

  function saveMotion(motion: Schemas['Motion'] | null) {
    onChange(motion);
    onClose();
  }

  function handleSubmit() {
    setHasSubmitted(true);
    if (Object.keys(errors).length === 0) saveMotion(buildMotion(form));
  }

  async function handleClose() {
    if (form === initialForm || (await confirmDiscard())) onClose();
  }

  function renderNameField(name: 'mover' | 'seconder') {
    const isComplete = people.some((person) => getDisplayName(person) === form[name]);
    const matches = listChipOwners(isComplete ? people : searchOwners(people, form[name]), null);
    return (
      <View style={styles.nameField}>
        <TextField {...getFieldProps(name)} autoCapitalize="words" autoCorrect={false} />
        <ChipRow label={t(`motion.fields.${name}`)}>
          {matches.map((person) => {
            const displayName = getDisplayName(person);
            const isSelected = displayName === form[name];
            return (
              <Chip
                key={person.email}
                person={person}
                label={getShortLabel(person, matches)}
                aria-label={displayName}
                isSelected={isSelected}
                onPress={() => changeForm({ [name]: isSelected ? '' : displayName })}
              />
            );
          })}
        </ChipRow>
      </View>
    );
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={handleClose}
      title={t('motion.title')}
      footer={
        <ButtonRow>
          {value && (
            <Button
              variant="dangerSoft"
              label={t('motion.remove')}
              onPress={() => saveMotion(null)}
            />
          )}
          <Button label={t('common:done')} onPress={handleSubmit} />
        </ButtonRow>
      }
    >
      {renderNameField('mover')}
      {renderNameField('seconder')}
      <View style={styles.votes}>
        {VOTE_FIELDS.map((name) => (
          <View key={name} style={styles.voteField}>
            <TextField {...getFieldProps(name)} keyboardType="number-pad" />
          </View>
        ))}
      </View>
      <Field
        label={t('motion.fields.outcome')}
        hint={form.outcome === 'withdrawn' ? t('motion.withdrawnHint') : undefined}
      >
        <SegmentedControl
          label={t('motion.fields.outcome')}
          trackColor="background"
          options={OUTCOMES.map((name) => ({ value: name, label: t(`motion.outcome.${name}`) }))}
          value={form.outcome}
          onChange={(outcome) => changeForm({ outcome })}
        />
      </Field>
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing, fontScale }) => ({
  nameField: { gap: spacing.xs },
  votes: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  voteField: { flexGrow: 1, flexBasis: 88 * fontScale },
}));
