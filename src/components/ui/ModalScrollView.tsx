import { useRef } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { useFocusedInputScroll } from '@/hooks/use-focused-input-scroll';

type ModalScrollViewProps = Pick<ScrollViewProps, 'children' | 'contentContainerStyle'>;

/** The body of a Sheet or Dialog: as tall as its content, and usable with the keyboard open. */
export function ModalScrollView(props: ModalScrollViewProps) {
  const ref = useRef<ScrollView>(null);
  const inputScrollProps = useFocusedInputScroll((y) =>
    ref.current?.scrollTo({ y, animated: false }),
  );
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      style={styles.scrollView}
      {...inputScrollProps}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
});
