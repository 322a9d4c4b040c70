import { Text as NativeText, View } from 'react-native';
import { ChineseText } from '../../components/ChineseText';
import { avoidShortLastLines } from '../../domain/cards/avoidShortLastLines';
import type { CardContent } from '../../domain/cards/cardContent';
import { fitFontSize, LINE_HEIGHT_RATIO } from '../../domain/cards/fitFontSize';
import { splitHighlights } from '../../domain/cards/splitHighlights';
import type { Size } from '../../hooks/useLayoutSize';
import { useColors } from '../../theme/useColors';

interface FittedChineseTextProps {
  card: CardContent;
  box: Size;
  limits: { min: number; max: number };
  /** Gives up a little size for better line breaks. */
  isBalanced?: boolean;
}

/** A card's Chinese at the largest size that fits `box`. */
export function FittedChineseText({ card, box, limits, isBalanced }: FittedChineseTextProps) {
  const colors = useColors();
  const blocks = (
    [
      { text: card.leadZh ?? '', scale: 0.6, color: 'primary' },
      { text: card.titleZh ?? '', scale: 1.6, color: 'text' },
      { text: card.zh, scale: 1, color: 'text' },
    ] as const
  ).filter(block => block.text !== '');
  const largestSize = fitFontSize(blocks, box, limits);
  const baseSize = isBalanced ? avoidShortLastLines(blocks, box.width, largestSize) : largestSize;
  return (
    <View testID="fitted-text">
      {blocks.map(({ text, scale, color }) => (
        <ChineseText
          key={scale}
          variant="title"
          color={color}
          // `fitFontSize` assumes greedy line breaking at an unscaled size.
          allowFontScaling={false}
          textBreakStrategy="simple"
          style={{ fontSize: baseSize * scale, lineHeight: baseSize * scale * LINE_HEIGHT_RATIO }}
        >
          {splitHighlights(text, card.highlights ?? []).map((part, index) =>
            part.isHighlighted ? (
              <NativeText key={index} style={{ color: colors.danger }}>
                {part.text}
              </NativeText>
            ) : (
              part.text
            ),
          )}
        </ChineseText>
      ))}
    </View>
  );
}
