import { View } from 'react-native';
import { Row } from '../../components/Row';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii } from '../../theme/spacing';

export function StepIndicator({ stepIndex, stepCount }: { stepIndex: number; stepCount: number }) {
  const styles = useStyles();
  return (
    <Row accessible role="img" aria-label={`Step ${stepIndex + 1} of ${stepCount}`} gap="xs">
      {Array.from({ length: stepCount }, (_step, index) => (
        <View key={index} style={[styles.step, index <= stepIndex && styles.reachedStep]} />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  step: { width: 32, height: 5, borderRadius: radii.pill, backgroundColor: colors.border },
  reachedStep: { backgroundColor: colors.primary },
}));
