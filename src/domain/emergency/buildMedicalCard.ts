import type { FoodRestrictions } from '../allergens/foodRestrictions';
import type { AllergyCardOptions } from '../cards/allergyCardOptions';
import { joinLines, type BilingualText } from '../cards/bilingualText';
import type { CardContent } from '../cards/cardContent';
import { describeRestrictions } from '../cards/describeRestrictions';
import { listAllergenHighlights } from '../cards/listAllergenHighlights';
import { DRUG_ALLERGIES, MEDICAL_CONDITIONS, type BloodType, type MedicalProfile } from './medicalProfile';

/**
 * Null for an empty `profile`. The profile is always the user's own: `options.subject` applies to the food allergies
 * only. An empty field has no line, because a doctor would read "none" as a checked fact.
 */
export function buildMedicalCard(
  profile: MedicalProfile,
  restrictions: FoodRestrictions,
  options: AllergyCardOptions,
): CardContent | null {
  const drugAllergies = DRUG_ALLERGIES.filter(({ id }) => profile.drugAllergyIds.includes(id));
  const conditions = MEDICAL_CONDITIONS.filter(({ id }) => profile.conditionIds.includes(id));
  const medicines = profile.medicines === '' ? [] : [{ zh: profile.medicines, en: profile.medicines }];
  const profileLines = [
    buildLine({ zh: '药物过敏', en: 'Drug allergies' }, drugAllergies),
    buildLine({ zh: '健康状况', en: 'Conditions' }, conditions),
    buildLine({ zh: '目前用药', en: 'Medicines' }, medicines),
    profile.bloodType && describeBloodType(profile.bloodType),
  ];
  if (profileLines.every(line => line === null)) {
    return null;
  }
  const text = joinLines([...profileLines, describeRestrictions(restrictions, options).allergyStatement]);
  return {
    leadZh: '我本人的医疗信息',
    ...text,
    highlights: [...drugAllergies.map(({ zh }) => zh), ...listAllergenHighlights(text.zh, restrictions)],
  };
}

function buildLine(label: BilingualText, values: readonly BilingualText[]): BilingualText | null {
  if (values.length === 0) {
    return null;
  }
  return {
    zh: `${label.zh}：${values.map(({ zh }) => zh).join('、')}`,
    en: `${label.en}: ${values.map(({ en }) => en).join(', ')}`,
  };
}

// The Rh sign is spelt out, because Rh-negative blood is rare in China and a minus sign is easy to miss.
function describeBloodType(bloodType: BloodType): BilingualText {
  const group = bloodType.slice(0, -1);
  const rh = bloodType.endsWith('+') ? { zh: '阳性', en: 'positive' } : { zh: '阴性', en: 'negative' };
  return { zh: `血型：${group}型，Rh${rh.zh}`, en: `Blood type: ${group}, Rh ${rh.en}` };
}
