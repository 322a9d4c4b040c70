import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { Column } from '../../components/Column';
import { Divider } from '../../components/Divider';
import { Text } from '../../components/Text';
import type { CardContent } from '../../domain/cards/cardContent';
import { spacing } from '../../theme/spacing';
import { FittedChineseText } from './FittedChineseText';

const FONT_SIZE_LIMITS = { min: 22, max: 76 };
/** The share of the window's height that the Chinese text may take. */
const CHINESE_HEIGHT_RATIO = 0.38;
const MAX_LARGE_ENGLISH_LENGTH = 140;

interface CardTextProps {
  card: CardContent;
  width: number;
  onChineseLayout: (event: LayoutChangeEvent) => void;
}

/** A card's large Chinese, with its pinyin and English below. */
export function CardText({ card, width, onChineseLayout }: CardTextProps) {
  const textBox = { width, height: useWindowDimensions().height * CHINESE_HEIGHT_RATIO };
  return (
    <>
      <Column gap="sm" onLayout={onChineseLayout} style={{ paddingTop: spacing.sm }}>
        <FittedChineseText card={card} box={textBox} limits={FONT_SIZE_LIMITS} isBalanced />
        {card.pinyin !== undefined && <Text color="primary">{card.pinyin}</Text>}
      </Column>
      {card.en !== '' && <Divider />}
      <Text variant={card.en.length > MAX_LARGE_ENGLISH_LENGTH ? 'body' : 'lead'} color="textSecondary">
        {card.en}
      </Text>
    </>
  );
}
