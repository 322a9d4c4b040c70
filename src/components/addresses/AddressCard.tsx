import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { ADDRESS_TYPE_NAMES, getAddressTitle, type Address } from '../../domain/addresses/address';
import { Card } from '../Card';
import { ChineseText } from '../ChineseText';
import { Column } from '../Column';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { Row } from '../Row';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ADDRESS_ICONS } from './addressIcons';
import { DirectionButtons } from './DirectionButtons';
import { useShowAddressToDriver } from './useShowAddressToDriver';

export function AddressCard({ address, overline }: { address: Address; overline?: string }) {
  const navigation = useNavigation();
  const showToDriver = useShowAddressToDriver(address.id);
  const title = getAddressTitle(address);
  const chineseText = [address.nameZh, address.addressZh].filter(text => text !== '' && text !== title).join(' · ');
  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('AddressDetail', { addressId: address.id })}>
        <Row gap="md">
          <IconTile icon={ADDRESS_ICONS[address.type]} size={44} />
          <Column flex={1}>
            <Text variant="overline" color="textSecondary">
              {overline ?? ADDRESS_TYPE_NAMES[address.type]}
            </Text>
            <Text variant="rowTitle" numberOfLines={2}>
              {title}
            </Text>
            {chineseText !== '' && (
              <ChineseText variant="caption" color="textSecondary" numberOfLines={2}>
                {chineseText}
              </ChineseText>
            )}
          </Column>
          <Icon icon={ChevronRight} color="textSecondary" size={18} />
        </Row>
      </Touchable>
      <DirectionButtons target={address} onShowToDriver={showToDriver} isCompact />
    </Card>
  );
}
