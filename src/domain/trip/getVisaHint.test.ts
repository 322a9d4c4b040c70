import { getVisaHint } from './getVisaHint';
import { DEFAULT_TRIP } from './trip';

const rules = [
  { kind: 'visa_free', dayCount: 30, countryCodes: ['FR'], checkedOn: '2026-12-02', validUntil: '2027-06-30' },
  { kind: 'transit', dayCount: 10, countryCodes: ['FR', 'US'], checkedOn: '2026-12-02', validUntil: null },
];

it.each([
  [{ nationality: 'FR' }, 'visa-free stays of up to 30 days'],
  [{ nationality: 'FR', type: 'student' }, 'does not cover study'],
  [{ nationality: 'FR', type: 'nomad' }, 'no nomad visa'],
  [{ nationality: 'FR', arrivalDate: '2027-02-01', departureDate: '2027-03-15' }, 'longer than the 30 visa-free days'],
  [{ nationality: 'US' }, '240-hour visa-free transit'],
  [{ nationality: 'IN', type: 'business' }, 'business (M) visa'],
])('for %j says "%s"', (answers, expectedText) => {
  expect(getVisaHint({ ...DEFAULT_TRIP, ...answers }, rules, '2027-01-09').message).toContain(expectedText);
});

it.each([
  ['the scheme ends before the arrival', { nationality: 'FR', arrivalDate: '2027-07-01' }, '2027-01-09'],
  ['the rules were checked over a year ago', { nationality: 'US' }, '2027-12-03'],
  ['the passport enters under a permit', { nationality: 'HK' }, '2027-01-09'],
])('has no hint when %s', (_reason, answers, today) => {
  expect(getVisaHint({ ...DEFAULT_TRIP, ...answers }, rules, today)).toBeNull();
});
