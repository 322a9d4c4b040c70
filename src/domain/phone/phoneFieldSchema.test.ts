import { phoneFieldSchema } from './phoneFieldSchema';

it.each(['', '110', 'Desk 021-63218888转12'])('accepts %j as typed', text => {
  expect(phoneFieldSchema.parse(text)).toBe(text);
});

it.each([
  ['63218888/63219999', '2 numbers'],
  ['1234567890123456', 'at most 15 digits'],
  ['12', 'too short'],
  ['ask at the desk', 'in digits'],
  ['1'.repeat(201), '200 characters'],
])('names the cause of refusing %s', (text, cause) => {
  expect(phoneFieldSchema.safeParse(text).error?.issues).toMatchObject([{ message: expect.stringContaining(cause) }]);
});
