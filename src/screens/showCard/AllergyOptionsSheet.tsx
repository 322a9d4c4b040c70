import { observer } from 'mobx-react-lite';
import { AllergySubjectControl } from '../../components/allergens/AllergySubjectControl';
import { Button } from '../../components/Button';
import { Field } from '../../components/form/Field';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { formatRestrictions } from '../../domain/allergens/formatRestrictions';
import { listRestrictionWordings } from '../../domain/cards/listRestrictionWordings';
import { useAllergyCardOptions } from '../../hooks/useAllergyCardOptions';
import { useStores } from '../../hooks/useStores';

const SEVERITIES = [
  { value: 'severe', label: 'Severe' },
  { value: 'mild', label: 'Mild' },
] as const;

interface AllergyOptionsSheetProps {
  onEditAllergens: () => void;
  onClose: () => void;
}

export const AllergyOptionsSheet = observer(function AllergyOptionsSheet({
  onEditAllergens,
  onClose,
}: AllergyOptionsSheetProps) {
  const { tripStore } = useStores();
  const [options, saveOptions] = useAllergyCardOptions();
  const hasAllergy = listRestrictionWordings(tripStore.trip).some(wording => wording.isAllergy);
  return (
    <Sheet title="Card options" onClose={onClose}>
      <Field label="Who is it for?">
        <AllergySubjectControl />
      </Field>
      {hasAllergy && (
        <Field label="How serious is the allergy?">
          <SegmentedControl
            options={SEVERITIES}
            value={options.severity}
            onChange={severity => saveOptions({ severity })}
          />
        </Field>
      )}
      <RowGroup>
        <ListRow title="Allergens and diet" subtitle={formatRestrictions(tripStore.trip)} onPress={onEditAllergens} />
      </RowGroup>
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
});
