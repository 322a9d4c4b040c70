import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { SpotIllustration } from '../../components/art/SpotIllustration';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { EmptyState } from '../../components/EmptyState';
import { MISSING_RATE_TITLES } from '../../components/liveInfo/missingRateTitles';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { formatRate } from '../../domain/money/exchangeRate';
import { findCurrency } from '../../domain/trip/country';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useStores } from '../../hooks/useStores';
import { spacing } from '../../theme/spacing';
import { Converter } from './Converter';

export const ExchangeSection = observer(function ExchangeSection() {
  const navigation = useNavigation();
  const { contentStore, liveInfoStore } = useStores();
  const { currencyCodes, preferredRate } = liveInfoStore;
  const isNarrowWindow = useIsNarrowWindow();
  const [chosenCode, setChosenCode] = useState<string | null>(null);
  const currencyCode = chosenCode ?? preferredRate?.currencyCode ?? currencyCodes[0];
  const rate = liveInfoStore.findRate(currencyCode);
  const editOwnRate = () => navigation.navigate('EditOwnRate', { currencyCode });
  return (
    <Card style={{ paddingBottom: spacing.xs }}>
      {currencyCodes.length > 1 && (
        <SegmentedControl
          options={currencyCodes.map(code => ({ value: code, label: code }))}
          value={currencyCode}
          onChange={setChosenCode}
        />
      )}
      {rate ? (
        <>
          <Converter rate={rate} currency={findCurrency(contentStore.guide.currencies, currencyCode)} />
          <Column>
            <Text variant="caption" color="textSecondary" align="center">
              {isNarrowWindow ? formatRate(rate).replace(' · ', '\n') : formatRate(rate)}
            </Text>
            <TextButton
              label={rate.source === 'own' ? 'Your own rate · Change' : 'Use my own rate'}
              onPress={editOwnRate}
            />
          </Column>
        </>
      ) : (
        <EmptyState
          illustration={<SpotIllustration icon={ArrowLeftRight} />}
          title={MISSING_RATE_TITLES[liveInfoStore.status]}
          message="The converter also works with a rate from your bank or a receipt."
        >
          <Button label="Type a rate" onPress={editOwnRate} />
        </EmptyState>
      )}
    </Card>
  );
});
