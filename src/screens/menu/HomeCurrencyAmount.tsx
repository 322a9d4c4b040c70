import { observer } from 'mobx-react-lite';
import { Text } from '../../components/Text';
import { convertFromCny } from '../../domain/money/exchangeRate';
import { formatMoney } from '../../domain/money/formatMoney';
import { findCurrency } from '../../domain/trip/country';
import { useStores } from '../../hooks/useStores';

/** Nothing until there is a rate. */
export const HomeCurrencyAmount = observer(function HomeCurrencyAmount({ cnyAmount }: { cnyAmount: string }) {
  const { contentStore, liveInfoStore } = useStores();
  const rate = liveInfoStore.preferredRate;
  return (
    rate && (
      <Text variant="caption" color="textSecondary" align="right">
        {formatMoney(
          convertFromCny(cnyAmount, rate),
          findCurrency(contentStore.guide.currencies, rate.currencyCode).symbol,
        )}
      </Text>
    )
  );
});
