import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { describeAllergenStatus } from '../../domain/allergens/describeAllergenStatus';
import { getAllergenStatus } from '../../domain/allergens/getAllergenStatus';
import type { MenuItem } from '../../domain/menu/menuItem';
import { useStores } from '../../hooks/useStores';
import { spacing } from '../../theme/spacing';
import { tones } from '../../theme/tones';
import { useColors } from '../../theme/useColors';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';

const APPEARANCES = {
  contains: { ...tones.dangerFill, icon: TriangleAlert },
  mayContain: { ...tones.warning, icon: TriangleAlert },
  unknown: { ...tones.muted, icon: CircleQuestionMark },
};

/** The banner across the top of a dish's card. Nothing for an exact dish with no warning. */
export const StatusBanner = observer(function StatusBanner({
  item,
}: {
  item: Pick<MenuItem, 'ingredients' | 'matchType'>;
}) {
  const colors = useColors();
  const { trip } = useStores().tripStore;
  const status = getAllergenStatus(item, trip);
  if (status === 'notListed') {
    return null;
  }
  const { background, foreground, icon } = APPEARANCES[status];
  return (
    <Row style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} size={17} />
      <Text variant="label" color={foreground} style={styles.text}>
        {describeAllergenStatus(item, trip)}
      </Text>
    </Row>
  );
});

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingVertical: 7 },
  text: { flex: 1 },
});
