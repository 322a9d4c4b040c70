import { observer } from 'mobx-react-lite';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FocusedStatusBar } from '../../components/FocusedStatusBar';
import { useStores } from '../../hooks/useStores';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/spacing';
import { ArrivalReminders } from './ArrivalReminders';
import { ChecklistCard } from './ChecklistCard';
import { HomeHeader } from './HomeHeader';
import { HomeTiles } from './HomeTiles';
import { HotelCard } from './HotelCard';
import { LiveInfoStrip } from './LiveInfoStrip';

export const HomeScreen = observer(function HomeScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { checklistStore, tripStore } = useStores();
  const isChecklistRelevant = tripStore.phase.kind !== 'arrived' || checklistStore.progress.percent < 100;
  return (
    <View style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <FocusedStatusBar backgroundScheme="dark" />
      <View style={[styles.statusBar, { height: insets.top }]} />
      <ScrollView bounces={false}>
        <HomeHeader />
        <View style={styles.content}>
          <HotelCard />
          <ArrivalReminders />
          {isChecklistRelevant && <ChecklistCard />}
          <LiveInfoStrip />
          <HomeTiles />
          {!isChecklistRelevant && <ChecklistCard />}
        </View>
      </ScrollView>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  statusBar: { backgroundColor: colors.sky },
  content: { gap: spacing.md, marginTop: -spacing.xl, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
