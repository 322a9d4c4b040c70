import { View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, radii, spacing } from '../theme/spacing';
import { getMaxFontScale } from '../theme/typography';
import { TAB_ROLE } from './tabRole';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_EQUAL_SEGMENT_COUNT = 3;

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** For a control in a bar of fixed width. */
  maxFontScale?: number;
}

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const { options, value, onChange, maxFontScale = getMaxFontScale('label') } = props;
  const styles = useStyles();
  // More segments, or larger text, need widths that follow their labels.
  const hasEqualWidths = !useIsLargeText() && options.length <= MAX_EQUAL_SEGMENT_COUNT;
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
            style={[styles.segment, hasEqualWidths && styles.equalSegment]}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                variant="label"
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={maxFontScale}
              >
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
  equalSegment: { flexBasis: 0 },
  thumb: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xs, borderRadius: radii.tile },
  selectedThumb: { backgroundColor: colors.surfaceRaised, boxShadow: `0 1px 4px ${colors.shadow}` },
}));
