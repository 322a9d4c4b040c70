import Luggage from 'lucide-react-native/icons/luggage';
import { ActivityIndicator, View } from 'react-native';
import { SpotIllustration } from '../../components/art/SpotIllustration';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/spacing';
import { useColors } from '../../theme/useColors';

export function StartingScreen() {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <SpotIllustration icon={Luggage} />
      <Text role="heading" variant="heading" align="center">
        Travel Survival Kit
      </Text>
      <Row>
        <ActivityIndicator aria-label="Loading" color={colors.primary} />
        <Text color="textSecondary" style={styles.message}>
          Getting your kit ready
        </Text>
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.background,
  },
  message: { flexShrink: 1 },
}));
