import { View } from 'react-native';

import { createStyles } from '@/hooks/use-theme';

import { Icon } from './Icon';
import { Input, type InputProps } from './Input';
import { Touchable } from './Touchable';

interface MessageInputProps extends InputProps {
  readonly value: string;
  readonly sendLabel: string;
  readonly onSend: () => void;
  /** Sending is also disabled while value is blank. */
  readonly isSendDisabled?: boolean;
}

/** A growing input with a round send button. With submitBehavior="submit", Return sends too. */
export function MessageInput({
  sendLabel,
  onSend,
  isSendDisabled,
  ...inputProps
}: MessageInputProps) {
  const styles = useStyles();
  const canSend = !isSendDisabled && inputProps.value.trim() !== '';

  function handleSend() {
    if (canSend) onSend();
  }

  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <Input multiline onSubmitEditing={handleSend} style={styles.input} {...inputProps} />
      </View>
      <Touchable
        aria-label={sendLabel}
        disabled={!canSend}
        onPress={handleSend}
        style={[styles.sendButton, canSend && styles.enabledSendButton]}
      >
        <Icon name="arrow-upward" size={24} color={canSend ? 'onAccent' : 'textMuted'} />
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: { flex: 1 },
  input: { maxHeight: 132 },
  sendButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginBottom: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.divider,
  },
  enabledSendButton: { backgroundColor: colors.accent },
}));
