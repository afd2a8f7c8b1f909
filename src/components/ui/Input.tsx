import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { createStyles, useTheme } from '@/hooks/use-theme';

export interface InputProps extends TextInputProps {
  /** The accessible name. */
  readonly label: string;
  readonly ref?: Ref<TextInput>;
  readonly leading?: ReactNode;
  readonly trailing?: ReactNode;
  readonly isInvalid?: boolean;
  /** Omits the frame, for entry inside a Row. */
  readonly isInline?: boolean;
}

/** The themed TextInput under TextField, SearchField and MessageInput. */
export function Input({
  label,
  leading,
  trailing,
  isInvalid,
  isInline,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: InputProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.container,
        !isInline && [styles.frame, isFocused && styles.focused, isInvalid && styles.invalid],
      ]}
    >
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        keyboardAppearance={scheme}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          isInline && styles.inlineInput,
          inputProps.multiline && styles.multiline,
          style,
        ]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes, typography }) => ({
  container: { flexDirection: 'row', alignItems: 'center' },
  frame: {
    minHeight: sizes.input,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  leading: { marginLeft: spacing.md, marginRight: -spacing.xs },
  // No lineHeight: iOS misplaces the text of a single-line input that has one.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  inlineInput: { paddingHorizontal: 0 },
  multiline: { paddingTop: spacing.md, textAlignVertical: 'top' },
}));
