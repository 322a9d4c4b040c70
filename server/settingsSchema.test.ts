/** @jest-environment node */
import { settingsSchema } from './settingsSchema';

it('has no default upstream', () => {
  expect(settingsSchema.parse({})).toEqual({ PORT: 3000 });
});

it('accepts a container host name with a trailing slash', () => {
  expect(settingsSchema.parse({ FRANKFURTER_URL: 'http://rates:8080/' }).FRANKFURTER_URL).toBe('http://rates:8080');
});

it('names a variable whose address has no scheme', () => {
  expect(() => settingsSchema.parse({ FRANKFURTER_URL: 'rates:8080' })).toThrow('FRANKFURTER_URL');
});
