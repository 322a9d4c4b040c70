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
    default:
      return null;
  }
}
