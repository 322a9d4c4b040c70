import { observer } from 'mobx-react-lite';
import { useAllergyCardOptions } from '../../hooks/useAllergyCardOptions';
import { SegmentedControl } from '../SegmentedControl';

const SUBJECTS = [
  { value: 'me', label: 'For me' },
  { value: 'child', label: 'My child' },
] as const;

/** Chooses whom the allergy card, the dish questions and the order note speak of. */
export const AllergySubjectControl = observer(function AllergySubjectControl() {
  const [options, saveOptions] = useAllergyCardOptions();
  return (
    <SegmentedControl
      options={SUBJECTS}
      value={options.subject}
      maxFontScale={1.3}
      onChange={subject => saveOptions({ subject })}
    />
  );
});
