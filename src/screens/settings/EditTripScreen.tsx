import { ScreenTitle } from '../../components/ScreenTitle';
import { Section } from '../../components/Section';
import { TripDateFields } from '../../components/trip/TripDateFields';
import { TripOriginFields } from '../../components/trip/TripOriginFields';
import { TripTypeFields } from '../../components/trip/TripTypeFields';
import { TripForm } from './TripForm';

export function EditTripScreen() {
  return (
    <TripForm
      renderFields={fieldProps => (
        <>
          <ScreenTitle title="Trip details" subtitle="Your ticks and notes are kept when these change." />
          <TripDateFields {...fieldProps} />
          <TripOriginFields {...fieldProps} />
          <Section title="Kind of trip">
            <TripTypeFields {...fieldProps} />
          </Section>
        </>
      )}
    />
  );
}
