import type { AddressType } from '../address';
import type { Segment } from './splitBookingText';

const VENUE_WORDS: { type: AddressType; zh: string; en: string }[] = [
  {
    type: 'hotel',
    zh: '酒店|[宾賓旅][馆館]|[饭飯]店|客[栈棧]|民宿|旅舍|旅店|公寓|度假村|锦江之星|(?:汉庭|全季|如家|亚朵)(?!会员)',
    en: 'hotel|hostel|inn|resort|guest ?house|homestay|apartments?|suites|residences?|lodge|hilton|hyatt|marriott|sheraton|westin|kempinski|novotel|sofitel|ibis|intercontinental|crowne plaza|ritz-carlton|peninsula|shangri-la',
  },
  {
    type: 'restaurant',
    zh: '餐[厅廳馆]|[饭菜面茶]馆|酒[楼家]|食府|火锅店?|烤鸭店?|烧烤店?|小吃店?|咖啡[馆厅店]?',
    en: 'restaurant|cafe|bistro|hot ?pot|teahouse',
  },
  { type: 'office', zh: '公司|办事处|事务所|写字楼', en: 'ltd|office' },
];

const TYPE_PATTERNS = VENUE_WORDS.map(({ type, zh, en }) => ({
  type,
  pattern: new RegExp(`${zh}|\\b(?:${en})\\b`, 'i'),
}));
const CHINESE_NAME = new RegExp(
  `^(?:[^()]|\\([^()]{0,20}\\)){0,30}(?:(?:${VENUE_WORDS.map(({ zh }) => zh).join('|')})(?:[^()\\d ]{1,12}店)?(?: ?\\([^()]{1,30}\\)){0,2}|\\([^()]{1,30}店\\))`,
);
const CHINESE_LEAD_IN =
  /^.*(?:预[订定](?:成功|的|了)?|订[的了]|入住的?|光临|我们?住?在|住在|分享|推荐|发现了?|\d[日晚间]的?)/;
const CHINESE_NON_NAME =
  /^.{0,2}$|^(?:我们|联系|致电|查看|咨询|关于|前往|到达|抵达|这|那|该|本店|请|如需|如有|如果)|[您你吗]|携程|美团|点评|飞猪|去哪儿|华住会|^首旅如家$|地图|订单|详情|成功|确认|取消|[¥$]|\d[月晚间分条:]|营业|人均/;
const CAPITALISED_PHRASES =
  /(?:\b[A-Z\d]|\bibis)[\w'’.&-]*(?: (?:(?:by|on|of|the|and|&|-) ){0,2}\(?[A-Z][\w'’.&-]*\)?)+/g;
const ENGLISH_NON_NAME =
  /\b(?:booking|confirm\w*|reservation|details?|polic(?:y|ies)|voucher|info\w*|contact|call|message|your|this|view|dear|agoda|trip\.com)\b|^the \w+$/i;

/** Prefers a labelled name, then the first phrase that names a kind of venue. */
export function findName(segments: readonly Segment[], language: Segment['language']): string | undefined {
  const candidates = segments.filter(segment => segment.language === language);
  const extractName = language === 'zh' ? extractChineseName : extractEnglishName;
  return (
    candidates.find(({ field }) => field === 'name')?.text ??
    candidates
      .filter(({ field }) => field === null)
      .map((segment, index, unlabelled) => extractName(joinWrappedName(segment, unlabelled[index + 1])))
      .find(name => name !== undefined)
  );
}

/** A shared place has its name directly above its address, whatever kind of place it is. */
export function findHeading(precedingSegments: readonly Segment[]): string | undefined {
  return precedingSegments
    .slice(-4)
    .find(
      ({ field, language, text }) =>
        field === null &&
        language === 'zh' &&
        text.length <= 30 &&
        !CHINESE_NON_NAME.test(text) &&
        !/[我吧]|[明今]天|好的/.test(text),
    )?.text;
}

export function findAddressType(names: string, bookingText: string): AddressType | undefined {
  const isStay = /入住|离店|check-? ?(?:in|out)\b/i.test(bookingText);
  const isMeal = !isStay && /人均|\/人|订座|就餐|用餐|table for/i.test(bookingText);
  // 饭店 names both hotels and restaurants, so the rest of the text decides first.
  if (isMeal) {
    return 'restaurant';
  }
  return TYPE_PATTERNS.find(({ pattern }) => pattern.test(names))?.type ?? (isStay ? 'hotel' : undefined);
}

/** Joins a branch in brackets, or the last word of a name, that was wrapped to the next line. */
function joinWrappedName({ text, language }: Segment, next: Segment | undefined): string {
  const isWrapped =
    next?.boundary === 'line' && /^(?:大?[酒饭]?店|Hotel|[酒饭]?店?\(.*(?:店|Branch)\))$/.test(next.text);
  return isWrapped ? [text, next.text].join(language === 'zh' ? '' : ' ') : text;
}

function extractChineseName(text: string): string | undefined {
  const name = CHINESE_NAME.exec(text)?.[0].replace(CHINESE_LEAD_IN, '').trim();
  return name === undefined || CHINESE_NON_NAME.test(name) ? undefined : name;
}

function extractEnglishName(text: string): string | undefined {
  return text
    .replace(/^.*\bconfirm(?:ed|ation) - /i, '')
    .split(/\. (?=(?:We|Your?|Please|The|It|See|Thank)\b)/)
    .flatMap(sentence => sentence.match(CAPITALISED_PHRASES) ?? [])
    .find(phrase => !ENGLISH_NON_NAME.test(phrase) && TYPE_PATTERNS.some(({ pattern }) => pattern.test(phrase)));
}
