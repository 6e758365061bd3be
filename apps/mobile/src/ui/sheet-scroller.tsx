import { useRef, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, StyleSheet, TextInput, View, type LayoutChangeEvent } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { CARD_GAP, SCREEN_MARGIN, spacing } from './tokens';

/** Keeps the focused field in view as the keyboard shortens the sheet, which iOS does not do. */
export function SheetScroller({ children }: PropsWithChildren): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function scrollToFocusedField(event: LayoutChangeEvent): void {
    if (!KeyboardController.isVisible() || !contentRef.current) return;
    const viewportHeight = event.nativeEvent.layout.height;
    const field = TextInput.State.currentlyFocusedInput();
    field?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const y = Math.max(0, top + height + spacing.xl - viewportHeight);
      scrollRef.current?.scrollTo({ y, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedField}
    >
      <View ref={contentRef} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.sm },
});
