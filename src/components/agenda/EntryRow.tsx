import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { FONT_WEIGHTS } from '@/constants/theme';
import { createStyles, useTheme } from '@/hooks/use-theme';

interface EntryRowProps {
  readonly label: string;
  readonly submitLabel: string;
  /** Replaces `label` as the placeholder while the input has focus. */
  readonly example?: string;
  readonly text: string;
  readonly onChangeText: (text: string) => void;
  /** Called only while `text` is not blank and there is no `error`. */
  readonly onSubmit: () => void;
  readonly onFocusChange: (isFocused: boolean) => void;
  readonly error: string | null;
  readonly disabledReason?: string;
  /** Shown instead of the submit button while `text` is blank. */
  readonly secondaryAction?: ReactNode;
}

/** The empty last row of a list. It keeps the focus after Return, for the next entry. */
export function EntryRow(props: EntryRowProps) {
  const {
    label,
    submitLabel,
    example = label,
    text,
    error,
    disabledReason,
    secondaryAction,
  } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isBlank = text.trim() === '';
  const canSubmit = !isBlank && !error && !disabledReason;
  const isIdle = !isFocused && !disabledReason;

  function handleFocusChange(hasFocus: boolean) {
    setIsFocused(hasFocus);
    props.onFocusChange(hasFocus);
  }

  function handleSubmit() {
    if (canSubmit) props.onSubmit();
  }

  return (
    <View style={Boolean(error ?? disabledReason) && styles.withMessage}>
      <Field error={error} hint={disabledReason}>
        <View style={styles.row}>
          <View style={styles.entry}>
            <Icon name="add" color={disabledReason ? 'textMuted' : 'accentText'} />
            <View style={styles.input}>
              <Input
                isInline
                // A single-line input would drop the line breaks of a pasted list.
                multiline
                label={label}
                value={text}
                placeholder={isFocused ? example : label}
                placeholderTextColor={isIdle ? colors.accentText : colors.textMuted}
                style={isIdle && isBlank && styles.idlePlaceholder}
                returnKeyType="next"
                submitBehavior="submit"
                onChangeText={props.onChangeText}
                onSubmitEditing={handleSubmit}
                onFocus={() => handleFocusChange(true)}
                onBlur={() => handleFocusChange(false)}
              />
            </View>
            {!isBlank && (
              <IconButton
                icon="check"
                label={submitLabel}
                isDisabled={!canSubmit}
                onPress={handleSubmit}
              />
            )}
          </View>
          {isBlank && !disabledReason && (
            <View style={styles.secondaryAction}>{secondaryAction}</View>
          )}
        </View>
      </Field>
    </View>
  );
}

const useStyles = createStyles(({ spacing, sizes, fontScale }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginRight: -spacing.sm },
  entry: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 180 * fontScale,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.row,
  },
  input: { flex: 1 },
  // When it wraps, its icon lines up with the entry's.
  secondaryAction: { marginLeft: -6 },
  idlePlaceholder: { fontWeight: FONT_WEIGHTS.semibold },
  withMessage: { paddingBottom: spacing.md },
}));
