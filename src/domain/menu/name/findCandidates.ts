import type { MenuIndex } from '../buildMenuIndex';
import type { Term } from '../dictionary';
import { findPriceWordAfter } from '../findPriceWord';
import type { Segment } from './segment';

const NUMBER = /\d+(?:[.\-~/]\d+)*/y;
const LETTER = /[a-z]/;
const WORD_ENDING = /^(?:e?s)?(?![a-z])/;
// Shorter English words occur inside unrelated ones: "ham" in "chamomile", "egg" in "eggplant".
const MIN_EMBEDDED_WORD_LENGTH = 5;

/** Every dish, term and quantity in the normalised `text`, overlapping ones included, in order of `start`. */
export function findCandidates(text: string, menuIndex: MenuIndex): Segment[] {
  const { dishesByName, termsByName, maxNameLengthByPrefix } = menuIndex;
  const candidates: Segment[] = [];
  let numberEnd = 0;
  for (let start = 0; start < text.length; start++) {
    const maxEnd = start + (maxNameLengthByPrefix.get(text.slice(start, start + 2)) ?? 1);
    for (let end = start + 1; end <= maxEnd && end <= text.length; end++) {
      const zh = text.slice(start, end);
      const term = termsByName.get(zh);
      const dish = dishesByName.get(zh);
      if (term?.kind === 'english') {
        candidates.push(...matchEnglishWord(text, start, end, term));
      } else if (term || dish) {
        candidates.push({ kind: term?.kind ?? 'dish', zh, start, end, term, dish });
      }
    }
    NUMBER.lastIndex = start;
    if (start >= numberEnd && NUMBER.test(text)) {
      numberEnd = NUMBER.lastIndex;
      const unit = findPriceWordAfter(text, numberEnd, ['unit', 'measure'], menuIndex);
      for (const end of unit ? [numberEnd, numberEnd + unit.zh.length] : [numberEnd]) {
        candidates.push({ kind: 'quantity', zh: text.slice(start, end), start, end });
      }
    }
  }
  return candidates;
}

function matchEnglishWord(text: string, start: number, stemEnd: number, term: Term): Segment[] {
  const ending = WORD_ENDING.exec(text.slice(stemEnd, stemEnd + 3))?.[0];
  const isWholeWord = ending !== undefined && !LETTER.test(text.charAt(start - 1));
  const end = stemEnd + (ending?.length ?? 0);
  return isWholeWord || stemEnd - start >= MIN_EMBEDDED_WORD_LENGTH
    ? [{ kind: 'english', zh: text.slice(start, end), start, end, term }]
    : [];
}
