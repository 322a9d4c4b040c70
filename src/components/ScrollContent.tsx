import { useRef, type ComponentRef } from 'react';
import { ScrollView, StyleSheet, TextInput, View, type LayoutChangeEvent, type ScrollViewProps } from 'react-native';
import { spacing } from '../theme/spacing';

type ScrollContentProps = Pick<ScrollViewProps, 'children' | 'refreshControl'>;

/** Scrolling content with the screen's margins. It keeps the focused field in view when the keyboard shrinks it. */
export function ScrollContent({ children, refreshControl }: ScrollContentProps) {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ComponentRef<typeof View>>(null);

  function revealFocusedField(event: LayoutChangeEvent) {
    const viewportHeight = event.nativeEvent.layout.height;
    if (contentRef.current) {
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top, _width, height) => {
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top + height + spacing.xxl - viewportHeight) });
      });
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={revealFocusedField}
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
