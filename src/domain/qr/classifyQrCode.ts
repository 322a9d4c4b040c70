import { parsePaymentCode } from './parsePaymentCode';
import { isInDomain, parseWebLink, type WebLink } from './parseWebLink';
import { parseWifiCode } from './parseWifiCode';
import type { QrCode, UrlCode } from './qrCode';

// Control characters other than tab and line breaks, and the replacement character of a failed decode.
const BINARY_CHARACTER = /[^\t\n\r -~\u00a0-\ufffc]/;
// A code that was made from pasted text can have invisible characters, and a caption on later lines.
const PASTE_ARTIFACTS = /\p{Cf}|\n[^]*/gu;

// China Railway, operators with no keyword in their name, and shared bikes.
const TRANSIT_DOMAINS = [
  '12306.cn',
  'szmc.net',
  'chengdurail.com',
  'bjbus.com',
  'mobike.com',
  't8.pub',
  'c3x.me',
  'hellobike.com',
  'dc.tt',
];
const TRANSIT_HOST_LABEL = /(?:metro|subway|mtr|transit|railway|ditie|gongjiao)\./;

const TABLE_ORDERING_DOMAINS = [
  'rms.meituan.com',
  'qrcode.dianping.com',
  'keruyun.com',
  'hualala.com',
  '2dfire.com',
  '2dfire.cn',
  'qmai.cn',
  'wx-kaci.shouqianba.com',
  'cscte.fuioupay.com',
];
const TABLE_ORDERING_PATH = new RegExp(`/(?:diancan|${encodeURIComponent('点餐')})(?:/|$)`, 'i');

const WECHAT_DOMAINS = ['weixin.qq.com', 'u.wechat.com', 'wxaurl.cn', 'wxmpurl.cn'];
const ALIPAY_HOSTS = ['ur.alipay.com', 'm.alipay.com'];

/** The first match wins: payment, transit, Wi-Fi, link, text. */
export function classifyQrCode(raw: string): QrCode {
  const text = raw.trim();

  // Before the binary check: a merchant name in another encoding must not remove the payment warning.
  const payment = parsePaymentCode(text.replace(PASTE_ARTIFACTS, '').trim());
  if (payment !== null) {
    return { kind: 'payment', raw, ...payment };
  }
  if (text === '' || BINARY_CHARACTER.test(text)) {
    return { kind: 'unknown', raw };
  }
  const link = parseWebLink(text);
  if (link === null) {
    const wifi = parseWifiCode(text);
    return wifi === null ? { kind: 'text', raw } : { kind: 'wifi', raw, ...wifi };
  }

  const { host, url: openUrl, isSecure } = link;
  if (TRANSIT_HOST_LABEL.test(host) || TRANSIT_DOMAINS.some(domain => isInDomain(host, domain))) {
    return { kind: 'transit', raw, host, openUrl };
  }
  const isTableOrdering =
    TABLE_ORDERING_PATH.test(link.path) || TABLE_ORDERING_DOMAINS.some(domain => isInDomain(host, domain));
  return { kind: 'url', raw, host, openUrl, isSecure, isTableOrdering, requiredApp: getRequiredApp(link) };
}

function getRequiredApp({ host, path }: WebLink): UrlCode['requiredApp'] {
  const isPublicArticle = host === 'mp.weixin.qq.com' && /^\/s(?:\/|$)/.test(path);
  if (!isPublicArticle && WECHAT_DOMAINS.some(domain => isInDomain(host, domain))) {
    return 'WeChat';
  }
  return ALIPAY_HOSTS.includes(host) ? 'Alipay' : null;
}
