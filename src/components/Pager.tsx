import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

interface PagerProps {
  index: number;
  count: number;
  onStep: (step: 1 | -1) => void;
  isVertical?: boolean;
}

/** The position in a sequence, with buttons for users who cannot swipe. Nothing for a single item. */
export function Pager({ index, count, onStep, isVertical }: PagerProps) {
  return (
    count > 1 && (
      <Row gap="md" justify="center" style={isVertical && { flexDirection: 'column' }}>
        <IconButton
          icon={ChevronLeft}
          label="Previous"
          tone="muted"
          isDisabled={index === 0}
          onPress={() => onStep(-1)}
        />
        <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.3}>{`${index + 1} of ${count}`}</Text>
        <IconButton
          icon={ChevronRight}
          label="Next"
          tone="muted"
          isDisabled={index === count - 1}
          onPress={() => onStep(1)}
        />
      </Row>
    )
  );
}
