import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import ScanText from 'lucide-react-native/icons/scan-text';
import Siren from 'lucide-react-native/icons/siren';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { MountainBackdrop } from '../../components/art/MountainBackdrop';
import { Button } from '../../components/Button';
import { ChineseText } from '../../components/ChineseText';
import { FocusedStatusBar } from '../../components/FocusedStatusBar';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useStores } from '../../hooks/useStores';
import { useWrite } from '../../hooks/useWrite';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/spacing';
import type { ScreenProps } from '../routes';

const BENEFITS = [
  { icon: ScanText, title: 'Read the menu', subtitle: 'In English, with your allergens flagged.' },
  { icon: CarTaxiFront, title: 'Be understood', subtitle: 'Big Chinese cards for drivers and staff.' },
  { icon: WifiOff, title: 'No signal needed', subtitle: 'No account. It all stays on this phone.' },
];

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const styles = useStyles();
  const { tripStore } = useStores();
  const skipOnboarding = useWrite(() => tripStore.createTrip({}));
  return (
    <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.screen}>
      <FocusedStatusBar backgroundScheme="dark" />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.header}>
          <MountainBackdrop />
          <SafeAreaView edges={['top']} style={styles.headline}>
            <ChineseText variant="lead" color="accent" style={styles.greeting}>
              一路平安
            </ChineseText>
            <Text role="heading" variant="figure" color="onFill">
              {'Land in China\nready.'}
            </Text>
          </SafeAreaView>
        </View>
        <View style={styles.panel}>
          {BENEFITS.map(({ icon, ...texts }) => (
            <ListRow key={texts.title} leading={<IconTile icon={icon} size={44} />} {...texts} />
          ))}
        </View>
      </ScrollView>
      <View style={styles.footer}>
        <Button label="Set up my trip" onPress={() => navigation.navigate('Onboarding')} />
        <Row justify="space-between" canWrap>
          <TextButton label="Skip for now" onPress={skipOnboarding} />
          <TextButton
            label="Emergency numbers"
            icon={Siren}
            color="danger"
            onPress={() => navigation.navigate('EmergencyNumbers')}
          />
        </Row>
      </View>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  header: { flexGrow: 1 },
  headline: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: spacing.xxl, paddingBottom: 130 },
  greeting: { letterSpacing: 6 },
  panel: {
    marginTop: -spacing.xl,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
