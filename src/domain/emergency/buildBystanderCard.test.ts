import { buildBystanderCard } from './buildBystanderCard';
import { EMERGENCY_SERVICES } from './emergencyServices';

describe('buildBystanderCard', () => {
  it.each(EMERGENCY_SERVICES)('asks to call $phoneNumber and give the location', ({ phoneNumber }) => {
    expect(buildBystanderCard(phoneNumber)).toEqual({
      zh: expect.stringMatching(new RegExp(`打${phoneNumber}.*位置`, 's')),
      en: expect.stringMatching(new RegExp(`${phoneNumber}.*where we are`)),
    });
  });
});
