import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { StatusBanner } from '../../../components/allergens/StatusBanner';
import { Card } from '../../../components/Card';
import { ChineseText } from '../../../components/ChineseText';
import { Column } from '../../../components/Column';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import type { MenuIndex } from '../../../domain/menu/buildMenuIndex';
import { MAX_QUANTITY, type OrderLine } from '../../../domain/order/orderLine';
import { resolveOrderLine } from '../../../domain/order/resolveOrderLine';
import { useStores } from '../../../hooks/useStores';
import { useWrite } from '../../../hooks/useWrite';
import { spacing } from '../../../theme/spacing';
import { PriceList } from '../PriceList';

export const OrderLineCard = memo(function OrderLineCard({
  line,
  menuIndex,
}: {
  line: OrderLine;
  menuIndex: MenuIndex;
}) {
  const { orderStore } = useStores();
  const changeQuantity = useWrite((difference: 1 | -1) => orderStore.changeQuantity(line, difference));
  const name = line.nameEn || line.nameZh;
  return (
    <Card isPadded={false}>
      <StatusBanner item={resolveOrderLine(line, menuIndex)} />
      <Column gap="sm" style={{ paddingHorizontal: spacing.lg, paddingVertical: spacing.md }}>
        <Column>
          <Text variant="rowTitle">{name}</Text>
          <ChineseText color="textSecondary">{line.nameZh}</ChineseText>
        </Column>
        <Row justify="space-between">
          <Row gap="md">
            <IconButton icon={Minus} label={`One fewer: ${name}`} tone="muted" onPress={() => changeQuantity(-1)} />
            <Text variant="rowTitle">{line.quantity}</Text>
            <IconButton
              icon={Plus}
              label={`One more: ${name}`}
              tone="primary"
              isDisabled={line.quantity >= MAX_QUANTITY}
              onPress={() => changeQuantity(1)}
            />
          </Row>
          {line.price && <PriceList prices={[line.price]} />}
        </Row>
      </Column>
    </Card>
  );
});
