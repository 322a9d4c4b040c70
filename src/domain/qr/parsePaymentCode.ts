import { parseWebLink } from './parseWebLink';
import type { PaymentCode, Wallet } from './qrCode';

const WECHAT_PAY = { en: 'WeChat Pay', zh: '微信支付' };
const ALIPAY = { en: 'Alipay', zh: '支付宝' };
const UNIONPAY = { en: 'UnionPay', zh: '银联' };
const DIGITAL_YUAN = { en: 'Digital yuan', zh: '数字人民币' };
const QQ_WALLET = { en: 'QQ Wallet', zh: 'QQ钱包' };
const MEITUAN_PAY = { en: 'Meituan Pay', zh: '美团支付' };
const JD_PAY = { en: 'JD Pay', zh: '京东支付' };

// Whole hosts, because payment companies serve menus from other hosts of the same domains.
const WALLET_BY_HOST = new Map<string, Wallet | null>([
  ['wx.tenpay.com', WECHAT_PAY],
  ['payapp.weixin.qq.com', WECHAT_PAY],
  ['payapp.wechatpay.cn', WECHAT_PAY],
  ['qr.alipay.com', ALIPAY],
  ['qr.alipay.hk', ALIPAY],
  ['mclient.alipay.com', ALIPAY],
  ['qr.95516.com', UNIONPAY],
  ['qr.pbcdci.cn', DIGITAL_YUAN],
  ['i.qianbao.qq.com', QQ_WALLET],
  ['qpay.qq.com', QQ_WALLET],
  ['mpay.meituan.com', MEITUAN_PAY],
  ['openpay.meituan.com', MEITUAN_PAY],
  ['h5pay.jd.com', JD_PAY],
  ['m.jdpay.com', JD_PAY],
  ['qr.chinaums.com', null],
  ['qr.shouqianba.com', null],
  ['m.wosai.cn', null],
  ['q.lakala.com', null],
  ['ibsbjstar.ccb.com.cn', null],
]);

// These hosts serve ordinary pages too, and launch the wallet when the query holds one of its links.
const ALIPAY_LAUNCHER_HOSTS = ['render.alipay.com', 'ds.alipay.com'];
const ALIPAY_LINK_PARAMETER = /[?&](?:scheme=alipay|qrcode=)/i;

const WALLET_SCHEMES = [
  { pattern: /^(?:wxp:\/\/|weixin:\/\/wxpay\/)/i, wallet: WECHAT_PAY },
  { pattern: /^alipay(?:s|qr|hk)?:\/\//i, wallet: ALIPAY },
  { pattern: /^upwallet:\/\//i, wallet: UNIONPAY },
];

const BARE_CODES = [
  { pattern: /^1[0-5]\d{16}$/, wallet: WECHAT_PAY, isCustomerCode: true },
  { pattern: /^(?:2[5-9]|30)\d{14,22}$/, wallet: ALIPAY, isCustomerCode: true },
  { pattern: /^62\d{17}$/, wallet: UNIONPAY, isCustomerCode: true },
  { pattern: /^01\d{17}$/, wallet: DIGITAL_YUAN, isCustomerCode: true },
  // EMVCo customer-presented: base64 of the format indicator CPV01.
  { pattern: /^hQVDUFYwM/, wallet: null, isCustomerCode: true },
  // EMVCo merchant-presented: the format indicator, then the next field's tag and length.
  { pattern: /^000201\d{4}.{10}/, wallet: null, isCustomerCode: false },
];

const LINK_WITHOUT_SCHEME = /^[a-z][a-z\d.-]*\//i;
const MASK = '••••••••';

/** `maskedText` keeps only the prefix that all such codes share. */
export function parsePaymentCode(text: string): Omit<PaymentCode, 'kind' | 'raw'> | null {
  const link = parseWebLink(LINK_WITHOUT_SCHEME.test(text) ? `https://${text}` : text);
  if (link !== null) {
    const isAlipayLauncher = ALIPAY_LAUNCHER_HOSTS.includes(link.host) && ALIPAY_LINK_PARAMETER.test(link.url);
    const wallet = isAlipayLauncher ? ALIPAY : WALLET_BY_HOST.get(link.host);
    return wallet === undefined
      ? null
      : { wallet, isCustomerCode: false, maskedText: `${link.host}/${MASK}`, openUrl: link.url };
  }

  const walletScheme = WALLET_SCHEMES.find(({ pattern }) => pattern.test(text));
  if (walletScheme !== undefined) {
    // Android matches schemes case-sensitively.
    const scheme = text.slice(0, text.indexOf(':')).toLowerCase();
    const openUrl = scheme + text.slice(scheme.length);
    return { wallet: walletScheme.wallet, isCustomerCode: false, maskedText: `${scheme}://${MASK}`, openUrl };
  }

  const bareCode = BARE_CODES.find(({ pattern }) => pattern.test(text));
  if (bareCode === undefined) {
    return null;
  }
  const { wallet, isCustomerCode } = bareCode;
  return { wallet, isCustomerCode, maskedText: text.slice(0, 2) + MASK, openUrl: null };
}
