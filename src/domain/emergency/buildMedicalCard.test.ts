import type { AllergenId } from '../allergens/allergen';
import { DEFAULT_ALLERGY_CARD_OPTIONS } from '../cards/allergyCardOptions';
import { buildMedicalCard } from './buildMedicalCard';
import { EMPTY_MEDICAL_PROFILE, type MedicalProfile } from './medicalProfile';

function buildCard(
  profile: Partial<MedicalProfile>,
  allergenIds: AllergenId[] = [],
  options = DEFAULT_ALLERGY_CARD_OPTIONS,
) {
  return buildMedicalCard({ ...EMPTY_MEDICAL_PROFILE, ...profile }, { allergenIds, dietId: null }, options);
}

describe('buildMedicalCard', () => {
  it('returns null for an empty profile', () => {
    expect(buildCard({}, ['peanut'])).toBeNull();
  });

  it('has a line for each filled field only, in both languages', () => {
    expect(buildCard({ conditionIds: ['asthma', 'epilepsy'], medicines: 'Salbutamol' })).toMatchObject({
      zh: '健康状况：哮喘、癫痫\n目前用药：Salbutamol',
      en: 'Conditions: Asthma, Epilepsy\nMedicines: Salbutamol',
    });
  });

  it.each([
    ['AB-', '血型：AB型，Rh阴性'],
    ['O+', '血型：O型，Rh阳性'],
  ] as const)('spells out the Rh sign of %s', (bloodType, expected) => {
    expect(buildCard({ bloodType })?.zh).toBe(expected);
  });

  it('lists food allergies, but not pork or alcohol', () => {
    expect(buildCard({ conditionIds: ['asthma'] }, ['peanut', 'pork', 'alcohol'])?.zh).toBe(
      '健康状况：哮喘\n我对花生严重过敏。',
    );
  });

  it('attributes food allergies to the child', () => {
    const card = buildCard({ conditionIds: ['asthma'] }, ['peanut'], { subject: 'child', severity: 'mild' });

    expect(card?.zh).toBe('健康状况：哮喘\n我的孩子对花生过敏。');
  });

  it('highlights drug and food allergens', () => {
    expect(buildCard({ drugAllergyIds: ['penicillin'] }, ['peanut'])?.highlights).toEqual(['青霉素类', '花生']);
  });
});
