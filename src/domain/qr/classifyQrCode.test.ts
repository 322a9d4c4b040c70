import fc from 'fast-check';
import { classifyQrCode } from './classifyQrCode';

describe('payment codes', () => {
  it.each([
    ['wxp://f2f1sampleToken', 'WeChat Pay'],
    ['weixin://wxpay/bizpayurl?pr=sample', 'WeChat Pay'],
    ['ALIPAYS://platformapi/startapp?appId=1', 'Alipay'],
    [' HTTPS://QR.ALIPAY.COM./SAMPLE\n', 'Alipay'],
    ['https://render.alipay.com/p/s/i/?scheme=alipays%3A%2F%2Fsample', 'Alipay'],
    ['https://qr.95516.com:443/sample', 'UnionPay'],
    ['upwallet://native/codepay', 'UnionPay'],
    ['https://qr.alipay.hk/sample', 'Alipay'],
    ['https://render.alipay.com/p/income.html?qrcode=https://qr.alipay.hk/sample', 'Alipay'],
    ['\u200bwxp://f2f1sampleToken', 'WeChat Pay'],
    ['https://qr.alipay.com/sample\r\n谢谢惠顾', 'Alipay'],
  ])('names the wallet of %j', (raw, walletName) => {
    expect(classifyQrCode(raw)).toMatchObject({ kind: 'payment', wallet: { en: walletName }, isCustomerCode: false });
  });

  it.each(['151234567890123456', '301234567890123456789012', '6212345678901234567', 'hQVDUFYwMWFzYW1wbGU='])(
    'never opens the customer code %s',
    raw => {
      expect(classifyQrCode(raw)).toMatchObject({ kind: 'payment', isCustomerCode: true, openUrl: null });
    },
  );

  it('keeps the warning for a merchant code with an undecodable name', () => {
    expect(classifyQrCode('0002010102115802CN5902\ufffd\ufffd63041234')).toMatchObject({
      kind: 'payment',
      wallet: null,
    });
  });

  it('lower-cases the scheme and keeps the case of the token', () => {
    expect(classifyQrCode('WXP://f2fAbC')).toMatchObject({ openUrl: 'wxp://f2fAbC' });
  });

  it('masks the whole token', () => {
    fc.assert(
      fc.property(
        fc.constantFrom('wxp://', 'https://qr.alipay.com/', '13'),
        fc.stringMatching(/^\d{16}$/),
        (prefix, token) => {
          expect(classifyQrCode(prefix + token)).toMatchObject({
            maskedText: `${prefix.replace('https://', '')}••••••••`,
          });
        },
      ),
      { seed: 1 },
    );
  });
});

describe('links', () => {
  it.each([
    ['https://wx.tenpay.com.example.org/a', 'wx.tenpay.com.example.org'],
    ['https://wx.tenpay.com@example.org/a', 'example.org'],
    ['https://wx.tenpay.com／@example.org/a', 'example.org'],
    ['https://example.org\\@wx.tenpay.com/a', 'example.org'],
    ['https://wx.tenpay.com。example.org/a', 'wx.tenpay.com.example.org'],
    ['https://ex\u0430mple.org/', 'xn--exmple-4nf.org'],
    ['https://metropole.example.org/subway', 'metropole.example.org'],
  ])('shows the real host of %s', (raw, host) => {
    expect(classifyQrCode(raw)).toMatchObject({
      kind: 'url',
      host,
      openUrl: expect.stringContaining(`https://${host}/`),
    });
  });

  it.each([
    'https://www.12306.cn/',
    'https://samplemetro.example.org/',
    'https://www.chengdurail.com/',
    'http://c3x.me/?n=7',
  ])('reads %s as transit', raw => {
    expect(classifyQrCode(raw)).toMatchObject({ kind: 'transit', openUrl: raw });
  });

  it.each([
    ['http://example.org', { isSecure: false, isTableOrdering: false, requiredApp: null }],
    ['https://table.keruyun.com/7', { isSecure: true, isTableOrdering: true }],
    ['https://wxaurl.cn/sample', { requiredApp: 'WeChat' }],
    ['https://mp.weixin.qq.com/s/sample', { requiredApp: null }],
    ['https://ur.alipay.com/sample', { requiredApp: 'Alipay' }],
  ])('says how %s opens', (raw, expected) => {
    expect(classifyQrCode(raw)).toMatchObject(expected);
  });
});

describe('Wi-Fi codes', () => {
  it('gives an open network no password', () => {
    expect(classifyQrCode('wifi:s:Lobby;t:nopass;p:none;;')).toMatchObject({ networkName: 'Lobby', password: null });
  });

  it('removes the quotes that enclose a password', () => {
    expect(classifyQrCode('WIFI:S:Lobby;P:"tea house";;')).toMatchObject({ password: 'tea house' });
  });

  it('recovers any escaped name and password', () => {
    const escapeValue = value => value.replace(/[\\;,:"]/g, '\\$&');
    fc.assert(
      fc.property(fc.string({ minLength: 1 }), fc.string({ minLength: 1 }), (networkName, password) => {
        const raw = `WIFI:P:${escapeValue(password)};T:WPA;S:${escapeValue(networkName)};;`;
        expect(classifyQrCode(raw)).toEqual({ kind: 'wifi', raw, networkName, password });
      }),
      { seed: 1 },
    );
  });
});

it.each([
  'tel:110',
  'file:///menu.pdf',
  'weixin://dl/scan',
  'https://',
  'WIFI:T:WPA;;',
  '161234567890123456',
  '十二号桌',
])('reads %s as text that cannot be opened', raw => {
  expect(classifyQrCode(raw)).toEqual({ kind: 'text', raw });
});

it.each(['', ' \n', 'A\u0000\u0003', '\ufffd7'])('reads the empty or binary payload %j as unknown', raw => {
  expect(classifyQrCode(raw)).toEqual({ kind: 'unknown', raw });
});

it('opens only web and wallet schemes, whatever the payload', () => {
  const prefixes = fc.constantFrom('', 'https://', 'HTTP://a', 'wxp://', 'intent://', 'WIFI:');
  fc.assert(
    fc.property(prefixes, fc.string({ unit: 'binary' }), (prefix, rest) => {
      const code = classifyQrCode(prefix + rest);
      expect(('openUrl' in code && code.openUrl) || '').toMatch(/^(?:$|https?:|wxp:)/);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

it('treats a payment host with no scheme as payment', () => {
  expect(classifyQrCode('qr.alipay.com/fkx00000example').kind).toBe('payment');
});
