import { findMandarinLanguage } from './findMandarinLanguage';

it('prefers a mainland voice', () => {
  expect(findMandarinLanguage(['en-GB', 'zh-TW', 'zh-CN'])).toBe('zh-CN');
});

it.each(['zh', 'zh-TW', 'zh-Hans-CN', 'cmn-CN', 'zho-CHN'])('accepts %s as Mandarin', tag => {
  expect(findMandarinLanguage(['en-GB', tag])).toBe(tag);
});

it.each(['zh-HK', 'zh-Hant-HK', 'yue-CN'])('rejects %s, which is Cantonese', tag => {
  expect(findMandarinLanguage(['en-GB', tag])).toBeUndefined();
});
