import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BookOpen from 'lucide-react-native/icons/book-open';
import MapPin from 'lucide-react-native/icons/map-pin';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanText from 'lucide-react-native/icons/scan-text';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Stamp from 'lucide-react-native/icons/stamp';
import Ticket from 'lucide-react-native/icons/ticket';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Grid } from '../../components/Grid';
import { Icon, type IconComponent } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../theme/spacing';

export function HomeTiles() {
  const navigation = useNavigation();
  return (
    <Grid columnCount={4}>
      <Tile icon={ScanText} label="Scan menu" onPress={() => navigation.navigate('Scan', { mode: 'menu' })} />
      <Tile icon={BookOpen} label="Dishes" onPress={() => navigation.navigate('Dictionary')} />
      <Tile icon={QrCode} label="Check QR" onPress={() => navigation.navigate('Scan', { mode: 'qr' })} />
      <Tile
        icon={MapPin}
        label="Addresses"
        onPress={() => navigation.navigate('Tabs', { screen: 'Cards', params: { section: 'addresses' } })}
      />
      <Tile icon={ShieldAlert} label="Allergy card" onPress={() => navigation.navigate('AllergyCard')} />
      <Tile icon={ArrowLeftRight} label="Convert" onPress={() => navigation.navigate('LiveInfo')} />
      <Tile icon={Stamp} label="Badges" onPress={() => navigation.navigate('Badges')} />
      <Tile icon={Ticket} label="Offers" onPress={() => navigation.navigate('Offers')} />
    </Grid>
  );
}

function Tile({ icon, label, onPress }: { icon: IconComponent; label: string; onPress: () => void }) {
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <Card isPadded={false} style={styles.iconCard}>
        <Icon icon={icon} color="primary" size={26} />
      </Card>
      <Text variant="tab" align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 6 },
  iconCard: { alignItems: 'center', justifyContent: 'center', height: 60 },
  label: { fontSize: 12.5, lineHeight: 16, marginHorizontal: -spacing.xs - 2 },
});
