import type { Segment } from './splitBookingText';

export interface AddressMatch {
  text: string;
  /** The segments that the address was joined from. */
  segments: Segment[];
}

interface AddressRules {
  /** Kinds of address part. Unlabelled text needs two kinds to count as an address. */
  parts: RegExp[];
  /** Matches the rest of an address that was wrapped or has a comma in it. */
  continuation: RegExp;
  /** Matches dates, prices, venue names and prose. */
  exclusion: RegExp;
  /** The words of a sentence before the address, and button captions after it. */
  surroundingWords: RegExp;
  separators: Record<Segment['boundary'], string>;
}

const MAX_SEGMENT_COUNT = 5;

const RULES: Record<Segment['language'], AddressRules> = {
  zh: {
    parts: [
      /[\u3400-\u9fff]{2}[省市区區县縣]|香港|九龍|澳[门門]/,
      /[\u3400-\u9fff]{2}[镇鎮乡村]/,
      /[\u3400-\u9fff](?:[路街道巷]|胡同)|\d弄/,
      /[\d一二三四五六七八九十][号號](?![线線桌房])/,
      /大[厦廈]|[广廣][场場]|中心|小区|交[叉汇]|[\dA-Z][楼樓层室座栋]/,
    ],
    continuation:
      /[省市区區县镇村路街道巷弄楼樓层室座栋幢院厦侧]|(?:^|[\d一二三四五六七八九十])[号號]|胡同|单元|广场|中心|对面|[东西南北旁][边门]|[出路A-Z]口|\d米|^\(.*\)$|^[\u3400-\u9fff]$/,
    exclusion:
      /\d[月晚间]|\d元|[¥$]|订单|入住|离店|您|[床人准]房|^距|^[^\d]*(?:店|馆|餐厅|公司)$|(?:店|馆)\([^()]*\)$|\([^()]*店\)$|[榜评]|停车|营业/,
    surroundingWords:
      /^.{0,30}?(?:位于|(?:我们?|酒店|餐厅|公司|就|住)在|[带送]我[去到]|导航到|打车到|请到)|[ >]*(?:复制|导航|地图|查看地图)[ >]*$/g,
    separators: { stop: '', line: '', comma: '，', space: ' ' },
  },
  en: {
    parts: [
      /\b(?:road|rd|street|st|avenue|ave|lane|alley|boulevard|blvd|hutong|lu|jie|dajie|dadao)\b/i,
      /\b(?:district|county|province|town|village|china|hong kong|kowloon|maca[ou])\b/i,
      /(?:^|, |\bno\. ?|\bat )\d{1,5}[a-z]?(?:-\d{1,4})?,? ?[a-z]/i,
    ],
    continuation:
      /\b(?:[Rr]oad|Rd|[Ss]treet|Avenue|Lane|Hutong|[Dd]istrict|Area|County|Province|China|Building|Tower|Floor|Hong Kong|Kowloon)\b|^(?:[A-Z][a-z'’]+,? ){0,3}\d{6}$|^[A-Z][a-z'’]+(?:, [A-Z][a-z'’]+){1,3}$/,
    exclusion:
      /[¥$£€@]|\b(?:nights?|adults?|cny|rmb|usd|reviews?|walk|km|thank|booking|confirmed)\b|^[^\d,]*\b(?:hotel|hostel|inn|resort)\b[^\d,]*$/i,
    surroundingWords: /^.{0,60}?\b(?:located|are|is|us|me) (?:at|on) | (?:show|view|get) (?:on )?(?:map|directions)$/gi,
    separators: { stop: '', line: ', ', comma: ', ', space: ' ' },
  },
};

/** Prefers a labelled address, then the text with the most kinds of address part. */
export function findAddress(segments: readonly Segment[], language: Segment['language']): AddressMatch | null {
  const rules = RULES[language];
  let bestMatch = null;
  let bestPartCount = 1;
  for (const [index, segment] of segments.entries()) {
    const text = segment.text.replace(rules.surroundingWords, '');
    if (segment.language !== language || text === '') {
      continue;
    }
    const isLabelled =
      segment.field === 'address' &&
      (language === 'zh' || /[a-z],|\d,? [a-z]/i.test(segment.text) || countParts(segment.text, rules) > 0);
    const isCandidate = segment.field === null && countParts(segment.text, rules) > 0 && !rules.exclusion.test(text);
    if (!isLabelled && !isCandidate) {
      continue;
    }
    const match = joinSegments(segment, segments.slice(index + 1, index + MAX_SEGMENT_COUNT), rules);
    if (isLabelled) {
      return match;
    }
    const partCount = countParts(match.text, rules);
    if (partCount > bestPartCount) {
      bestMatch = match;
      bestPartCount = partCount;
    }
  }
  return bestMatch;
}

function countParts(text: string, { parts }: AddressRules): number {
  return parts.filter(pattern => pattern.test(text)).length;
}

function joinSegments(first: Segment, following: readonly Segment[], rules: AddressRules): AddressMatch {
  const segments = [first];
  let text = first.text.replace(rules.surroundingWords, '');
  for (const segment of following) {
    const isContinuation =
      segment.boundary !== 'stop' &&
      segment.language === first.language &&
      rules.continuation.test(segment.text) &&
      !rules.exclusion.test(segment.text) &&
      !startsNewAddress(segment.text, text);
    if (!isContinuation) {
      break;
    }
    const isMidPhrase = /^(?:Road|Street|Avenue|Lane|Hutong|District|Province)\b(?! \d)/.test(segment.text);
    text += (isMidPhrase ? ' ' : rules.separators[segment.boundary]) + segment.text;
    segments.push(segment);
  }
  return { text, segments };
}

/** A Chinese address runs from large to small, so a city or district can follow only a larger area. */
function startsNewAddress(text: string, previousText: string): boolean {
  return /^[\u3400-\u9fff]{1,4}[^园景小社校超\w(][省市区县]/.test(text) && !/(?:[省市区州郊]|中国)$/.test(previousText);
}
