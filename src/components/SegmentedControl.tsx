import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, radii, spacing } from '../theme/spacing';
import { TAB_ROLE } from './tabRole';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({ options, value, onChange }: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text variant="label" color={isSelected ? 'text' : 'textSecondary'} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: 15, backgroundColor: colors.surfaceMuted },
  segment: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  thumb: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xs, borderRadius: radii.tile },
  selectedThumb: { backgroundColor: colors.surfaceRaised, boxShadow: `0 1px 4px ${colors.shadow}` },
}));
