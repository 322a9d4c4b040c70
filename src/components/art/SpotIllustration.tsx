import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii } from '../../theme/spacing';
import { useColors } from '../../theme/useColors';
import { Icon, type IconComponent } from '../Icon';

/** A tilted card that carries `icon`, in front of a round landscape. */
export function SpotIllustration({ icon }: { icon: IconComponent }) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.container}>
      <Svg width={168} height={156} viewBox="0 0 168 156">
        <Circle cx={84} cy={76} r={72} fill={colors.primaryContainer} />
        <Circle cx={137} cy={28} r={16} fill={colors.accent} />
        <Path
          d="M72 130C102 126 110 58 126 58C138 58 143 84 152 99A72 72 0 0 1 84 148Z"
          fill="#5A9FC4"
          opacity={0.75}
        />
        <Path d="M17 102C25 92 29 76 39 76C56 76 62 122 100 122Q120 122 139 122A72 72 0 0 1 17 102Z" fill="#63C7A6" />
        <Path d="M30 124C52 114 70 130 92 128S126 110 144 116A72 72 0 0 1 30 124Z" fill="#167566" />
      </Svg>
      <View style={styles.card}>
        <Icon icon={icon} color="primary" size={34} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { alignItems: 'center' },
  card: {
    position: 'absolute',
    top: 36,
    padding: 18,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: '0 6px 16px rgba(6, 36, 31, 0.18)',
    transform: [{ rotate: '-6deg' }],
  },
}));
