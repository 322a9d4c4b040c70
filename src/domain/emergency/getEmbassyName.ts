import type { BilingualText } from '../cards/bilingualText';
import type { Country } from '../trip/country';

// prettier-ignore
const CODES_WITHOUT_EMBASSY = new Set([
  'CN', 'HK', 'MO', 'TW',
  // No diplomatic relations with China.
  'BT', 'BZ', 'EH', 'GT', 'HT', 'KN', 'LC', 'MH', 'PW', 'PY', 'SZ', 'TV', 'VA', 'VC', 'XK',
  // Territories and associated states, which another country's embassy serves.
  'AC', 'AI', 'AS', 'AW', 'AX', 'BL', 'BM', 'BQ', 'CC', 'CK', 'CW', 'CX', 'FK', 'FO', 'GF', 'GG', 'GI', 'GL', 'GP',
  'GU', 'IM', 'JE', 'KY', 'MF', 'MP', 'MQ', 'MS', 'NC', 'NF', 'NU', 'PF', 'PM', 'PN', 'PR', 'RE', 'SH', 'SJ', 'SX',
  'TA', 'TC', 'TK', 'VG', 'VI', 'WF', 'YT',
]);

const CODES_WITH_ARTICLE = new Set(['AE', 'BS', 'CF', 'DO', 'GB', 'GM', 'KM', 'MV', 'NL', 'PH', 'SB', 'US']);

/** The name of the embassy of `country` in China, or null when it has none. */
export function getEmbassyName({ code, nameEn, nameZh }: Country): BilingualText | null {
  if (CODES_WITHOUT_EMBASSY.has(code)) {
    return null;
  }
  const article = CODES_WITH_ARTICLE.has(code) ? 'the ' : '';
  return { en: `Embassy of ${article}${nameEn}`, zh: `${nameZh}驻华大使馆` };
}
