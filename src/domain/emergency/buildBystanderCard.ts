import type { BilingualText } from '../cards/bilingualText';
import type { CardContent } from '../cards/cardContent';
import type { EmergencyNumber } from './emergencyServices';

const CALL_REQUESTS: Record<EmergencyNumber, BilingualText> = {
  '110': { zh: '请马上帮我打110报警！', en: 'Please call the police on 110 now.' },
  '120': { zh: '请马上帮我打120叫救护车！', en: 'Please call 120 for an ambulance now.' },
  '119': { zh: '着火了！请马上打119！', en: 'There’s a fire. Please call 119 now.' },
  '122': {
    zh: '出交通事故了！请帮我打122。如果有人受伤，请先打120。',
    en: 'There’s been a road accident. Please call 122. If anyone is hurt, call 120 first.',
  },
};

/** Asks someone else to make the call: the operator may speak no English, and a data-only eSIM may not connect. */
export function buildBystanderCard(phoneNumber: EmergencyNumber): CardContent {
  const { zh, en } = CALL_REQUESTS[phoneNumber];
  return {
    zh: `${zh}\n我不会说中文，请告诉接线员我们的具体位置。`,
    en: `${en} I don’t speak Chinese, so please tell the operator exactly where we are.`,
  };
}
