import CardSim from 'lucide-react-native/icons/card-sim';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Hotel from 'lucide-react-native/icons/hotel';
import Mountain from 'lucide-react-native/icons/mountain';
import TrainFront from 'lucide-react-native/icons/train-front';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { observer } from 'mobx-react-lite';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { buildOfferUrl, PARTNER_OFFERS } from '../../domain/offers/partnerOffers';
import { useOpenWebPage } from '../../hooks/useOpenWebPage';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';

const OFFER_ICONS = { hotels: Hotel, trains: TrainFront, esim: CardSim, tours: Mountain };

export const OffersScreen = observer(function OffersScreen() {
  const { partnerIds } = useServices().buildSettings;
  const { isOnline } = useStores().deviceStore;
  const openWebPage = useOpenWebPage();
  return (
    <Screen>
      <ScreenTitle
        title="Partner offers"
        subtitle="These are affiliate links. We may earn a commission when you book."
      />
      {!isOnline && (
        <Notice icon={WifiOff} title="You are offline" message="Connect to the internet to open these sites." />
      )}
      {PARTNER_OFFERS.map(offer => (
        <Card key={offer.id} isPadded={false}>
          <ListRow
            leading={<IconTile icon={OFFER_ICONS[offer.id]} tone={isOnline ? 'primary' : 'neutral'} size={56} />}
            title={offer.title}
            subtitle={
              <Column gap="sm" align="flex-start">
                <Text variant="caption" color="textSecondary">
                  {offer.description}
                </Text>
                <Tag label={`Affiliate link · ${offer.partner.name}`} />
              </Column>
            }
            trailing={isOnline && <Icon icon={ExternalLink} color="textSecondary" size={18} />}
            onPress={isOnline ? () => openWebPage(buildOfferUrl(offer, partnerIds)) : undefined}
          />
        </Card>
      ))}
    </Screen>
  );
});
