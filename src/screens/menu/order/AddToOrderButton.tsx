import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import type { MenuItem, MenuPrice } from '../../../domain/menu/menuItem';
import { createOrderLine } from '../../../domain/order/orderLine';
import { useServices } from '../../../hooks/useServices';
import { useStores } from '../../../hooks/useStores';
import { useWrite } from '../../../hooks/useWrite';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radii } from '../../../theme/spacing';
import { PriceList } from '../PriceList';

interface AddToOrderButtonProps {
  item: MenuItem;
  appearance: 'icon' | 'label';
}

/** Asks which price is meant when the menu gives several. */
export const AddToOrderButton = observer(function AddToOrderButton({ item, appearance }: AddToOrderButtonProps) {
  const styles = useStyles();
  const { haptics } = useServices();
  const { orderStore } = useStores();
  const [isChoosingPrice, setIsChoosingPrice] = useState(false);
  const quantity = orderStore.getQuantity(item.normalizedName);
  const name = item.en || item.sourceText;
  const addAtPrice = useWrite((price: MenuPrice | null) => {
    setIsChoosingPrice(false);
    haptics.playEffect('tick');
    return orderStore.changeQuantity(createOrderLine(item, price), 1);
  });
  const addItem = () => (item.prices.length > 1 ? setIsChoosingPrice(true) : addAtPrice(item.prices[0] ?? null));

  return (
    <>
      {appearance === 'label' ? (
        <Button
          label={quantity > 0 ? `Order · ${quantity}` : 'Order'}
          icon={Plus}
          tone="primary"
          onPress={addItem}
          style={{ flexGrow: 1 }}
        />
      ) : (
        <View>
          <IconButton
            icon={Plus}
            label={`Add to order: ${name}`}
            tone={quantity > 0 ? 'primaryFill' : 'primary'}
            onPress={addItem}
          />
          {quantity > 0 && (
            <View style={styles.badge}>
              <Text
                variant="tag"
                color="background"
                align="center"
                maxFontSizeMultiplier={1.3}
                aria-label={`${quantity} in the order`}
              >
                {quantity}
              </Text>
            </View>
          )}
        </View>
      )}
      {isChoosingPrice && (
        <Sheet title="Which one?" onClose={() => setIsChoosingPrice(false)}>
          <RowGroup>
            {item.prices.map((price, index) => (
              <ListRow
                key={index}
                title={name}
                trailing={<PriceList prices={[price]} />}
                onPress={() => addAtPrice(price)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
});

const useStyles = createThemedStyles(colors => ({
  badge: {
    position: 'absolute',
    top: -6,
    right: -6,
    minWidth: 22,
    padding: 1,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
