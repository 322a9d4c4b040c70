import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Sun from 'lucide-react-native/icons/sun';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement, type ReactNode } from 'react';
import { BackButton } from '../../components/BackButton';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { ForcedColorScheme } from '../../components/ForcedColorScheme';
import { Pager } from '../../components/Pager';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useMaxBrightness } from '../../hooks/useMaxBrightness';
import { usePageIndex } from '../../hooks/usePageIndex';
import { spacing } from '../../theme/spacing';
import type { CardDeck, DeckCard } from '../routes';
import { AnswerButtons } from './AnswerButtons';
import { CardActions } from './CardActions';
import { CardText } from './CardText';
import { ReplyList, type Reply } from './ReplyList';

interface CardFullViewProps extends CardDeck {
  /** Replaces the brightness tag above a single card. */
  title?: ReactElement;
  renderAction: (card: DeckCard) => ReactNode;
}

export const CardFullView = observer(function CardFullView(props: CardFullViewProps) {
  const { cards, initialIndex = 0, isQuestionnaire = false, title, renderAction } = props;
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const scrollArea = useLayoutSize();
  const chineseArea = useLayoutSize();
  const [index, stepIndex] = usePageIndex(initialIndex, cards.length);
  const [replies, setReplies] = useState<Reply[]>([]);
  useMaxBrightness();
  const card = cards[index];
  if (!card) {
    return null;
  }

  const chineseText = [card.leadZh, card.titleZh, card.zh].filter(Boolean).join('\n');
  const currentReply = replies.find(reply => reply.card.zh === card.zh);
  const remainingCount = isQuestionnaire ? cards.length - 1 - index : 0;
  const brightnessTag = isLargeText ? undefined : <Tag icon={Sun} label="Full brightness" />;
  const topBar = (
    <TopBar
      leading={<BackButton appearance="close" tone="muted" />}
      title={
        cards.length > 1 ? <Pager index={index} count={cards.length} onStep={stepIndex} /> : (title ?? brightnessTag)
      }
      actions={renderAction(card)}
    />
  );
  const footer = (
    <Column gap="md">
      {chineseArea.size.height > scrollArea.size.height && (
        <Text variant="label" color="warning" align="center" maxFontSizeMultiplier={1.2}>
          ↓ 下面还有内容 · Scroll for more
        </Text>
      )}
      {card.answerSetId && (
        <AnswerButtons
          answerSetId={card.answerSetId}
          prompt={
            isQuestionnaire && cards.length > 1
              ? `请点选（第${index + 1}题，共${cards.length}题）· Let them tap`
              : '请点选 · Let them tap an answer'
          }
          chosenAnswer={currentReply?.answer}
          onAnswer={answer => setReplies([...replies.filter(reply => reply !== currentReply), { card, answer }])}
        />
      )}
      <CardActions
        chineseText={chineseText}
        onRotate={() => navigation.navigate('DriverMode', { cards, initialIndex: index })}
      />
    </Column>
  );

  return (
    <ForcedColorScheme scheme="light">
      <Screen background="surface" isScrollable={false} topBar={topBar} footer={footer}>
        <Column flex={1} onLayout={scrollArea.onLayout}>
          {/* The key scrolls to the top for each new card or answer. */}
          <ScrollContent key={[chineseText, currentReply?.answer.zh].join()}>
            {currentReply && remainingCount > 0 && (
              <Button
                label={`还有${remainingCount}个问题，请点这里\nNext question`}
                icon={ArrowRight}
                onPress={() => stepIndex(1)}
              />
            )}
            {currentReply && <ReplyList replies={isQuestionnaire ? replies : [currentReply]} />}
            <CardText
              card={card}
              width={scrollArea.size.width - 2 * spacing.lg}
              onChineseLayout={chineseArea.onLayout}
            />
            {!currentReply && isQuestionnaire && <ReplyList replies={replies} />}
          </ScrollContent>
        </Column>
      </Screen>
    </ForcedColorScheme>
  );
});
