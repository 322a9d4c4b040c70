import { useEffect } from 'react';
import { useServices } from './useServices';
import { useShowToast } from './useShowToast';

const FAILURE_MESSAGES = {
  noVoice: 'This phone has no Mandarin voice. Add Chinese in your phone’s speech settings.',
  failed: 'Speech did not start. Show the text instead.',
};

/** Speech stops when the component unmounts. */
export function useSpeakMandarin(): (text: string) => void {
  const { speech } = useServices();
  const showToast = useShowToast();
  useEffect(() => () => speech.stopSpeaking(), [speech]);

  async function speakText(text: string) {
    const outcome = await speech.speakMandarin(text);
    if (outcome !== 'started') {
      showToast({ kind: 'failure', message: FAILURE_MESSAGES[outcome] });
    }
  }

  return text => void speakText(text);
}
