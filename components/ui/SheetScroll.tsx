import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { space } from '@/constants/scales';

/** A sheet's content. The keyboard shortens it, and iOS would leave the focused field cut off. */
export function SheetScroll({ children }: { children: ReactNode }) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const heightInView = useRef(0);

  useEffect(() => {
    const reveal = (_left: number, top: number, _width: number, height: number) =>
      scroll.current?.scrollTo({ y: Math.max(0, top + height + space.lg - heightInView.current) });
    const shown = KeyboardEvents.addListener('keyboardDidShow', () => {
      if (!content.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, reveal);
    });
    return () => shown.remove();
  }, []);

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => (heightInView.current = nativeEvent.layout.height)}
    >
      <View ref={content} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingVertical: space.sm, gap: space.md },
});
