import type { AllergyCardOptions } from '../domain/cards/allergyCardOptions';
import { useStores } from './useStores';
import { useWrite } from './useWrite';

/** The wording of every allergy card and note, and the function that saves a change. Call it in an `observer`. */
export function useAllergyCardOptions(): [AllergyCardOptions, (changes: Partial<AllergyCardOptions>) => void] {
  const { preferenceStore } = useStores();
  const options = preferenceStore.preferences.allergyCardOptions;
  const saveOptions = useWrite((changes: Partial<AllergyCardOptions>) =>
    preferenceStore.savePreference('allergyCardOptions', { ...options, ...changes }),
  );
  return [options, saveOptions];
}
