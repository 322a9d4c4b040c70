import { ChineseText } from '../../components/ChineseText';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { ANSWER_SETS, type Answer, type AnswerSetId } from '../../domain/cards/answerSets';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/spacing';

/** The reader is not the phone's owner, and the three buttons must fit one row. */
const MAX_FONT_SCALE = 1.25;

interface AnswerButtonsProps {
  answerSetId: AnswerSetId;
  prompt: string;
  chosenAnswer: Answer | undefined;
  onAnswer: (answer: Answer) => void;
}

/** The answers in Chinese, for the other person to tap. */
export function AnswerButtons({ answerSetId, prompt, chosenAnswer, onAnswer }: AnswerButtonsProps) {
  const styles = useStyles();
  const { haptics } = useServices();
  useAnnouncement(chosenAnswer?.meaning);

  function chooseAnswer(answer: Answer) {
    haptics.playEffect(answer.severity === 'danger' ? 'alert' : 'tick');
    onAnswer(answer);
  }

  return (
    <Column gap="sm">
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {prompt}
      </Text>
      <Row align="stretch">
        {ANSWER_SETS[answerSetId].map(answer => (
          <Touchable
            key={answer.zh}
            onPress={() => chooseAnswer(answer)}
            style={[styles.answer, answer === chosenAnswer && styles.chosenAnswer]}
          >
            <ChineseText variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {answer.zh}
            </ChineseText>
            <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {answer.en}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  answer: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  chosenAnswer: { borderColor: colors.text, backgroundColor: colors.surfaceMuted },
}));
