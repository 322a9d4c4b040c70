import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { CallButton } from '../../components/emergency/CallButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { TextButton } from '../../components/TextButton';
import { getAddressTitle } from '../../domain/addresses/address';
import { CONTACT_KINDS } from '../../domain/emergency/emergencyContact';
import { useCurrentHotel } from '../../hooks/useCurrentHotel';
import { useStores } from '../../hooks/useStores';
import { CONTACT_KIND_DETAILS } from './contactKinds';

export const ContactSection = observer(function ContactSection() {
  const navigation = useNavigation();
  const contacts = useStores().contactStore.records;
  const hotel = useCurrentHotel();
  const callableHotel = hotel?.phone && !contacts.some(contact => contact.phone === hotel.phone) ? hotel : undefined;
  const coveredKinds = ['other', callableHotel?.type, ...contacts.map(contact => contact.kind)];
  return (
    <Section
      title="My contacts"
      accessory={<TextButton label="Add" onPress={() => navigation.navigate('EditContact', { kind: 'other' })} />}
    >
      <RowGroup>
        {contacts.map(({ id, kind, name, phone, notes }) => (
          <ListRow
            key={id}
            leading={<IconTile icon={CONTACT_KIND_DETAILS[kind].icon} tone="neutral" />}
            title={name}
            subtitle={`${phone}\n${notes}`.trim()}
            onPress={() => navigation.navigate('EditContact', { kind, contactId: id })}
            action={<CallButton name={name} phoneNumber={phone} />}
          />
        ))}
        {callableHotel && (
          <ListRow
            leading={<IconTile icon={CONTACT_KIND_DETAILS.hotel.icon} tone="neutral" />}
            title={getAddressTitle(callableHotel)}
            subtitle={callableHotel.phone}
            onPress={() => navigation.navigate('AddressDetail', { addressId: callableHotel.id })}
            action={<CallButton name={getAddressTitle(callableHotel)} phoneNumber={callableHotel.phone} />}
          />
        )}
        {CONTACT_KINDS.filter(kind => !coveredKinds.includes(kind)).map(kind => (
          <ListRow
            key={kind}
            leading={<IconTile icon={CONTACT_KIND_DETAILS[kind].icon} tone="neutral" />}
            title={`Add your ${CONTACT_KIND_DETAILS[kind].label.toLowerCase()}`}
            subtitle={CONTACT_KIND_DETAILS[kind].hint}
            trailing={<IconTile icon={Plus} size={36} isRound />}
            onPress={() => navigation.navigate('EditContact', { kind })}
          />
        ))}
      </RowGroup>
    </Section>
  );
});
