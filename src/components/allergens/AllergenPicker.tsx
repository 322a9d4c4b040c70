import { View } from 'react-native';
import { ALLERGEN_IDS, ALLERGEN_NAMES, type AllergenId } from '../../domain/allergens/allergen';
import { DIET_IDS, DIET_NAMES, type FoodRestrictions } from '../../domain/allergens/foodRestrictions';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/spacing';
import { CheckMark } from '../CheckMark';
import { ChineseText } from '../ChineseText';
import { Grid } from '../Grid';
import { Icon, type IconComponent } from '../Icon';
import { Section } from '../Section';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ALLERGEN_ICONS, DIET_ICONS } from './allergenIcons';

interface AllergenPickerProps {
  value: FoodRestrictions;
  onChange: (restrictions: FoodRestrictions) => void;
}

export function AllergenPicker({ value: { allergenIds, dietId }, onChange }: AllergenPickerProps) {
  function toggleAllergen(toggledId: AllergenId) {
    const isChosen = (id: AllergenId) => (id === toggledId ? !allergenIds.includes(id) : allergenIds.includes(id));
    onChange({ allergenIds: ALLERGEN_IDS.filter(isChosen), dietId });
  }

  return (
    <>
      <Grid columnCount={3} gap="sm">
        {ALLERGEN_IDS.map(id => (
          <ChoiceTile
            key={id}
            icon={ALLERGEN_ICONS[id]}
            name={ALLERGEN_NAMES[id]}
            isChecked={allergenIds.includes(id)}
            onPress={() => toggleAllergen(id)}
          />
        ))}
      </Grid>
      <Section title="Diet">
        <Grid columnCount={3} gap="sm">
          {DIET_IDS.map(id => (
            <ChoiceTile
              key={id}
              icon={DIET_ICONS[id]}
              name={DIET_NAMES[id]}
              isChecked={id === dietId}
              onPress={() => onChange({ allergenIds, dietId: id === dietId ? null : id })}
            />
          ))}
        </Grid>
      </Section>
    </>
  );
}

interface ChoiceTileProps {
  icon: IconComponent;
  name: { en: string; zh: string };
  isChecked: boolean;
  onPress: () => void;
}

function ChoiceTile({ icon, name, isChecked, onPress }: ChoiceTileProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={name.en}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.tile, isChecked && styles.checkedTile]}
    >
      <Icon icon={icon} color="primary" size={26} />
      <View>
        <Text variant="label" maxFontSizeMultiplier={1.6}>
          {name.en.replace(' / ', ' /\n')}
        </Text>
        <ChineseText variant="caption" color="textSecondary">
          {name.zh}
        </ChineseText>
      </View>
      {isChecked && (
        <View style={styles.checkMark}>
          <CheckMark isChecked />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    flexGrow: 1,
    gap: spacing.xs,
    paddingLeft: 10,
    paddingVertical: 7,
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    boxShadow: `0 3px 12px ${colors.shadow}`,
  },
  checkedTile: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  checkMark: { position: 'absolute', top: 6, right: 6, transform: [{ scale: 0.8 }] },
}));
