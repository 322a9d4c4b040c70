import { AllergenPicker } from '../../components/allergens/AllergenPicker';
import { ScreenTitle } from '../../components/ScreenTitle';
import { TripForm } from './TripForm';

export function EditAllergensScreen() {
  return (
    <TripForm
      renderFields={fieldProps => (
        <>
          <ScreenTitle
            title="Allergens and diet"
            subtitle="We flag these on every menu and write your allergy card in Chinese."
          />
          <AllergenPicker {...fieldProps} />
        </>
      )}
    />
  );
}
