import type { CardContent } from '../cards/cardContent';

export interface LostPassportStep {
  title: string;
  /** The office, as a maps app or a driver knows it. */
  placeZh: string;
  instruction: string;
  /** What to bring. */
  documents: string[];
  card: CardContent;
}

const PASSPORT_COPY = 'A copy or photo of your passport and visa, if you have one';
const PASSPORT_PHOTOS = 'Passport photos';
const ACCOMMODATION_RECORD = 'Your accommodation record (住宿登记表), from your hotel or the police';
const LOSS_CERTIFICATE = 'The loss certificate (护照报失证明)';

/** In order: each office asks for the document that the previous one issues. */
export const LOST_PASSPORT_STEPS: readonly LostPassportStep[] = [
  {
    title: 'Report it to the police',
    placeZh: '派出所',
    instruction: 'Go to the police station nearest to where you lost it, and ask for a report receipt.',
    documents: [PASSPORT_COPY, 'Any other photo ID', 'The name and address of where you’re staying'],
    card: {
      zh: '您好，我的护照丢了，我要报案。\n请给我开一份报案回执。',
      en: 'Hello, I’ve lost my passport and need to report it. Please give me a report receipt.',
    },
  },
  {
    title: 'Get a loss certificate',
    placeZh: '出入境管理局',
    instruction:
      'Take the receipt to the city’s exit-entry bureau. Call 12367, in English, for its address and opening hours.',
    documents: ['The police report receipt (报案回执)', PASSPORT_PHOTOS, PASSPORT_COPY, ACCOMMODATION_RECORD],
    card: {
      zh: '您好，我的护照丢了，已经在派出所报案。\n我想办理护照报失证明。',
      en: 'Hello, I’ve lost my passport and reported it to the police. I’d like to apply for a loss certificate.',
    },
  },
  {
    title: 'Go to your embassy or consulate',
    placeZh: '大使馆或领事馆',
    instruction:
      'Apply for a new passport or an emergency travel document. Contact them first, as you may need an appointment.',
    documents: [LOSS_CERTIFICATE, PASSPORT_PHOTOS, PASSPORT_COPY, 'Your travel bookings, and a way to pay the fee'],
    card: {
      zh: '您好，我的护照丢了，需要进使领馆补办证件。\n这是我的护照报失证明。',
      en: 'Hello, I’ve lost my passport and need to go into the embassy or consulate to replace it. This is my loss certificate.',
    },
  },
  {
    title: 'Get a new visa or exit permit',
    placeZh: '出入境管理局',
    instruction:
      'Return to the exit-entry bureau before you leave China, and allow one to two weeks. Some visa-free visitors can skip this step: call 12367 to ask.',
    documents: [
      'Your new passport or emergency travel document',
      LOSS_CERTIFICATE,
      PASSPORT_PHOTOS,
      ACCOMMODATION_RECORD,
    ],
    card: {
      zh: '您好，我原来的护照丢了，这是新证件。\n我想补办签证或办理出境手续。',
      en: 'Hello, I lost my passport and this is my new document. I’d like to apply for a replacement visa or an exit permit.',
    },
  },
];
