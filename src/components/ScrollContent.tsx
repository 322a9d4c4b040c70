import { useCallback, useEffect, useRef, type ComponentRef } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, View, type ScrollViewProps } from 'react-native';
import { spacing } from '../theme/spacing';

type ScrollContentProps = Pick<ScrollViewProps, 'children' | 'refreshControl'>;

/** Scrolling content with the screen's margins. It keeps the focused field and its error above the keyboard. */
export function ScrollContent({ children, refreshControl }: ScrollContentProps) {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ComponentRef<typeof View>>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const revealFocusedField = useCallback(() => {
    if (Keyboard.isVisible() && contentRef.current) {
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const minOffset = top + height + spacing.xxl - viewportRef.current.height;
        if (minOffset > viewportRef.current.offset) {
          scrollViewRef.current?.scrollTo({ y: minOffset });
        }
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
        viewportRef.current.height = event.nativeEvent.layout.height;
        revealFocusedField();
      }}
      onScroll={event => (viewportRef.current.offset = event.nativeEvent.contentOffset.y)}
      scrollEventThrottle={16}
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
