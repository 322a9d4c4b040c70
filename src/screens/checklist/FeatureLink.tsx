import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import type { ChecklistItem } from '../../domain/checklist/checklist';
import { VisaHintNotice } from './VisaHintNotice';

/** The help that the app offers for a checklist item. */
export function FeatureLink({ feature }: { feature: NonNullable<ChecklistItem['feature']> }) {
  const navigation = useNavigation();
  switch (feature) {
    case 'visaHint':
      return <VisaHintNotice />;
    case 'offers':
      return <Button label="See partner offers" tone="primary" onPress={() => navigation.navigate('Offers')} />;
    case 'allergyCard':
      return <Button label="Open my allergy card" tone="primary" onPress={() => navigation.navigate('AllergyCard')} />;
    case 'medicalCard':
      return <Button label="Open my medical card" tone="primary" onPress={() => navigation.navigate('MedicalCard')} />;
    case 'embassy':
    case 'insurance':
      return (
        <Button
          label="Save the number"
          tone="primary"
          onPress={() => navigation.navigate('EditContact', { kind: feature })}
        />
      );
    case 'addresses':
      return (
        <Button
          label="Save an address"
          tone="primary"
          onPress={() => navigation.navigate('EditAddress', { isImporting: true })}
        />
      );
    case 'phrases':
      return (
        <Button
          label="See the taxi cards"
          tone="primary"
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Cards', params: { section: 'phrases' } }, { pop: true })
          }
        />
      );
    case 'liveInfo':
      return <Button label="Open the converter" tone="primary" onPress={() => navigation.navigate('LiveInfo')} />;
  }
}
