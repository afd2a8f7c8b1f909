import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Input, type InputProps } from '@/components/ui/Input';
import { useItemErrorMessage } from '@/hooks/agenda/use-item-error-message';
import { createStyles } from '@/hooks/use-theme';
import { validateItemInput, type ItemInput } from '@/utils/agenda/agenda-item-input';
import { joinLines } from '@/utils/text';

interface ItemFieldsProps {
  readonly input: ItemInput;
  readonly onChange: (input: ItemInput) => void;
  readonly hasPresenter: boolean;
  readonly onSubmit?: () => void;
  /** A control at the end of the title field. */
  readonly titleControl?: ReactNode;
}

export function ItemFields({
  input,
  onChange,
  hasPresenter,
  onSubmit,
  titleControl,
}: ItemFieldsProps) {
  const styles = useStyles();
  const { t } = useTranslation('agenda');
  const error = validateItemInput(input);
  const errorMessage = useItemErrorMessage(error);
  // With a presenter the title has a line of its own, so its error fits directly below it.
  const isErrorBelowTitle = hasPresenter && error?.field === 'title';

  function getInputProps(field: keyof ItemInput): InputProps {
    return {
      label: t(`item.${field}`),
      placeholder: t(`item.${field}`),
      value: input[field],
      isInvalid: error?.field === field,
      returnKeyType: 'done',
      onChangeText: (text) => onChange({ ...input, [field]: joinLines(text) }),
      onSubmitEditing: () => onSubmit?.(),
    };
  }

  return (
    <Field error={isErrorBelowTitle ? null : errorMessage}>
      <View style={styles.fields}>
        <View style={hasPresenter ? styles.fullWidth : styles.growing}>
          <Field error={isErrorBelowTitle ? errorMessage : null}>
            <Input
              {...getInputProps('title')}
              multiline
              submitBehavior="blurAndSubmit"
              trailing={titleControl}
            />
          </Field>
        </View>
        {hasPresenter && (
          <View style={styles.growing}>
            <Input
              {...getInputProps('presenter')}
              autoCapitalize="words"
              leading={<Icon name="person-outline" size={18} />}
            />
          </View>
        )}
        <View style={styles.minutes}>
          <Input
            {...getInputProps('minutes')}
            placeholder="0"
            inputMode="numeric"
            selectTextOnFocus
            style={styles.minutesInput}
            trailing={
              <AppText color="textMuted" style={styles.unit}>
                {t('item.minutesUnit')}
              </AppText>
            }
          />
        </View>
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ spacing, fontScale }) => ({
  fields: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: spacing.sm },
  fullWidth: { width: '100%' },
  growing: { flexGrow: 1, flexShrink: 1, flexBasis: 150 * fontScale },
  minutes: { width: 96 * fontScale },
  minutesInput: { paddingRight: spacing.xs, textAlign: 'right' },
  unit: { paddingRight: spacing.md },
}));
