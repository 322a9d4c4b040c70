import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { Photo } from '../../components/Photo';
import { Touchable } from '../../components/Touchable';
import { getAllergenStatus } from '../../domain/allergens/getAllergenStatus';
import type { Frame } from '../../domain/menu/recognizedPage';
import type { PhotoPage } from '../../domain/menuScan/analyzeMenuScan';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';

interface OutlinedPhotoProps {
  page: PhotoPage;
  /** Points per pixel of the photo. */
  scale: number;
  isZoomable?: boolean;
}

/** A menu photo with each recognised item outlined by its status. */
export const OutlinedPhoto = observer(function OutlinedPhoto({ page, scale, isZoomable }: OutlinedPhotoProps) {
  const navigation = useNavigation();
  const { photoStorage } = useServices();
  const { trip } = useStores().tripStore;
  return (
    <View>
      <Photo
        uri={photoStorage.getPhotoUri(page.photoFileName)}
        label="Menu photo"
        isZoomable={isZoomable}
        style={{ width: page.width * scale, height: page.height * scale }}
      />
      {page.items.map(
        (item, index) =>
          item.frame && (
            <Touchable
              key={index}
              aria-label={`On the photo: ${item.en || item.sourceText}`}
              onPress={() => navigation.navigate('DishDetail', { item })}
              style={[getOutlineLayout(item.frame, scale), outlineStyles[getAllergenStatus(item, trip)]]}
            />
          ),
      )}
    </View>
  );
});

function getOutlineLayout({ left, top, width, height }: Frame, scale: number) {
  const margin = Math.min(width, height) * scale * 0.25;
  return {
    position: 'absolute',
    left: left * scale - margin,
    top: top * scale - margin,
    width: width * scale + 2 * margin,
    height: height * scale + 2 * margin,
    borderRadius: margin * 1.5,
    borderWidth: Math.max(1, Math.min(2, margin / 2)),
  } as const;
}

// Fixed colours, because they lie over a photo. The line style tells them apart without colour.
const outlineStyles = StyleSheet.create({
  contains: { borderColor: '#D92D1A', backgroundColor: 'rgba(217, 45, 26, 0.2)' },
  mayContain: { borderColor: '#B57500', backgroundColor: 'rgba(240, 180, 40, 0.24)', borderStyle: 'dashed' },
  unknown: { borderColor: '#6F7B78', backgroundColor: 'rgba(111, 123, 120, 0.18)', borderStyle: 'dotted' },
  notListed: { borderColor: 'rgba(127, 138, 135, 0.7)' },
});
