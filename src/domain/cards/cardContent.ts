import type { AnswerSetId } from './answerSets';

/** What a card shows to another person. Plain JSON, so that it can be a route parameter. */
export interface CardContent {
  /** A small opening line. */
  leadZh?: string;
  /** The name of a place, larger than `zh`. */
  titleZh?: string;
  /** May contain newlines, as may `en`. */
  zh: string;
  en: string;
  pinyin?: string;
  /** Substrings of `zh` that are shown in red. Allergens only. */
  highlights?: string[];
  answerSetId?: AnswerSetId;
}
