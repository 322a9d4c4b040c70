const DIGITS = '零一二三四五六七八九';
const MULTIPLIERS: Record<string, number> = { 十: 10, 百: 100, 千: 1000 };

const DIGIT = '[一二两三四五六七八九]';
// Lets a search skip every other character in one step.
const NUMERAL_AHEAD = '(?=[一二两三四五六七八九十])';
const COMPOUND_NUMBER = `(?=十|${DIGIT}[十百千])(?:${DIGIT}千零?)?(?:${DIGIT}百零?)?(?:${DIGIT}?十)?${DIGIT}?`;
// Before more of a name, one digit is part of it: 三元牛奶.
const LONE_DIGIT = `${DIGIT}(?<!${DIGIT}.)(?=块钱|元(?:${DIGIT}|每|(?![\u3400-\u9fff])))`;

/** A price in Chinese numerals, with its currency: 三十八元, 两块钱, 八元五角. */
export const CHINESE_AMOUNT_PATTERN = new RegExp(
  `${NUMERAL_AHEAD}(?:${COMPOUND_NUMBER}|${LONE_DIGIT})(?:元|块钱)(?:${DIGIT}[角毛])?`,
);

/** Yuan as a decimal string, for `text` that matches `CHINESE_AMOUNT_PATTERN`. */
export function parseChineseAmount(text: string): string {
  const [yuanText = '', jiaoText] = text.replaceAll('两', '二').split(/元|块钱/);
  let yuan = 0;
  let digit = 0;
  // A last digit has the next lower multiplier: 一百二 is 120, and 一百零二 is 102.
  let impliedMultiplier = 1;
  for (const character of yuanText) {
    const multiplier = MULTIPLIERS[character];
    if (multiplier) {
      yuan += Math.max(digit, 1) * multiplier;
      digit = 0;
      impliedMultiplier = multiplier / 10;
    } else if (character === '零') {
      impliedMultiplier = 1;
    } else {
      digit = DIGITS.indexOf(character);
    }
  }
  yuan += digit * impliedMultiplier;
  return jiaoText ? `${yuan}.${DIGITS.indexOf(jiaoText.charAt(0))}` : String(yuan);
}
