import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatOrderTotal } from '../../../domain/order/getOrderTotal';
import { formatCount } from '../../../domain/text/formatCount';
import { useStores } from '../../../hooks/useStores';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { CONTROL_HEIGHT, radii, spacing } from '../../../theme/spacing';

/** Opens the order. Nothing while the order is empty. */
export const OrderBar = observer(function OrderBar() {
  const navigation = useNavigation();
  const styles = useStyles();
  const { total } = useStores().orderStore;
  return (
    total.dishCount > 0 && (
      <Touchable onPress={() => navigation.navigate('Order')} style={styles.bar}>
        <Text
          variant="rowTitle"
          color="onPrimary"
          maxFontSizeMultiplier={1.4}
          style={styles.label}
        >{`Show order · ${formatCount(total.dishCount, 'dish', 'dishes')}`}</Text>
        <Text variant="rowTitle" color="onPrimary" maxFontSizeMultiplier={1.4}>
          {formatOrderTotal(total)}
        </Text>
      </Touchable>
    )
  );
});

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: CONTROL_HEIGHT,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    gap: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.primary,
  },
  label: { flex: 1 },
}));
