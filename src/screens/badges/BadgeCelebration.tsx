import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BadgeMedal } from '../../components/art/badges/BadgeMedal';
import { Column } from '../../components/Column';
import { Text } from '../../components/Text';
import { TOP_BAR_HEIGHT } from '../../components/TopBar';
import { Touchable } from '../../components/Touchable';
import type { Badge } from '../../domain/badges/badge';
import { formatList } from '../../domain/text/formatList';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStores } from '../../hooks/useStores';
import { useWrite } from '../../hooks/useWrite';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/spacing';

const DURATION_MS = 4000;
const MAX_MEDAL_COUNT = 3;

/** A banner that blocks nothing and leaves by itself. Give it a new `key` when `badges` changes. */
export function BadgeCelebration({ badges, onOpenBadges }: { badges: readonly Badge[]; onOpenBadges: () => void }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { badgeStore } = useStores();
  const progress = useSharedValue(0);
  const [isFinished, setIsFinished] = useState(false);
  const title = badges.length === 1 ? 'Badge unlocked' : 'Badges unlocked';
  const names = formatList(badges.map(badge => badge.nameEn));
  const finishCelebration = useWrite(() => {
    setIsFinished(true);
    return badgeStore.markCelebrated(badges.map(badge => badge.id));
  });
  const finishOnTimeout = useEffectEvent(finishCelebration);

  useEffect(() => {
    progress.set(withSpring(1, { duration: 700, dampingRatio: 0.55 }));
    const timer = setTimeout(() => finishOnTimeout(), DURATION_MS);
    return () => clearTimeout(timer);
  }, [progress]);
  useAnnouncement(`${title}: ${names}`);
  const bannerStyle = useAnimatedStyle(() => ({ transform: [{ translateY: (progress.get() - 1) * 140 }] }));
  const medalStyle = useAnimatedStyle(() => ({
    transform: [{ scale: progress.get() }, { rotate: `${(progress.get() - 1) * 90}deg` }],
  }));

  function openBadges() {
    finishCelebration();
    onOpenBadges();
  }

  return (
    !isFinished && (
      <Animated.View style={[styles.container, { top: insets.top + TOP_BAR_HEIGHT + spacing.xs }, bannerStyle]}>
        <Touchable onPress={openBadges} style={styles.banner}>
          <Animated.View style={[styles.medals, medalStyle]}>
            {badges.slice(0, MAX_MEDAL_COUNT).map(badge => (
              <View key={badge.id} style={styles.medal}>
                <BadgeMedal badgeId={badge.id} isUnlocked size={64} />
              </View>
            ))}
          </Animated.View>
          <Column flex={1}>
            <Text variant="overline" color="accent">
              {title}
            </Text>
            <Text variant="heading" color="onFill" numberOfLines={2} maxFontSizeMultiplier={1.3}>
              {names}
            </Text>
          </Column>
        </Touchable>
      </Animated.View>
    )
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { position: 'absolute', left: spacing.md, right: spacing.md },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.sky,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
  medals: { flexDirection: 'row', paddingRight: spacing.xxl },
  medal: { marginRight: -spacing.xxl },
}));
