import { ownRateSchema } from './ownRateSchema';

it.each(['7.231', '7,231', '¥７.２３１０'])('reads %s as a decimal', rateText => {
  expect(ownRateSchema.parse({ rateText })).toEqual({ cnyPerUnit: '7.231' });
});

it.each([
  ['', 'Enter the rate as a number, such as 7.25.'],
  ['seven', 'Enter the rate as a number, such as 7.25.'],
  ['0.00', 'Enter a rate above zero.'],
  ['723', 'That’s too high. Enter the yuan you get for one unit.'],
])('refuses %j beside the field', (rateText, message) => {
  expect(ownRateSchema.safeParse({ rateText }).error.issues).toMatchObject([{ path: ['rateText'], message }]);
});
