import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Column';
import { Field } from '../../../components/form/Field';
import { Grid } from '../../../components/Grid';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { Photo } from '../../../components/Photo';
import { MAX_PHOTO_COUNT, type CheckInFormValues } from '../../../domain/journey/checkIn';
import { useOpenAppSettings } from '../../../hooks/useOpenAppSettings';
import { usePickPhotos } from '../../../hooks/usePickPhotos';
import { useServices } from '../../../hooks/useServices';
import { radii } from '../../../theme/spacing';

export function PhotosField({ control }: { control: Control<CheckInFormValues> }) {
  const { photoStorage } = useServices();
  const pickPhotos = usePickPhotos();
  const openAppSettings = useOpenAppSettings();
  const [isDenied, setIsDenied] = useState(false);
  const stored = useController({ control, name: 'photoFileNames' });
  const picked = useController({ control, name: 'pickedPhotoUris' });
  const photos = [
    ...stored.field.value.map(fileName => ({
      field: stored.field,
      value: fileName,
      uri: photoStorage.getPhotoUri(fileName),
    })),
    ...picked.field.value.map(uri => ({ field: picked.field, value: uri, uri })),
  ];
  // Saved or abandoned, the form no longer needs the picker's copies. Start-up retries if this fails.
  useEffect(() => () => void Promise.allSettled([photoStorage.deleteTemporaryImages()]), [photoStorage]);

  async function addPhotos() {
    setIsDenied(false);
    const uris = await pickPhotos(MAX_PHOTO_COUNT - photos.length, {
      purpose: 'album',
      onDenied: () => setIsDenied(true),
    });
    picked.field.onChange([...new Set([...picked.field.value, ...uris])]);
  }

  return (
    <Field
      label={`Photos · ${photos.length} of ${MAX_PHOTO_COUNT}`}
      error={picked.fieldState.error?.message}
      hint="Copied into the app without their location."
    >
      <Column gap="sm">
        {photos.length > 0 && (
          <Grid columnCount={3} gap="sm">
            {photos.map(({ field, value, uri }, index) => (
              <View key={value}>
                <Photo uri={uri} label={`Photo ${index + 1}`} style={styles.photo} />
                <View style={styles.removeButton}>
                  <IconButton
                    icon={X}
                    label={`Remove photo ${index + 1}`}
                    tone="onPhoto"
                    onPress={() => field.onChange(field.value.filter(other => other !== value))}
                  />
                </View>
              </View>
            ))}
          </Grid>
        )}
        {isDenied && (
          <Notice message="Photo access is off, so this check-in is saved without new photos.">
            <Button label="Open Settings" tone="surface" isCompact onPress={openAppSettings} />
          </Notice>
        )}
        {photos.length < MAX_PHOTO_COUNT && (
          <Button label="Add photos" icon={ImagePlus} tone="primary" onPress={() => void addPhotos()} />
        )}
      </Column>
    </Field>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 1, borderRadius: radii.button },
  removeButton: { position: 'absolute', top: 2, right: 2 },
});
