import { View } from 'react-native';

import { createStyles } from '@/hooks/use-theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Input, type InputProps } from './Input';
import { Touchable } from './Touchable';

interface MessageInputProps extends InputProps {
  readonly value: string;
  /** One line on the top border. It takes no height, so the layout does not shift when it appears. */
  readonly caption?: string;
  readonly sendLabel: string;
  readonly onSend: () => void;
  /** Sending is also disabled while value is blank. */
  readonly isSendDisabled?: boolean;
}

/** A growing input with a round send button. With submitBehavior="submit", Return sends too. */
export function MessageInput({
  caption,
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
        {caption ? (
          <View style={styles.captionRow}>
            <AppText
              variant="caption"
              weight="medium"
              color="accentText"
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              style={styles.caption}
            >
              {caption}
            </AppText>
          </View>
        ) : null}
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

const useStyles = createStyles(({ colors, spacing, radii, sizes, typography }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, marginTop: spacing.xs },
  field: { flex: 1 },
  input: { maxHeight: 132 },
  captionRow: {
    position: 'absolute',
    top: -typography.caption.lineHeight / 2,
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  caption: { flexShrink: 1, paddingHorizontal: spacing.xs, backgroundColor: colors.surface },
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
