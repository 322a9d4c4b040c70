import { useCallback, useEffect, useRef, type ComponentRef } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, View, type ScrollViewProps } from 'react-native';
import { spacing } from '../theme/spacing';

type ScrollContentProps = Pick<ScrollViewProps, 'children' | 'refreshControl'>;

/** Scrolling content with the screen's margins. It keeps the focused field and its error above the keyboard. */
export function ScrollContent({ children, refreshControl }: ScrollContentProps) {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ComponentRef<typeof View>>(null);
  const viewportHeightRef = useRef(0);

  const revealFocusedField = useCallback(() => {
    if (Keyboard.isVisible() && contentRef.current) {
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top, _width, height) => {
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top + height + spacing.xxl - viewportHeightRef.current) });
      });
    }
  }, []);

  // The viewport shrinks before `keyboardDidShow` on iOS and after it on Android, so both events are handled.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedField);
    return () => subscription.remove();
  }, [revealFocusedField]);

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={event => {
        viewportHeightRef.current = event.nativeEvent.layout.height;
        revealFocusedField();
      }}
      // Lets a hardware keyboard scroll content that has no control.
      tabIndex={0}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
