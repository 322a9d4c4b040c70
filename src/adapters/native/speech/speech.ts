import SpeechEngine, { type VoiceOptions } from '@mhpdev/react-native-speech';
import { Platform, type CodegenTypes, type EventSubscription } from 'react-native';
import type { Speech } from '../../../services/Speech';
import { awaitWithTimeout } from '../awaitWithTimeout';
import { findMandarinLanguage } from './findMandarinLanguage';

// The library types its events through a path that React Native no longer exports.
type UtteranceEvents = Record<'onStart' | 'onStopped' | 'onError', CodegenTypes.EventEmitter<unknown>>;

const START_TIMEOUT_MILLISECONDS = 8000;
// A little below the normal rate, which is 0.5 on iOS and 1 on Android.
const VOICE_OPTIONS: VoiceOptions = { rate: Platform.OS === 'ios' ? 0.45 : 0.9, silentMode: 'ignore' };

export const speech: Speech = {
  async speakMandarin(text) {
    try {
      // Android ignores a language that it has no voice for, and would read the text in the phone's language.
      const voices = await SpeechEngine.getAvailableVoices();
      const language = findMandarinLanguage(voices.map(voice => voice.language));
      if (!language) {
        return 'noVoice';
      }
      await SpeechEngine.stop();
      await startUtterance(text, language);
      return 'started';
    } catch {
      return 'failed';
    }
  },
  stopSpeaking() {
    // `stop` rejects only when the engine did not start, and then nothing is being spoken.
    SpeechEngine.stop().catch(() => {});
  },
};

/** `speak` only queues the text. A voice that is listed but not downloaded fails later, through `onError`. */
async function startUtterance(text: string, language: string): Promise<void> {
  const events: UtteranceEvents = SpeechEngine;
  const subscriptions: EventSubscription[] = [];
  const start = new Promise((resolve, reject) => {
    subscriptions.push(events.onStart(resolve), events.onStopped(resolve), events.onError(reject));
    SpeechEngine.speak(text, { ...VOICE_OPTIONS, language }).catch(reject);
  });
  try {
    await awaitWithTimeout(start, START_TIMEOUT_MILLISECONDS);
  } finally {
    subscriptions.forEach(subscription => subscription.remove());
  }
}
