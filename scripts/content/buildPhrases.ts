import path from 'node:path';
import { ANSWER_SETS } from '../../src/domain/cards/answerSets';
import { phraseSchema, type Phrase } from '../../src/domain/cards/phrase';
import { assertUnique } from './assertUnique';
import { ContentError } from './ContentError';
import { optionalCellSchema, readTable, type Located } from './readTable';

const rowSchema = phraseSchema
  .omit({ answerSetId: true })
  .extend({ answer_set: optionalCellSchema.pipe(phraseSchema.shape.answerSetId) })
  .transform(({ answer_set, ...row }) => ({ ...row, answerSetId: answer_set }));

/** Keeps the order of the rows, which is the order shown. */
export function buildPhrases(contentDirectory: string): Phrase[] {
  const phrases = readTable(path.join(contentDirectory, 'phrases.tsv'), rowSchema);
  assertUnique(phrases, 'id', phrase => [phrase.id]);
  assertUnique(phrases, 'phrase', phrase => [phrase.zh, phrase.en]);
  phrases.forEach(assertAnswerSetFits);
  return phrases;
}

function assertAnswerSetFits({ zh, answerSetId, location }: Located<Phrase>): void {
  const question = /[^。！？]*吗？$/.exec(zh)?.[0];
  if (answerSetId === null) {
    if (question !== undefined) {
      throw new ContentError(location, `yes/no question "${question}" has no answer_set`);
    }
  } else if (!ANSWER_SETS[answerSetId].some(answer => question?.includes(answer.zh))) {
    throw new ContentError(location, `answer_set "${answerSetId}" does not answer "${zh}"`);
  }
}
