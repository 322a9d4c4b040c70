import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii } from '../theme/spacing';
import { Icon } from './Icon';

const TIMING = { duration: 160 };

/** The drawing of a tick. The control around it carries the role and the state. */
export function CheckMark({ isChecked }: { isChecked: boolean }) {
  const styles = useStyles();
  const fillStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isChecked ? 1 : 0, TIMING),
    transform: [{ scale: withTiming(isChecked ? 1 : 0.5, TIMING) }],
  }));
  return (
    <View style={styles.outline}>
      <Animated.View style={[styles.fill, fillStyle]}>
        <Icon icon={Check} color="onPrimary" size={16} strokeWidth={2.8} />
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  outline: { width: 26, height: 26, borderRadius: radii.pill, borderWidth: 2, borderColor: colors.outline },
  fill: {
    position: 'absolute',
    inset: -2.5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
