import { buildAddress } from '../../../test/support/records';
import { applyBooking } from './applyBooking';

const current = buildAddress({ coordinatesText: '31.2393, 121.4895', notes: 'Late check-in' });

it('drops the earlier venue’s coordinates and keeps the notes', () => {
  expect(applyBooking(current, { addressZh: '北京市东城区东长安街33号' })).toMatchObject({
    coordinatesText: '',
    notes: 'Late check-in',
  });
});

it('adds to the values of the same venue', () => {
  expect(applyBooking(current, { nameZh: current.nameZh, phone: '021-55500100' })).toEqual({
    ...current,
    phone: '021-55500100',
  });
});
