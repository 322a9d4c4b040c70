export const ANSWER_SET_IDS = ['have', 'can', 'is', 'need', 'allergen', 'allergyRequest'] as const;

export type AnswerSetId = (typeof ANSWER_SET_IDS)[number];

export interface Answer {
  zh: string;
  /** One or two words, for the button. */
  en: string;
  /** The sentence that tells the user what was answered. */
  meaning: string;
  severity: 'danger' | 'warning' | 'neutral';
}

const NOT_SURE: Answer = { zh: '不确定', en: 'Not sure', meaning: 'They aren’t sure.', severity: 'neutral' };

/** Mandarin has no general yes or no: an answer repeats the verb of the question, so each verb has a set. */
export const ANSWER_SETS: Record<AnswerSetId, readonly Answer[]> = {
  have: [...buildYesAndNo('有', '没有'), NOT_SURE],
  can: [...buildYesAndNo('可以', '不可以'), NOT_SURE],
  is: [...buildYesAndNo('是', '不是'), NOT_SURE],
  need: [...buildYesAndNo('需要', '不需要'), NOT_SURE],
  allergen: [
    { zh: '有', en: 'Yes', meaning: 'They say yes, it contains this.', severity: 'danger' },
    {
      zh: '没有',
      en: 'No',
      meaning: 'They say it doesn’t contain this. Shared woks, oil and sauces can still carry traces.',
      severity: 'neutral',
    },
    {
      ...NOT_SURE,
      meaning: 'They aren’t sure. Ask them to check with the cook, or choose something else.',
      severity: 'warning',
    },
  ],
  allergyRequest: [
    { zh: '可以', en: 'Yes', meaning: 'They say they can. Ask again when the food arrives.', severity: 'neutral' },
    { zh: '不可以', en: 'No', meaning: 'They say they can’t. It’s best to eat somewhere else.', severity: 'danger' },
    {
      ...NOT_SURE,
      meaning: 'They aren’t sure. Ask them to check with the cook, or eat somewhere else.',
      severity: 'warning',
    },
  ],
};

function buildYesAndNo(yesZh: string, noZh: string): Answer[] {
  return [
    { zh: yesZh, en: 'Yes', meaning: 'They say yes.', severity: 'neutral' },
    { zh: noZh, en: 'No', meaning: 'They say no.', severity: 'neutral' },
  ];
}
