import Flame from 'lucide-react-native/icons/flame';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { getSpiceName } from './dishLabels';

export function SpiceLevel({ level }: { level: number }) {
  return (
    level > 0 && (
      <View accessible role="img" aria-label={getSpiceName(level)} style={{ flexDirection: 'row' }}>
        {Array.from({ length: level }, (_flame, index) => (
          <Icon key={index} icon={Flame} color="spice" size={15} />
        ))}
      </View>
    )
  );
}
