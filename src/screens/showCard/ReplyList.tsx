import MessageCircle from 'lucide-react-native/icons/message-circle';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Text } from '../../components/Text';
import type { Answer } from '../../domain/cards/answerSets';
import type { CardContent } from '../../domain/cards/cardContent';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/spacing';

/** From the most serious. */
const APPEARANCES = {
  danger: { icon: TriangleAlert, tone: 'dangerFill' },
  warning: { icon: TriangleAlert, tone: 'warning' },
  neutral: { icon: MessageCircle, tone: 'muted' },
} as const;

export interface Reply {
  card: CardContent;
  answer: Answer;
}

/** Tells the user in English what was answered, the most serious answer first. */
export function ReplyList({ replies }: { replies: readonly Reply[] }) {
  const styles = useStyles();
  const sortedReplies = Object.keys(APPEARANCES).flatMap(severity =>
    replies.filter(({ answer }) => answer.severity === severity),
  );
  return sortedReplies.map(({ card, answer }) => (
    <Card key={card.zh} isPadded={false} style={styles.card}>
      <Banner {...APPEARANCES[answer.severity]} text={`${answer.zh} · ${answer.en}`} />
      <Column gap="xs" style={styles.body}>
        <Text variant="rowTitle">{answer.meaning}</Text>
        {replies.length > 1 && <Text color="textSecondary">{card.en}</Text>}
      </Column>
    </Card>
  ));
}

const useStyles = createThemedStyles(colors => ({
  card: { backgroundColor: colors.background },
  body: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
