import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colorsByScheme } from '../../theme/colors';
import { useColors } from '../../theme/useColors';
import { ChineseText } from '../ChineseText';

const paper = colorsByScheme.light;
const TEXT_STYLE = { position: 'absolute', top: 58, color: paper.text, transform: [{ rotate: '-6deg' }] } as const;

export function AddressIllustration() {
  const colors = useColors();
  return (
    <View aria-hidden style={{ alignItems: 'center' }}>
      <Svg width={196} height={164}>
        <Circle cx={98} cy={80} r={78} fill={colors.primaryContainer} />
        <Circle cx={168} cy={26} r={15} fill={colors.accent} />
        <Rect x={38} y={52} width={134} height={78} rx={12} fill="#63C7A6" transform="rotate(5 98 82)" />
        <G transform="rotate(-6 98 82)">
          <Rect x={28} y={42} width={140} height={82} rx={12} fill={paper.surface} stroke={paper.border} />
          <Path d="M46 94h90M46 108h54" stroke={paper.border} strokeWidth={7} strokeLinecap="round" />
        </G>
        <Path d="M36 56C26 46 19 38 19 29a17 17 0 0 1 34 0c0 9-7 17-17 27Z" fill="#167566" />
        <Circle cx={36} cy={29} r={6} fill={paper.surface} />
      </Svg>
      <ChineseText variant="rowTitle" allowFontScaling={false} style={TEXT_STYLE}>
        请送我到这里
      </ChineseText>
    </View>
  );
}
