import { useNavigation } from '@react-navigation/native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { observer } from 'mobx-react-lite';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatRestrictions } from '../../domain/allergens/formatRestrictions';
import { useStores } from '../../hooks/useStores';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/spacing';

/** Shows what the scan will flag, and opens the allergen picker. */
export const AllergenButton = observer(function AllergenButton() {
  const navigation = useNavigation();
  const styles = useStyles();
  const { trip } = useStores().tripStore;
  return (
    <Touchable onPress={() => navigation.navigate('EditAllergens')} style={styles.button}>
      <Icon icon={ShieldAlert} color="onFill" size={16} />
      <Text variant="label" color="onFill" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.label}>
        {formatRestrictions(trip)}
      </Text>
    </Touchable>
  );
});

const useStyles = createThemedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    height: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.photoOverlay,
  },
  label: { flexShrink: 1 },
}));
