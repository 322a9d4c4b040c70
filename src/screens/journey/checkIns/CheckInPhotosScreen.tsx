import { observer } from 'mobx-react-lite';
import { Photo } from '../../../components/Photo';
import { PhotoViewer } from '../../../components/PhotoViewer';
import { formatDate } from '../../../domain/calendar/calendarDate';
import { useServices } from '../../../hooks/useServices';
import { useStores } from '../../../hooks/useStores';
import type { ScreenProps } from '../../routes';

export const CheckInPhotosScreen = observer(function CheckInPhotosScreen({ route }: ScreenProps<'CheckInPhotos'>) {
  const { checkIn, initialIndex } = route.params;
  const { photoStorage } = useServices();
  const { contentStore } = useStores();
  return (
    <PhotoViewer
      title={contentStore.getCityName(checkIn.cityId)}
      caption={formatDate(checkIn.date, 'full')}
      photos={checkIn.photoFileNames}
      initialIndex={initialIndex}
      renderPhoto={(fileName, size) => (
        <Photo
          uri={photoStorage.getPhotoUri(fileName)}
          label="Check-in photo"
          resizeMode="contain"
          isZoomable
          style={size}
        />
      )}
    />
  );
});
