import { getEmbassyName } from './getEmbassyName';

const FRANCE = { code: 'FR', nameEn: 'France', nameZh: '法国', currencyCode: 'EUR', aliases: [] };

describe('getEmbassyName', () => {
  it('names the embassy in both languages', () => {
    expect(getEmbassyName(FRANCE)).toEqual({ en: 'Embassy of France', zh: '法国驻华大使馆' });
  });

  it('adds the article that a name needs', () => {
    expect(getEmbassyName({ ...FRANCE, code: 'GB', nameEn: 'United Kingdom' })?.en).toBe(
      'Embassy of the United Kingdom',
    );
  });

  it.each(['CN', 'HK', 'MO', 'TW', 'PR', 'BT'])('returns null for %s, which has no embassy in China', code => {
    expect(getEmbassyName({ ...FRANCE, code })).toBeNull();
  });
});
