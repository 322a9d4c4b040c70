/** `other` marks a value that must not be used: a booking number, a date, a price or the guest's own details. */
export type BookingField = 'name' | 'address' | 'phone' | 'other';

export const REFERENCE_LABEL =
  '(?:booking|confirmation|reservation|order|itinerary|reference) ?(?:number|no\\.?|id|code|reference|ref\\.?|#)|(?:订单|訂單|确认|预订)(?:编号|編號|号码|号|號|码)';

const LABELS: [BookingField, string][] = [
  ['other', REFERENCE_LABEL],
  [
    'other',
    'pin(?: code)?|fax|e-?mail(?: address)?|check-?(?:in|out)|total(?: price)?|price|room type|(?:lead )?guests?(?! ?house)',
  ],
  ['other', '(?:guest|your|billing|registered|first|last|full) (?:names?|address|(?:phone|mobile)(?: number)?)'],
  ['other', 'customer (?:service|support|care)(?: (?:phone|number|hotline))?'],
  [
    'other',
    '(?:客服|投诉|入住人|预订人|住客|客人)(?:电话|热线|手机号?|姓名)?|传真|邮箱(?:地址)?|邮编|房型|总价|验证码|密码',
  ],
  [
    'name',
    '(?:hotel|property|restaurant|company|chinese|english) name|(?:酒店|商户|餐厅|公司|中文|英文)?名[称稱]|店名',
  ],
  [
    'address',
    '(?:(?:hotel|property|chinese|local) )?address(?: in (?:chinese|(?:the )?local language)| \\([a-z ]{1,20}\\))?|location|addr?\\.?(?= ?:)',
  ],
  ['address', '(?:酒店|商户|商家|门店|餐厅|公司|详细|中文|英文)?地址|(?:位置|地点)(?= ?:)'],
  ['phone', '(?:(?:hotel|property) )?(?:telephone|phone|tel\\.?|mobile|contact)(?: number| no\\.?)?'],
  ['phone', '(?:酒店|商户|商家|门店|餐厅|公司)?(?:前台|联系|订座)?(?:电话|電話)(?:号码)?|联系方式|手机号?'],
  // Without a colon these words are part of a name.
  ['name', '(?:hotel|property|restaurant|company|酒店|餐厅|公司)(?= ?:)'],
];

const LEADING_LABELS = LABELS.map(([field, source]) => ({
  field,
  pattern: new RegExp(`^(?:${source})(?![a-z])(?: is\\b|[是为在])? ?:? ?`, 'i'),
}));
const UNKNOWN_LABEL = /^[^:\d]{1,30}: ?/;

const INLINE_SOURCE = LABELS.slice(0, -1)
  .map(([, source]) => source)
  .join('|');
const INLINE_LABELS = new RegExp(`(?:\\b|(?=[\\u3400-\\u9fff]))(?:${INLINE_SOURCE})(?= ?[:+\\d是为])`, 'gi');

/** Splits before each label, so that every part starts with at most one. */
export function splitAtLabels(text: string): string[] {
  // In 莲花酒店地址 the word 酒店 ends the name and does not start the label.
  return text
    .replace(INLINE_LABELS, '\n$&')
    .replace(/([\u3400-\u9fff])\n(酒店|餐厅|公司)/g, '$1$2\n')
    .split('\n');
}

/** Separates a leading label from its value. An unknown label is removed and gives no field. */
export function readLabel(text: string): { field: BookingField | null; value: string } {
  const label = LEADING_LABELS.find(({ pattern }) => pattern.test(text));
  return { field: label?.field ?? null, value: text.replace(label?.pattern ?? UNKNOWN_LABEL, '') };
}
