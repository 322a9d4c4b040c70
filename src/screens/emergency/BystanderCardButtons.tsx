import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { EMERGENCY_ICONS } from '../../components/emergency/emergencyIcons';
import { Grid } from '../../components/Grid';
import { Text } from '../../components/Text';
import { buildBystanderCard } from '../../domain/emergency/buildBystanderCard';
import { EMERGENCY_SERVICES } from '../../domain/emergency/emergencyServices';
import { spacing } from '../../theme/spacing';

export function BystanderCardButtons() {
  const navigation = useNavigation();
  return (
    <Card>
      <Column>
        <Text variant="rowTitle">Ask someone to call for you</Text>
        <Text variant="caption" color="textSecondary">
          Operators may speak no English, and a data-only eSIM may not call. Show a card instead.
        </Text>
      </Column>
      <Grid columnCount={2} gap="sm">
        {EMERGENCY_SERVICES.map(({ phoneNumber, nameEn }) => (
          <Button
            key={phoneNumber}
            label={nameEn}
            icon={EMERGENCY_ICONS[phoneNumber]}
            tone="danger"
            isCompact
            style={{ paddingHorizontal: spacing.xs }}
            onPress={() => navigation.navigate('ShowCard', { cards: [buildBystanderCard(phoneNumber)] })}
          />
        ))}
      </Grid>
    </Card>
  );
}
