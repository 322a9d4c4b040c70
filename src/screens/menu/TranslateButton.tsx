import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { countCharacters } from '../../domain/text/createTextSchema';
import { MAX_TRANSLATION_LENGTH } from '../../domain/translation/translation';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import type { Translator } from '../../services/Backend';
import { spacing } from '../../theme/spacing';

type TranslationState = { status: 'idle' | 'pending' } | { status: 'translated' | 'failed'; text: string };

/** Sends `text` to the backend on request. The answer is only shown: it never changes a warning. */
export function TranslateButton({ text }: { text: string }) {
  const { backend } = useServices();
  const [state, setState] = useState<TranslationState>({ status: 'idle' });
  useAnnouncement('text' in state ? state.text : undefined);

  function requestTranslation(translator: Translator) {
    if (countCharacters(text) > MAX_TRANSLATION_LENGTH) {
      setState({
        status: 'failed',
        text: `Only lines of up to ${MAX_TRANSLATION_LENGTH} characters can be translated`,
      });
      return;
    }
    setState({ status: 'pending' });
    translator.translateText(text).then(
      translation => setState({ status: 'translated', text: translation }),
      () => setState({ status: 'failed', text: 'Translation unavailable offline' }),
    );
  }

  if (!backend) {
    return null;
  }
  if (state.status === 'pending') {
    return <Text color="textSecondary">Translating…</Text>;
  }
  if (state.status === 'translated') {
    return <Text>{`Machine translation: ${state.text}`}</Text>;
  }
  return (
    <Row canWrap style={styles.row}>
      <TextButton label="Translate" icon={Languages} onPress={() => requestTranslation(backend.translator)} />
      {state.status === 'failed' && (
        <Text role="alert" variant="caption" color="warning" style={styles.message}>
          {state.text}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Lines the button's icon up with the text above it.
  row: { marginLeft: -spacing.xs, rowGap: 0 },
  message: { flexShrink: 1 },
});
