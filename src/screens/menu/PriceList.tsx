import { Column } from '../../components/Column';
import { Text } from '../../components/Text';
import type { MenuPrice } from '../../domain/menu/menuItem';
import { HomeCurrencyAmount } from './HomeCurrencyAmount';

export function PriceList({ prices }: { prices: readonly MenuPrice[] }) {
  return (
    <Column align="flex-end" style={{ maxWidth: '40%' }}>
      {prices.map((price, index) => (
        <Price key={index} price={price} />
      ))}
    </Column>
  );
}

function Price({ price }: { price: MenuPrice }) {
  if (price.kind === 'market') {
    return <Text variant="label">Market price</Text>;
  }
  const { amount, portion, unit } = price;
  return (
    <>
      <Text variant="rowTitle" align="right">
        {portion && <Text variant="caption" color="textSecondary">{`${portion.en} `}</Text>}
        {`¥${amount}`}
      </Text>
      <HomeCurrencyAmount cnyAmount={amount} />
      {unit && (
        <Text variant="caption" color={unit.isWeight ? 'warning' : 'textSecondary'} align="right">
          {unit.en}
        </Text>
      )}
    </>
  );
}
