import { EMPTY_MEDICAL_PROFILE, medicalProfileSchema } from './medicalProfile';

describe('medicalProfileSchema', () => {
  it('treats blank medicines as empty', () => {
    expect(medicalProfileSchema.parse({ ...EMPTY_MEDICAL_PROFILE, medicines: ' \n' })).toEqual(EMPTY_MEDICAL_PROFILE);
  });

  it.each([
    ['an unknown condition', { conditionIds: ['unknown'] }],
    ['an unknown drug', { drugAllergyIds: ['unknown'] }],
    ['medicines over 200 characters', { medicines: 'a'.repeat(201) }],
  ])('rejects %s', (_description, fields) => {
    expect(medicalProfileSchema.safeParse({ ...EMPTY_MEDICAL_PROFILE, ...fields }).success).toBe(false);
  });
});
