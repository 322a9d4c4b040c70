import { countIdeographs } from '../../menu/countIdeographs';
import { trimPunctuation } from '../../text/trimPunctuation';
import { removeLinks } from '../coordinates/parseMapLink';
import { readLabel, splitAtLabels, type BookingField } from './bookingLabels';

/** A phrase in one language. */
export interface Segment {
  text: string;
  language: 'zh' | 'en';
  /** From the label before the phrase, on the same line or the line above. */
  field: BookingField | null;
  /** What separates it from the previous segment. A value never continues across a `stop`. */
  boundary: 'stop' | 'line' | 'comma' | 'space';
}

// Longer phrases are prose. The cap also bounds the cost of every pattern that reads a segment.
const MAX_SEGMENT_LENGTH = 200;

const SENTENCE_ENDS = /[。;!?|【】「」『』《》“”"[\]]/;
const CONTENT_START = /[\w(+¥$£€\u00c0-\u024f\u3040-\u9fff]/;
const PICTOGRAPHS = /[\u2190-\u2bff]|\ufe0f|[\ud83c-\ud83e][\udc00-\udfff]/g;
// Replaced by a slash, so that a list of phone numbers stays in one segment.
const PHONE_LIST_SEPARATORS = /(\d{4})[,;] ?(?=\d[\d-]{6})(?!20\d\d-)/g;
// Shopping and delivery apps copy an address as a region and a street, each with its own label.
const REGION_AND_STREET = /所在地区 ?: ?(.{1,40})\n详细地址 ?: ?/;
const IDEOGRAPH_SPAN = /[\dA-Za-z]{0,10}[\u3400-\u9fff](?:.*[\u3400-\u9fff])?[\w-]{0,10}\)?/;
const ENGLISH_PHRASE = /[a-z]{2},? [a-z]{2}/i;

/** `text` must come from `normalizePastedText`. */
export function splitBookingText(text: string): Segment[] {
  const segments: Segment[] = [];
  let pendingField: BookingField | null = null;
  let previousLine = '';
  for (const line of listLines(text)) {
    const clauses = line.split(SENTENCE_ENDS).flatMap(splitAtLabels);
    const canContinue = previousLine !== '' && !SENTENCE_ENDS.test(previousLine.slice(-1));
    for (const [clauseIndex, clause] of clauses.entries()) {
      const contentIndex = clause.search(CONTENT_START);
      if (contentIndex === -1) {
        continue;
      }
      const content = clause.slice(contentIndex);
      const { field, value } = readLabel(content);
      const hasLabel = value !== content;
      const boundary = clauseIndex === 0 && canContinue && !hasLabel && pendingField === null ? 'line' : 'stop';
      segments.push(...splitClause(value, hasLabel ? field : pendingField, boundary));
      pendingField = value.trim() === '' ? field : null;
    }
    previousLine = line;
  }
  return segments;
}

function listLines(text: string): string[] {
  return removeLinks(text)
    .replace(PICTOGRAPHS, '')
    .replace(PHONE_LIST_SEPARATORS, '$1/')
    .replace(REGION_AND_STREET, '地址:$1')
    .replace(/\([^()\n]{0,40}\n[^()\n]{0,40}\)/g, bracket =>
      bracket.replace('\n', countIdeographs(bracket) > 0 ? '' : ' '),
    )
    .split('\n')
    .map(line => removeOcrSpacing(line.trim()));
}

/** Text recognition can put a space after every character or word. People put spaces only between phrases. */
function removeOcrSpacing(line: string): string {
  const tokens = line.split(' ');
  const characterCount = tokens.filter(token => /^[\u3400-\u9fff]:?$/.test(token)).length;
  const wordCount = tokens.filter(token => /^[\u3400-\u9fff]{2}$/.test(token)).length;
  const isSpaced = characterCount >= 2 || characterCount + wordCount >= Math.max(3, tokens.length / 2);
  return isSpaced ? line.replace(/([\u3400-\u9fff]) /g, '$1').replace(/ (?=[\u3400-\u9fff])/g, '') : line;
}

function splitClause(clause: string, field: BookingField | null, boundary: Segment['boundary']): Segment[] {
  return splitLanguages(clause)
    .flatMap((part): Segment[] =>
      countIdeographs(part) > 0
        ? splitChinesePhrases(trimPunctuation(part), field, boundary)
        : [{ text: trimPunctuation(part), language: 'en', field, boundary }],
    )
    .filter(({ text }) => text !== '' && text.length <= MAX_SEGMENT_LENGTH);
}

/** Separates "Lotus Hotel (莲花酒店)", but not the Latin letters inside a Chinese name or address. */
function splitLanguages(clause: string): string[] {
  const match = IDEOGRAPH_SPAN.exec(clause);
  if (match === null) {
    return [clause];
  }
  const before = clause.slice(0, match.index);
  const after = clause.slice(match.index + match[0].length);
  if (!ENGLISH_PHRASE.test(before) && !ENGLISH_PHRASE.test(after)) {
    return [clause];
  }
  return before.endsWith('(')
    ? [before.slice(0, -1), match[0].replace(/\)$/, ''), after]
    : [before, match[0], after.replace(/^ ?\((.*)\)$/, '$1')];
}

/** Splits at commas and before space-separated Chinese phrases, outside brackets. */
function splitChinesePhrases(text: string, field: BookingField | null, boundary: Segment['boundary']): Segment[] {
  let segment: Segment = { text: '', language: 'zh', field, boundary };
  const segments = [segment];
  let isInBrackets = false;
  for (const [index, character] of text.split('').entries()) {
    isInBrackets = character === '(' || (isInBrackets && character !== ')');
    const isPhraseSpace =
      character === ' ' &&
      segment.field === null &&
      /^(?:[\u3400-\u9fff]|\+|\d{3}[\d -]{5})/.test(text.slice(index + 1, index + 9));
    if (isInBrackets || (character !== ',' && !isPhraseSpace)) {
      segment.text += character;
    } else if (segment.text !== '') {
      segment = { text: '', language: 'zh', field: null, boundary: isPhraseSpace ? 'space' : 'comma' };
      segments.push(segment);
    }
  }
  return segments.map(phrase => ({ ...phrase, text: phrase.text.trim() }));
}
