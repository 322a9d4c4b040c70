import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState } from 'react';
import { TextInput } from 'react-native';
import { Column } from '../../components/Column';
import { Divider } from '../../components/Divider';
import { Grid } from '../../components/Grid';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { convertFromCny, convertToCny, type ExchangeRate } from '../../domain/money/exchangeRate';
import { formatMoney } from '../../domain/money/formatMoney';
import { parseAmount } from '../../domain/money/parseAmount';
import type { Currency } from '../../domain/trip/country';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/spacing';
import { getMaxFontScale, typography } from '../../theme/typography';
import { useColors } from '../../theme/useColors';

const PRESET_AMOUNTS = ['10', '50', '100', '500'];
const MAX_LARGE_AMOUNT_LENGTH = 5;
const MAX_LARGE_RESULT_LENGTH = 9;
const YUAN: Currency = { code: 'CNY', name: 'Chinese Yuan', symbol: '¥' };

export function Converter({ rate, currency }: { rate: ExchangeRate; currency: Currency }) {
  const colors = useColors();
  const styles = useStyles();
  const [amountText, setAmountText] = useState('100');
  const [isFromCny, setIsFromCny] = useState(true);
  const [source, target] = isFromCny ? [YUAN, currency] : [currency, YUAN];
  const convertAmount = (amount: string) =>
    formatMoney(isFromCny ? convertFromCny(amount, rate) : convertToCny(amount, rate), target.symbol);
  const parsed = parseAmount(amountText);
  const resultText = parsed.kind === 'amount' ? convertAmount(parsed.amount) : '–';
  const presets = PRESET_AMOUNTS.map(amount => ({ amount, convertedText: convertAmount(amount) }));
  const hasLongPreset = presets.some(preset => preset.convertedText.length > 7);

  return (
    <>
      <Column gap="xs">
        <Row gap="md">
          <CurrencyLabel currency={source} />
          <TextInput
            aria-label={`Amount in ${source.code}`}
            value={amountText}
            onChangeText={setAmountText}
            inputMode="decimal"
            returnKeyType="done"
            selectTextOnFocus
            placeholder="0"
            placeholderTextColor={colors.textSecondary}
            maxFontSizeMultiplier={getMaxFontScale('figure')}
            style={[styles.input, amountText.length > MAX_LARGE_AMOUNT_LENGTH && styles.longInput]}
          />
        </Row>
        <Row gap="md">
          <Column flex={1}>
            <Divider />
          </Column>
          <IconButton
            icon={ArrowUpDown}
            label="Swap currencies"
            tone="primary"
            onPress={() => setIsFromCny(!isFromCny)}
          />
          <Column flex={1}>
            <Divider />
          </Column>
        </Row>
        <Row canWrap>
          <CurrencyLabel currency={target} />
          <Text
            aria-live="polite"
            variant={resultText.length > MAX_LARGE_RESULT_LENGTH ? 'heading' : 'figure'}
            color="primary"
            align="right"
            style={styles.result}
          >
            {resultText}
          </Text>
        </Row>
      </Column>
      {parsed.kind === 'invalid' && <Notice message={parsed.message} />}
      {parsed.kind === 'ambiguous' && (
        <Notice
          title="That can be read two ways"
          message={parsed.candidates.map(amount => `${source.symbol}${amount} is ${convertAmount(amount)}`).join('\n')}
        />
      )}
      <Grid columnCount={hasLongPreset ? 2 : 4} gap="sm">
        {presets.map(({ amount, convertedText }) => (
          <Touchable key={amount} onPress={() => setAmountText(amount)} style={styles.preset}>
            <Text variant="label">{`${source.symbol}${amount}`}</Text>
            <Text variant="caption" color="textSecondary">
              {convertedText}
            </Text>
          </Touchable>
        ))}
      </Grid>
    </>
  );
}

function CurrencyLabel({ currency }: { currency: Currency }) {
  return (
    <Column style={{ maxWidth: '40%' }}>
      <Text variant="rowTitle">{currency.code}</Text>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
        {currency.name}
      </Text>
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 58,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.background,
    fontFamily: typography.figure.fontFamily,
    fontSize: typography.figure.fontSize,
    textAlign: 'right',
    color: colors.text,
    outlineColor: colors.primary,
  },
  longInput: { fontSize: typography.heading.fontSize },
  result: { flexGrow: 1, maxWidth: '100%' },
  preset: {
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.background,
  },
}));
