import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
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
    return (
      <Text color="textSecondary" style={styles.message}>
        Translating…
      </Text>
    );
  }
  if (state.status === 'translated') {
    return <Text style={styles.message}>{`Machine translation: ${state.text}`}</Text>;
  }
  return (
    <>
      <TextButton label="Translate" icon={Languages} onPress={() => requestTranslation(backend.translator)} />
      {state.status === 'failed' && (
        <Text role="alert" variant="caption" color="warning" style={styles.message}>
          {state.text}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // A line of its own in the parent's wrapping row, aligned with the button's icon.
  message: { width: '100%', paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
});
