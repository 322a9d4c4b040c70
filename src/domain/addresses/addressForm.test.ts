import { getAddressTitle } from './address';
import { addressFormSchema, toAddressFormValues } from './addressForm';

const parseForm = values => addressFormSchema.safeParse({ ...toAddressFormValues(undefined), ...values });

it('reports every error at its own field at once', () => {
  const { error } = parseForm({ label: 'a'.repeat(61), phone: 'none', addressZh: ' ' });

  expect(error.issues.map(issue => issue.path.join()).sort()).toEqual(['addressZh', 'label', 'phone']);
});

it('explains a short link at the coordinates field', () => {
  expect(parseForm({ coordinatesText: 'https://surl.amap.com/sample' }).error.issues).toMatchObject([
    { path: ['coordinatesText'], message: expect.stringContaining('short link') },
  ]);
});

it('accepts coordinates alone, as GCJ-02 by default', () => {
  expect(parseForm({ coordinatesText: '121.49，31.24' }).data.coordinates).toEqual({
    lat: 31.24,
    lng: 121.49,
    coordinateSystem: 'gcj02',
  });
});

it('stores trimmed text with the extension in the notes', () => {
  expect(parseForm({ addressZh: ' 荷花路8号 ', phone: '(021) 63218888-12' }).data).toEqual({
    label: '',
    type: 'hotel',
    nameZh: '',
    addressZh: '荷花路8号',
    nameEn: '',
    addressEn: '',
    phone: '021 63218888',
    notes: 'Phone: extension 12',
    coordinates: null,
  });
});

it('saves an unedited address unchanged', () => {
  const { data } = parseForm({
    phone: '63218888转12',
    coordinatesText: `31°14'25"N 121°29'25"E`,
    coordinateSystem: 'wgs84',
  });

  expect(addressFormSchema.parse(toAddressFormValues({ id: 'a', ...data }))).toEqual(data);
});

it.each([
  [{ label: 'Home', nameEn: 'Lotus Hotel' }, 'Home'],
  [{ nameEn: 'Lotus Hotel', nameZh: '莲花酒店' }, 'Lotus Hotel'],
  [{ addressZh: '荷花路8号' }, '荷花路8号'],
  [{}, 'Hotel'],
])('titles an address saved with %j as %s', (values, expected) => {
  expect(getAddressTitle(parseForm({ coordinatesText: '31.2, 121.4', ...values }).data)).toBe(expected);
});
