import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { Image, View, type ImageProps, type ViewProps } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { Icon } from './Icon';

interface PhotoProps extends Pick<ImageProps, 'resizeMode'> {
  uri: string;
  label: string;
  /** Decodes every pixel. By default Android decodes a local file at the size of the view. */
  isZoomable?: boolean;
  style: ViewProps['style'];
}

/** A photo, or a placeholder when its file is missing. */
export function Photo({ uri, label, resizeMode, isZoomable, style }: PhotoProps) {
  const styles = useStyles();
  const [missingUri, setMissingUri] = useState<string | null>(null);
  if (missingUri === uri) {
    return (
      <View accessible role="img" aria-label="Photo missing" style={[styles.placeholder, style]}>
        <Icon icon={ImageOff} color="textSecondary" />
      </View>
    );
  }
  return (
    <View style={[styles.frame, style]}>
      <Image
        accessible
        aria-label={label}
        source={{ uri }}
        resizeMode={resizeMode}
        resizeMethod={isZoomable ? 'scale' : 'resize'}
        onError={() => setMissingUri(uri)}
        style={styles.image}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { overflow: 'hidden' },
  image: { width: '100%', height: '100%' },
  placeholder: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceMuted },
}));
