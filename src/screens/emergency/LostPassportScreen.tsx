import Clock from 'lucide-react-native/icons/clock';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { observer } from 'mobx-react-lite';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChineseText } from '../../components/ChineseText';
import { Column } from '../../components/Column';
import { CallButton } from '../../components/emergency/CallButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { Text } from '../../components/Text';
import { LOST_PASSPORT_STEPS } from '../../domain/emergency/lostPassportSteps';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../routes';
import { CONTACT_KIND_DETAILS } from './contactKinds';
import { ImmigrationLineRow } from './ImmigrationLineRow';

const CARDS = LOST_PASSPORT_STEPS.map(step => step.card);

export const LostPassportScreen = observer(function LostPassportScreen({ navigation }: ScreenProps<'LostPassport'>) {
  const embassies = useStores().contactStore.records.filter(contact => contact.kind === 'embassy');
  return (
    <Screen>
      <ScreenTitle
        title="Lost passport"
        subtitle="Go in this order. Each office needs the paper from the one before."
      />
      <Notice
        icon={Clock}
        message="Allow one to two weeks, and tell your hotel and airline today. Checked in December 2026."
      />
      {LOST_PASSPORT_STEPS.map(({ title, placeZh, instruction, documents }, index) => (
        <Card key={title}>
          <Column>
            <Text variant="overline" color="primary">{`Step ${index + 1}`}</Text>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <ChineseText selectable color="textSecondary">
              {placeZh}
            </ChineseText>
          </Column>
          <Text>{instruction}</Text>
          <Column>
            <Text variant="label">Take with you</Text>
            {documents.map(document => (
              <Row key={document} align="flex-start">
                <Text aria-hidden color="primary">
                  •
                </Text>
                <Text color="textSecondary" style={{ flex: 1 }}>
                  {document}
                </Text>
              </Row>
            ))}
          </Column>
          <Button
            label={`Show the card for step ${index + 1}`}
            icon={MessageSquareText}
            tone="primary"
            onPress={() => navigation.navigate('ShowCard', { cards: CARDS, initialIndex: index })}
          />
        </Card>
      ))}
      <RowGroup>
        {embassies.map(({ id, name, phone }) => (
          <ListRow
            key={id}
            leading={<IconTile icon={CONTACT_KIND_DETAILS.embassy.icon} tone="neutral" />}
            title={name}
            subtitle={phone}
            action={<CallButton name={name} phoneNumber={phone} />}
          />
        ))}
        <ImmigrationLineRow />
      </RowGroup>
    </Screen>
  );
});
