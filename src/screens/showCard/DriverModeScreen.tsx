import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { SafeAreaView } from 'react-native-safe-area-context';
import { BackButton } from '../../components/BackButton';
import { ForcedColorScheme } from '../../components/ForcedColorScheme';
import { Pager } from '../../components/Pager';
import { Text } from '../../components/Text';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useMaxBrightness } from '../../hooks/useMaxBrightness';
import { usePageIndex } from '../../hooks/usePageIndex';
import { useSwipeGesture } from '../../hooks/useSwipeGesture';
import { colorsByScheme } from '../../theme/colors';
import { spacing } from '../../theme/spacing';
import type { ScreenProps } from '../routes';
import { FittedChineseText } from './FittedChineseText';

/** Text that does not fit at the minimum, such as a card of many short lines, scrolls. */
const FONT_SIZE_LIMITS = { min: 14, max: 400 };

export const DriverModeScreen = observer(function DriverModeScreen({ route }: ScreenProps<'DriverMode'>) {
  const { cards, initialIndex = 0 } = route.params;
  const [index, stepIndex] = usePageIndex(initialIndex, cards.length);
  const [isEnglishVisible, setIsEnglishVisible] = useState(true);
  const { size, onLayout } = useLayoutSize();
  const swipe = useSwipeGesture(stepIndex);
  useMaxBrightness();
  const card = cards[index];
  if (!card) {
    return null;
  }

  return (
    <ForcedColorScheme scheme="light">
      <SafeAreaView style={styles.screen}>
        <GestureDetector gesture={swipe} touchAction="pan-y">
          <View collapsable={false} style={styles.card}>
            <ScrollView
              testID="driver-text-area"
              onLayout={onLayout}
              bounces={false}
              style={styles.card}
              contentContainerStyle={styles.chinese}
            >
              <Pressable
                role="button"
                accessibilityHint="Shows or hides the English"
                onPress={() => setIsEnglishVisible(!isEnglishVisible)}
                style={styles.chinese}
              >
                <FittedChineseText card={card} box={size} limits={FONT_SIZE_LIMITS} />
              </Pressable>
            </ScrollView>
            {isEnglishVisible && card.en !== '' && (
              <Text variant="lead" color="textSecondary" numberOfLines={3} maxFontSizeMultiplier={1.2}>
                {card.en.replaceAll('\n', ' ')}
              </Text>
            )}
          </View>
        </GestureDetector>
        <View style={styles.controls}>
          <BackButton appearance="close" tone="muted" />
          <Pager index={index} count={cards.length} onStep={stepIndex} isVertical />
        </View>
      </SafeAreaView>
    </ForcedColorScheme>
  );
});

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    backgroundColor: colorsByScheme.light.surface,
  },
  card: { flex: 1 },
  chinese: { flexGrow: 1, justifyContent: 'center' },
  controls: { alignItems: 'center', justifyContent: 'space-between' },
});
