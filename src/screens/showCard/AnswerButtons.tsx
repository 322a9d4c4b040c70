import MessageCircle from 'lucide-react-native/icons/message-circle';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { ChineseText } from '../../components/ChineseText';
import { Column } from '../../components/Column';
import { Grid } from '../../components/Grid';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { ANSWER_SETS, type Answer, type AnswerSetId } from '../../domain/cards/answerSets';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/spacing';

/** The other person taps an answer in Chinese, and its meaning takes the buttons' place in English. */
export function AnswerButtons({ answerSetId }: { answerSetId: AnswerSetId }) {
  const styles = useStyles();
  const { haptics } = useServices();
  const [chosenAnswer, setChosenAnswer] = useState<Answer | null>(null);
  useAnnouncement(chosenAnswer?.meaning);

  function chooseAnswer(answer: Answer) {
    haptics.playEffect(answer.severity === 'danger' ? 'alert' : 'tick');
    setChosenAnswer(answer);
  }

  if (chosenAnswer) {
    const { zh, en, meaning, severity } = chosenAnswer;
    const appearance =
      severity === 'neutral'
        ? ({ icon: MessageCircle, tone: 'muted' } as const)
        : { icon: TriangleAlert, tone: severity };
    return (
      <Notice {...appearance} title={`${zh} · ${en}`} message={meaning}>
        <Button label="Ask again" tone="surface" isCompact onPress={() => setChosenAnswer(null)} />
      </Notice>
    );
  }
  return (
    <Column gap="sm">
      <Text variant="caption" color="textSecondary">
        请点选 · Let them tap an answer
      </Text>
      <Grid columnCount={3} gap="sm">
        {ANSWER_SETS[answerSetId].map(answer => (
          <Touchable key={answer.zh} onPress={() => chooseAnswer(answer)} style={styles.answer}>
            <ChineseText variant="heading" maxFontSizeMultiplier={1.5}>
              {answer.zh}
            </ChineseText>
            <Text variant="caption" color="textSecondary">
              {answer.en}
            </Text>
          </Touchable>
        ))}
      </Grid>
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  answer: {
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
}));
