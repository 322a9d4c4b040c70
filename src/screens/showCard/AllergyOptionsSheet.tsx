import { observer } from 'mobx-react-lite';
import { Button } from '../../components/Button';
import { Field } from '../../components/form/Field';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { formatRestrictions } from '../../domain/allergens/formatRestrictions';
import type { AllergyCardOptions } from '../../domain/cards/allergyCardOptions';
import { useStores } from '../../hooks/useStores';
import { useWrite } from '../../hooks/useWrite';

const SUBJECTS = [
  { value: 'me', label: 'Me' },
  { value: 'child', label: 'My child' },
] as const;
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
  const { preferenceStore, tripStore } = useStores();
  const options = preferenceStore.preferences.allergyCardOptions;
  const saveOptions = useWrite((changes: Partial<AllergyCardOptions>) =>
    preferenceStore.savePreference('allergyCardOptions', { ...options, ...changes }),
  );
  return (
    <Sheet title="Card options" onClose={onClose}>
      <Field label="Who is it for?">
        <SegmentedControl options={SUBJECTS} value={options.subject} onChange={subject => saveOptions({ subject })} />
      </Field>
      <Field label="How serious is the allergy?">
        <SegmentedControl
          options={SEVERITIES}
          value={options.severity}
          onChange={severity => saveOptions({ severity })}
        />
      </Field>
      <RowGroup>
        <ListRow title="Allergens and diet" subtitle={formatRestrictions(tripStore.trip)} onPress={onEditAllergens} />
      </RowGroup>
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
});
