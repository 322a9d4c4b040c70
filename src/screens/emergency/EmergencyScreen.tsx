import BookUser from 'lucide-react-native/icons/book-user';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { EmergencyCallButtons } from '../../components/emergency/EmergencyCallButtons';
import { Grid } from '../../components/Grid';
import { Icon, type IconComponent } from '../../components/Icon';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { spacing } from '../../theme/spacing';
import type { TabScreenProps } from '../routes';
import { BystanderCardButtons } from './BystanderCardButtons';
import { ContactSection } from './ContactSection';
import { ImmigrationLineRow } from './ImmigrationLineRow';

export function EmergencyScreen({ navigation }: TabScreenProps<'Emergency'>) {
  return (
    <Screen>
      <ScreenTitle title="Emergency" subtitle="Tap a number to open the dialler." />
      <EmergencyCallButtons />
      <BystanderCardButtons />
      <Grid columnCount={3} gap="sm">
        <Tile
          icon={MessageSquareWarning}
          label="Emergency phrases"
          onPress={() => navigation.navigate('EmergencyPhrases')}
        />
        <Tile icon={HeartPulse} label={'My medical\ncard'} onPress={() => navigation.navigate('MedicalCard')} />
        <Tile icon={BookUser} label={'Lost\npassport'} onPress={() => navigation.navigate('LostPassport')} />
      </Grid>
      <ContactSection />
      <Section title="Advice">
        <RowGroup>
          <ImmigrationLineRow />
        </RowGroup>
      </Section>
    </Screen>
  );
}

function Tile({ icon, label, onPress }: { icon: IconComponent; label: string; onPress: () => void }) {
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <Card isPadded={false} style={styles.card}>
      <Touchable onPress={onPress} style={styles.tile}>
        <Icon icon={icon} color="primary" size={24} />
        <Text variant={isNarrowWindow ? 'tag' : 'label'} maxFontSizeMultiplier={1.6}>
          {label}
        </Text>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  tile: { flexGrow: 1, gap: spacing.sm, padding: spacing.md, paddingRight: 0 },
});
