import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import House from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import ScanText from 'lucide-react-native/icons/scan-text';
import Siren from 'lucide-react-native/icons/siren';
import { View } from 'react-native';
import { Icon, type IconComponent } from '../components/Icon';
import { TAB_ROLE } from '../components/tabRole';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import type { TabParamList } from '../screens/routes';
import type { ColorRole } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii } from '../theme/spacing';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();

  function renderTab(name: keyof TabParamList, icon: IconComponent, selectedColor: ColorRole = 'primary') {
    const isSelected = state.routes[state.index]?.name === name;
    const color = isSelected ? selectedColor : 'textSecondary';
    return (
      <Touchable
        role={TAB_ROLE}
        aria-selected={isSelected}
        onPress={() => navigation.navigate(name)}
        style={styles.tab}
      >
        <Icon icon={icon} color={color} size={24} strokeWidth={isSelected ? 2.2 : 1.9} />
        <Text variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1}>
          {name}
        </Text>
      </Touchable>
    );
  }

  const insetPadding = { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View role="tablist" style={[styles.bar, insetPadding]}>
      {renderTab('Home', House)}
      {renderTab('Cards', MessageSquareText)}
      <Touchable
        role={TAB_ROLE}
        aria-label="Scan"
        onPress={() => navigation.navigate('Scan', { mode: 'menu' })}
        style={styles.tab}
      >
        <View style={styles.scanButton}>
          <Icon icon={ScanText} color="onPrimary" size={25} />
        </View>
      </Touchable>
      {renderTab('Journey', MapIcon)}
      {renderTab('Emergency', Siren, 'danger')}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3, height: 58 },
  scanButton: {
    paddingHorizontal: 17,
    paddingVertical: 10,
    borderRadius: radii.button,
    backgroundColor: colors.primary,
  },
}));
