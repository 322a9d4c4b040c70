import { Column } from '../../../components/Column';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { formatOrderTotal, type OrderTotal } from '../../../domain/order/getOrderTotal';
import { formatCount } from '../../../domain/text/formatCount';
import { HomeCurrencyAmount } from '../HomeCurrencyAmount';

export function OrderTotalRow({ total }: { total: OrderTotal }) {
  const totalText = formatOrderTotal(total);
  const unpricedText = `Leaves out ${formatCount(total.unpricedLineCount, 'dish', 'dishes')} with no fixed price`;
  if (totalText === null) {
    return <ListRow title="No total" subtitle="None of these dishes has a fixed price." />;
  }
  return (
    <ListRow
      title="Total"
      subtitle={total.unpricedLineCount > 0 ? unpricedText : 'From the prices as they were read'}
      value={
        <Column align="flex-end">
          <Text variant="heading">{totalText}</Text>
          <HomeCurrencyAmount cnyAmount={total.amount} />
        </Column>
      }
    />
  );
}
