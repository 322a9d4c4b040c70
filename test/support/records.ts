import { toAddressFormValues } from '../../src/domain/addresses/addressForm';

/** A recogniser result with one line of `texts` under another. */
export function buildRecognitionResult(...texts) {
  const lines = texts.map((text, index) => ({
    text,
    frame: { left: 40, top: 40 + 160 * index, width: 300, height: 40 },
  }));
  return { status: 'recognized', page: { width: 1000, height: 1400, lines } };
}

export function buildAddress(overrides = {}) {
  return {
    ...toAddressFormValues(undefined),
    nameEn: 'Peace Hotel',
    nameZh: '和平饭店',
    addressZh: '上海市黄浦区南京东路20号',
    ...overrides,
  };
}

export function buildOwnCard(overrides = {}) {
  return { zh: '请给我一杯热水。', en: 'Hot water, please', category: 'food', ...overrides };
}

export function buildContact(overrides = {}) {
  return { kind: 'insurance', name: 'My insurer', phone: '+44 20 7946 0000', notes: '', ...overrides };
}

export function buildCheckIn(overrides = {}) {
  return { cityId: 'chengdu', date: '2027-01-09', note: '', photoFileNames: [], pickedPhotoUris: [], ...overrides };
}
