import ImagePlus from 'lucide-react-native/icons/image-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import { observer } from 'mobx-react-lite';
import { SpotIllustration } from '../../../components/art/SpotIllustration';
import { Button } from '../../../components/Button';
import { ChineseText } from '../../../components/ChineseText';
import { DeleteButton } from '../../../components/DeleteButton';
import { EmptyState } from '../../../components/EmptyState';
import { Grid } from '../../../components/Grid';
import { IconButton } from '../../../components/IconButton';
import { Photo } from '../../../components/Photo';
import { Screen } from '../../../components/Screen';
import { ScreenTitle } from '../../../components/ScreenTitle';
import { Text } from '../../../components/Text';
import { TopBar } from '../../../components/TopBar';
import { Touchable } from '../../../components/Touchable';
import { formatDate } from '../../../domain/calendar/calendarDate';
import { useServices } from '../../../hooks/useServices';
import { useStores } from '../../../hooks/useStores';
import { radii } from '../../../theme/spacing';
import type { ScreenProps } from '../../routes';

export const CheckInDetailScreen = observer(function CheckInDetailScreen({
  navigation,
  route,
}: ScreenProps<'CheckInDetail'>) {
  const { checkInId } = route.params;
  const { photoStorage } = useServices();
  const { checkInStore, contentStore } = useStores();
  const checkIn = checkInStore.findCheckIn(checkInId);
  if (!checkIn) {
    return null;
  }

  const editCheckIn = () => navigation.navigate('EditCheckIn', { checkInId });
  const actions = (
    <>
      <IconButton icon={Pencil} label="Edit" onPress={editCheckIn} />
      <DeleteButton
        title="Delete this check-in?"
        message="Its note and photos are removed from the app. You keep your badges, and your photo library is not changed."
        onDelete={() => checkInStore.deleteCheckIn(checkInId).then(() => navigation.goBack())}
      />
    </>
  );
  const [coverPhoto, ...otherPhotos] = checkIn.photoFileNames.map((fileName, index) => (
    <Touchable key={fileName} onPress={() => navigation.navigate('CheckInPhotos', { checkIn, initialIndex: index })}>
      <Photo
        uri={photoStorage.getPhotoUri(fileName)}
        label={`Photo ${index + 1}`}
        style={{ aspectRatio: index === 0 ? 4 / 3 : 1, borderRadius: radii.card }}
      />
    </Touchable>
  ));
  return (
    <Screen topBar={<TopBar actions={actions} />}>
      <ScreenTitle
        title={contentStore.getCityName(checkIn.cityId)}
        subtitle={formatDate(checkIn.date, 'full')}
        accessory={
          <ChineseText variant="heading" color="primary" maxFontSizeMultiplier={1}>
            {contentStore.citiesById.get(checkIn.cityId)?.nameZh}
          </ChineseText>
        }
      />
      {checkIn.note !== '' && (
        <Text selectable variant="lead">
          {checkIn.note}
        </Text>
      )}
      {coverPhoto ?? (
        <EmptyState
          illustration={<SpotIllustration icon={ImagePlus} />}
          title="No photos yet"
          message="Add a few from the day to remember it by."
        >
          <Button label="Add photos" tone="primary" onPress={editCheckIn} />
        </EmptyState>
      )}
      <Grid columnCount={3}>{otherPhotos}</Grid>
    </Screen>
  );
});
