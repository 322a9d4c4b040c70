import { usePreventRemove } from '@react-navigation/native';
import { useState, type ComponentType } from 'react';
import { AllergenPicker } from '../../components/allergens/AllergenPicker';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { TextButton } from '../../components/TextButton';
import { TopBar } from '../../components/TopBar';
import { TripDateFields } from '../../components/trip/TripDateFields';
import type { TripFieldsProps } from '../../components/trip/TripFieldsProps';
import { TripOriginFields } from '../../components/trip/TripOriginFields';
import { TripTypeFields } from '../../components/trip/TripTypeFields';
import { DEFAULT_TRIP, getDepartureDateError, type Trip } from '../../domain/trip/trip';
import { useStores } from '../../hooks/useStores';
import { useWrite } from '../../hooks/useWrite';
import { StepIndicator } from './StepIndicator';

interface Step {
  Fields: ComponentType<TripFieldsProps>;
  title: string;
  subtitle: string;
}

const STEPS: [Step, ...Step[]] = [
  {
    Fields: TripTypeFields,
    title: 'What kind of trip is it?',
    subtitle: 'Your checklist shows only what applies to you.',
  },
  {
    Fields: TripDateFields,
    title: 'When do you arrive?',
    subtitle: 'We count down to it and give each task a due date. Leave it empty if you are not sure.',
  },
  {
    Fields: TripOriginFields,
    title: 'Where are you from?',
    subtitle: 'For a hint on entry rules, and prices in your own money.',
  },
  {
    Fields: AllergenPicker,
    title: 'What do you need to avoid?',
    subtitle: 'We flag your allergens and diet on every menu, and write your allergy card in Chinese.',
  },
];

export function OnboardingScreen() {
  const { tripStore } = useStores();
  const [stepIndex, setStepIndex] = useState(0);
  const [draft, setDraft] = useState(DEFAULT_TRIP);
  const [confirmedTrip, setConfirmedTrip] = useState(DEFAULT_TRIP);
  const createTrip = useWrite((trip: Trip) => tripStore.createTrip(trip));
  const { Fields, title, subtitle } = STEPS[stepIndex] ?? STEPS[0];
  const isLastStep = stepIndex === STEPS.length - 1;
  const hasValidDates = getDepartureDateError(draft) === undefined;

  // The back button, the back swipe and Android's back key all go to the previous question.
  usePreventRemove(stepIndex > 0, () => setStepIndex(stepIndex - 1));

  function confirmStep() {
    if (isLastStep) {
      createTrip(draft);
    } else {
      setConfirmedTrip(hasValidDates ? draft : { ...draft, departureDate: null });
      setStepIndex(stepIndex + 1);
    }
  }

  function skipRemainingSteps() {
    // A ticked allergen is kept even without Finish: dropping it would silently turn its warnings off.
    createTrip({ ...confirmedTrip, allergenIds: draft.allergenIds, dietId: draft.dietId });
  }

  return (
    <Column key={stepIndex} flex={1}>
      <Screen
        topBar={
          <TopBar
            title={<StepIndicator stepIndex={stepIndex} stepCount={STEPS.length} />}
            actions={<TextButton label="Skip" onPress={skipRemainingSteps} />}
          />
        }
        footer={
          <Button
            label={isLastStep ? 'Finish' : 'Continue'}
            isDisabled={Fields === TripDateFields && !hasValidDates}
            onPress={confirmStep}
          />
        }
      >
        <ScreenTitle title={title} subtitle={subtitle} />
        <Fields value={draft} onChange={changes => setDraft({ ...draft, ...changes })} />
      </Screen>
      <DoubleTapGuard />
    </Column>
  );
}
