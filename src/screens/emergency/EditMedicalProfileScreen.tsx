import { zodResolver } from '@hookform/resolvers/zod';
import Check from 'lucide-react-native/icons/check';
import { useController, useForm, type Control } from 'react-hook-form';
import { Chip } from '../../components/Chip';
import { ChoiceField } from '../../components/form/ChoiceField';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { Row } from '../../components/Row';
import { ScreenTitle } from '../../components/ScreenTitle';
import {
  BLOOD_TYPES,
  DRUG_ALLERGIES,
  MEDICAL_CONDITIONS,
  medicalProfileSchema,
  type MedicalProfile,
} from '../../domain/emergency/medicalProfile';
import { useStores } from '../../hooks/useStores';

const BLOOD_TYPE_OPTIONS = [{ value: null, label: 'Not sure' }, ...BLOOD_TYPES.map(value => ({ value, label: value }))];

export function EditMedicalProfileScreen() {
  const { preferenceStore } = useStores();
  const form = useForm({
    resolver: zodResolver(medicalProfileSchema),
    defaultValues: preferenceStore.preferences.medicalProfile,
  });
  const { control } = form;
  return (
    <FormScreen form={form} onSave={profile => preferenceStore.savePreference('medicalProfile', profile)}>
      <ScreenTitle title="Medical card" subtitle="Choose only what applies. Your food allergies are added for you." />
      <MultipleChoiceField control={control} name="conditionIds" label="Conditions" options={MEDICAL_CONDITIONS} />
      <MultipleChoiceField control={control} name="drugAllergyIds" label="Drug allergies" options={DRUG_ALLERGIES} />
      <TextField
        control={control}
        name="medicines"
        label="Medicines"
        hint="Shown as you type them. Doctors know generic names best, such as metformin 500 mg."
        autoCorrect={false}
        multiline
      />
      <ChoiceField control={control} name="bloodType" label="Blood type" options={BLOOD_TYPE_OPTIONS} />
    </FormScreen>
  );
}

interface MultipleChoiceFieldProps {
  control: Control<MedicalProfile>;
  name: 'conditionIds' | 'drugAllergyIds';
  label: string;
  options: readonly { id: string; en: string }[];
}

function MultipleChoiceField({ control, name, label, options }: MultipleChoiceFieldProps) {
  const { field } = useController({ control, name });
  const selectedIds: string[] = field.value;
  return (
    <Field label={label}>
      <Row canWrap>
        {options.map(({ id, en }) => {
          const isSelected = selectedIds.includes(id);
          const toggledIds = isSelected ? selectedIds.filter(selectedId => selectedId !== id) : [...selectedIds, id];
          return (
            <Chip
              key={id}
              role="checkbox"
              label={en}
              icon={isSelected ? Check : undefined}
              isSelected={isSelected}
              onPress={() => field.onChange(toggledIds)}
            />
          );
        })}
      </Row>
    </Field>
  );
}
