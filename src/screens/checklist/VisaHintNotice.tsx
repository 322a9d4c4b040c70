import { useNavigation } from '@react-navigation/native';
import Stamp from 'lucide-react-native/icons/stamp';
import { observer } from 'mobx-react-lite';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { formatDate } from '../../domain/calendar/calendarDate';
import { getVisaHint } from '../../domain/trip/getVisaHint';
import { useStores } from '../../hooks/useStores';

export const VisaHintNotice = observer(function VisaHintNotice() {
  const navigation = useNavigation();
  const { contentStore, deviceStore, tripStore } = useStores();
  if (tripStore.trip.nationality === null) {
    return (
      <Button label="Add your nationality for a hint" tone="primary" onPress={() => navigation.navigate('EditTrip')} />
    );
  }
  const hint = getVisaHint(tripStore.trip, contentStore.guide.visaRules, deviceStore.today);
  return (
    hint && (
      <Notice
        icon={Stamp}
        title={`A hint, checked on ${formatDate(hint.checkedOn, 'long')}`}
        message={`${hint.message} Rules change, so confirm this with a Chinese embassy before you travel.`}
      />
    )
  );
});
