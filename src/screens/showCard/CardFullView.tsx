import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import Sun from 'lucide-react-native/icons/sun';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { BackButton } from '../../components/BackButton';
import { Column } from '../../components/Column';
import { Divider } from '../../components/Divider';
import { ForcedColorScheme } from '../../components/ForcedColorScheme';
import { IconButton } from '../../components/IconButton';
import { Pager } from '../../components/Pager';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import { useCopyText } from '../../hooks/useCopyText';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useMaxBrightness } from '../../hooks/useMaxBrightness';
import { usePageIndex } from '../../hooks/usePageIndex';
import { useSpeakMandarin } from '../../hooks/useSpeakMandarin';
import { spacing } from '../../theme/spacing';
import type { CardDeck, DeckCard } from '../routes';
import { AnswerButtons } from './AnswerButtons';
import { FittedChineseText } from './FittedChineseText';

const FONT_SIZE_LIMITS = { min: 24, max: 76 };
/** The share of the scrolling area that the Chinese text may take. */
const CHINESE_HEIGHT_RATIO = 0.52;
const MAX_LARGE_ENGLISH_LENGTH = 140;

interface CardFullViewProps extends CardDeck {
  renderAction: (card: DeckCard) => ReactNode;
}

export const CardFullView = observer(function CardFullView({
  cards,
  initialIndex = 0,
  renderAction,
}: CardFullViewProps) {
  const navigation = useNavigation();
  const copyText = useCopyText();
  const speakMandarin = useSpeakMandarin();
  const { size, onLayout } = useLayoutSize();
  const [index, stepIndex] = usePageIndex(initialIndex, cards.length);
  useMaxBrightness();
  const card = cards[index];
  if (!card) {
    return null;
  }

  const chineseText = [card.leadZh, card.titleZh, card.zh].filter(Boolean).join('\n');
  const textBox = { width: size.width - 2 * spacing.lg, height: size.height * CHINESE_HEIGHT_RATIO };
  const title =
    cards.length > 1 ? (
      <Pager index={index} count={cards.length} onStep={stepIndex} />
    ) : (
      <Tag icon={Sun} label="Full brightness" />
    );
  const footer = (
    <Row justify="space-evenly">
      <IconButton icon={Copy} label="Copy" tone="muted" isLabelVisible onPress={() => copyText(chineseText)} />
      <IconButton icon={Volume2} label="Speak" tone="muted" isLabelVisible onPress={() => speakMandarin(chineseText)} />
      <IconButton
        icon={RotateCwSquare}
        label="Rotate"
        tone="muted"
        isLabelVisible
        onPress={() => navigation.navigate('DriverMode', { cards, initialIndex: index })}
      />
    </Row>
  );
  return (
    <ForcedColorScheme scheme="light">
      <Screen
        background="surface"
        isScrollable={false}
        topBar={
          <TopBar leading={<BackButton appearance="close" tone="muted" />} title={title} actions={renderAction(card)} />
        }
        footer={footer}
      >
        <Column flex={1} onLayout={onLayout}>
          <ScrollContent key={chineseText}>
            <Column gap="sm" style={{ paddingTop: spacing.md }}>
              <FittedChineseText card={card} box={textBox} limits={FONT_SIZE_LIMITS} isBalanced />
              {card.pinyin !== undefined && <Text color="primary">{card.pinyin}</Text>}
            </Column>
            {card.en !== '' && <Divider />}
            <Text variant={card.en.length > MAX_LARGE_ENGLISH_LENGTH ? 'body' : 'lead'} color="textSecondary">
              {card.en}
            </Text>
            {card.answerSetId && <AnswerButtons answerSetId={card.answerSetId} />}
          </ScrollContent>
        </Column>
      </Screen>
    </ForcedColorScheme>
  );
});
