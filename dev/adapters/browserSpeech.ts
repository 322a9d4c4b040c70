import type { Speech } from '../../src/services/Speech';

export const browserSpeech: Speech = {
  async speakMandarin(text) {
    const voice = speechSynthesis.getVoices().find(({ lang, localService }) => lang === 'zh-CN' && localService);
    if (!voice) {
      return 'noVoice';
    }
    speechSynthesis.cancel();
    speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), { voice }));
    return 'started';
  },
  stopSpeaking: () => speechSynthesis.cancel(),
};
