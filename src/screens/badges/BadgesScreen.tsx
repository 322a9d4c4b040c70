import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { BadgeMedal } from '../../components/art/badges/BadgeMedal';
import { Column } from '../../components/Column';
import { Grid } from '../../components/Grid';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { BADGES, getBadgeProgress, type Badge } from '../../domain/badges/badge';
import { useStores } from '../../hooks/useStores';
import { spacing } from '../../theme/spacing';
import { BadgeSheet } from './BadgeSheet';

export const BadgesScreen = observer(function BadgesScreen() {
  const { badgeStore } = useStores();
  const [openBadge, setOpenBadge] = useState<Badge | null>(null);
  return (
    <Screen>
      <ScreenTitle title="Badges" subtitle={`${badgeStore.unlockedCount} of ${BADGES.length} collected`} />
      <Grid columnCount={3} gap="sm">
        {BADGES.map(badge => (
          <BadgeTile key={badge.id} badge={badge} onOpen={setOpenBadge} />
        ))}
      </Grid>
      {openBadge && <BadgeSheet badge={openBadge} onClose={() => setOpenBadge(null)} />}
    </Screen>
  );
});

const BadgeTile = observer(function BadgeTile({ badge, onOpen }: { badge: Badge; onOpen: (badge: Badge) => void }) {
  const { badgeStore } = useStores();
  const isUnlocked = badgeStore.isUnlocked(badge.id);
  return (
    <Touchable
      aria-label={`${badge.nameEn}, ${isUnlocked ? 'unlocked' : 'locked'}. ${badge.rule}`}
      onPress={() => onOpen(badge)}
      style={styles.tile}
    >
      <BadgeMedal badgeId={badge.id} isUnlocked={isUnlocked} size={88} />
      <Text variant="label" align="center" style={styles.name}>
        {badge.nameEn}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {badge.rule}
      </Text>
      {!isUnlocked && (
        <Column style={styles.progress}>
          <ProgressBar label="Progress" fraction={getBadgeProgress(badge, badgeStore.counts).fraction} />
        </Column>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', marginHorizontal: -spacing.xs, paddingBottom: spacing.xs },
  name: { paddingTop: spacing.xs },
  progress: { width: 56, paddingTop: spacing.xs },
});
