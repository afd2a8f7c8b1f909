import { createContext, memo, useContext, useEffect, useId, useState, type ReactNode } from 'react';
import { Keyboard, Platform, Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useIsVisibleOnScreen } from '@/hooks/use-is-visible-on-screen';
import { useOverlayStore } from '@/hooks/use-overlay-store';
import { createStyles, useTheme } from '@/hooks/use-theme';

/** Provides the OverlayHost element; importing it would form a cycle through Dialog. */
export const OverlayHostContext = createContext<ReactNode>(null);
const ParentModalIdContext = createContext<string | null>(null);

// Even a 1 ms slide starts off screen, and shows the content two frames later.
const NO_ANIMATION = { from: { opacity: 1 }, to: { opacity: 1 } };

export interface ModalProps {
  readonly isVisible: boolean;
  /** A request to close: a close button, the backdrop or Android's Back. */
  readonly onClose: () => void;
  /** Called once the modal is gone, when a system picker or share sheet can be presented. */
  readonly onClosed?: () => void;
}

interface BaseModalProps extends ModalProps {
  readonly label: string;
  readonly placement: 'center' | 'bottom';
  readonly children: ReactNode;
}

/** Keeps the last content on screen while closing, when the owner has already cleared its state. */
const ModalContent = memo(
  function ModalContent({
    children,
  }: {
    readonly children: ReactNode;
    readonly isClosing: boolean;
  }) {
    return children;
  },
  (_previousProps, nextProps) => nextProps.isClosing,
);

/**
 * iOS presents one modal per parent at a time, so a modal waits until its siblings have closed.
 * To open one above another that stays open, render it among that modal's children.
 */
export function BaseModal(props: BaseModalProps) {
  const id = useId();
  const parentId = useContext(ParentModalIdContext);
  const store = useOverlayStore();
  const isPresented = useStore(
    store,
    (state) => state.modals.find((modal) => modal.parentId === parentId)?.id === id,
  );
  // iOS cannot present from a covered screen, and a modal that waits there would block all others.
  const isVisible = useIsVisibleOnScreen(props.isVisible);

  useEffect(() => {
    if (isVisible) store.enqueueModal(id, parentId);
    else if (!isPresented) store.dequeueModal(id);
  }, [store, id, parentId, isVisible, isPresented]);

  useEffect(() => () => store.dequeueModal(id), [store, id]);

  function handleClosed() {
    store.dequeueModal(id);
    props.onClosed?.();
  }

  if (!isPresented) return null;
  return (
    <ParentModalIdContext value={id}>
      <PresentedModal {...props} isVisible={isVisible} onClosed={handleClosed} />
    </ParentModalIdContext>
  );
}

function PresentedModal({
  isVisible,
  onClose,
  onClosed,
  label,
  placement,
  children,
}: Required<BaseModalProps>) {
  const styles = useStyles();
  const { motionDurationMs } = useTheme();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const overlayHost = useContext(OverlayHostContext);
  const isMotionReduced = useReducedMotion();
  // react-native-modal replaces a duration of 0 with its default.
  const durationMs = isMotionReduced ? 1 : motionDurationMs;
  const isSheet = placement === 'bottom';
  const animationIn = isSheet ? 'slideInUp' : 'fadeIn';
  // iOS presents nothing else until it has dismissed the modal, which is after onModalHide.
  const [awaitsDismissal, setAwaitsDismissal] = useState(false);

  return (
    <Modal
      isVisible={isVisible}
      aria-label={label}
      onBackButtonPress={onClose}
      onModalWillHide={Keyboard.dismiss}
      onShow={() => setAwaitsDismissal(Platform.OS === 'ios')}
      onModalHide={awaitsDismissal ? undefined : onClosed}
      onDismiss={awaitsDismissal ? onClosed : undefined}
      animationIn={isMotionReduced ? NO_ANIMATION : animationIn}
      animationOut={isSheet ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      // The default backdrop is an unlabelled element that screen readers focus first.
      customBackdrop={
        <Pressable
          accessible={false}
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={styles.backdrop}
        />
      }
      backdropOpacity={0.5}
      deviceHeight={frame.height}
      deviceWidth={frame.width}
      useNativeDriver
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={styles.fill}
      >
        <View
          onAccessibilityEscape={onClose}
          pointerEvents={isVisible ? 'box-none' : 'none'}
          style={[
            styles.fill,
            { paddingTop: insets.top },
            isSheet ? styles.bottom : [styles.center, { paddingBottom: insets.bottom }],
          ]}
        >
          <ModalContent isClosing={!isVisible}>{children}</ModalContent>
        </View>
      </KeyboardAvoidingView>
      {isVisible && overlayHost}
    </Modal>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  fill: { flex: 1 },
  bottom: { alignItems: 'center', justifyContent: 'flex-end' },
  center: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xl },
}));
