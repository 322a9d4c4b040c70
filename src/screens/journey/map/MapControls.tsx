import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import type { Box } from '../../../domain/map/geometry';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../theme/spacing';

interface MapControlsProps {
  /** From `getControlsBox`. */
  box: Box;
  canZoomIn: boolean;
  canZoomOut: boolean;
  onZoomIn: () => void;
  onZoomOut: () => void;
  onRecenter: () => void;
}

export function MapControls({ box, canZoomIn, canZoomOut, onZoomIn, onZoomOut, onRecenter }: MapControlsProps) {
  const styles = useStyles();
  return (
    <View style={[styles.controls, { left: box.left, top: box.top }]}>
      <IconButton icon={Plus} label="Zoom in" onPress={onZoomIn} isDisabled={!canZoomIn} />
      <IconButton icon={Minus} label="Zoom out" onPress={onZoomOut} isDisabled={!canZoomOut} />
      <IconButton icon={LocateFixed} label="Recentre map" onPress={onRecenter} />
    </View>
  );
}

/** The box of the three buttons, in the bottom right corner of `frame`. */
export function getControlsBox(frame: Box): Box {
  const right = frame.right - spacing.sm;
  const bottom = frame.bottom - spacing.md;
  return { left: right - MIN_TOUCH_SIZE, top: bottom - 3 * MIN_TOUCH_SIZE, right, bottom };
}

const useStyles = createThemedStyles(colors => ({
  controls: {
    position: 'absolute',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 1px ${colors.border}, 0 3px 12px ${colors.shadow}`,
  },
}));
