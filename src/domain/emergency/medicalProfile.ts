import { z } from 'zod';
import { createTextSchema } from '../text/createTextSchema';

export interface MedicalTerm {
  /** Stored in the user's profile, so never changed or reused. */
  id: string;
  en: string;
  zh: string;
}

export const MEDICAL_CONDITIONS: readonly MedicalTerm[] = [
  { id: 'anaphylaxis', en: 'Past anaphylaxis', zh: '严重过敏反应史' },
  { id: 'asthma', en: 'Asthma', zh: '哮喘' },
  { id: 'copd', en: 'COPD', zh: '慢性阻塞性肺疾病' },
  { id: 'diabetes_type_1', en: 'Type 1 diabetes', zh: '1型糖尿病' },
  { id: 'diabetes_type_2', en: 'Type 2 diabetes', zh: '2型糖尿病' },
  { id: 'epilepsy', en: 'Epilepsy', zh: '癫痫' },
  { id: 'hypertension', en: 'High blood pressure', zh: '高血压' },
  { id: 'heart_disease', en: 'Heart disease', zh: '心脏病' },
  { id: 'arrhythmia', en: 'Irregular heartbeat', zh: '心律失常' },
  { id: 'pacemaker', en: 'Pacemaker', zh: '装有心脏起搏器' },
  { id: 'stroke', en: 'Past stroke', zh: '脑卒中史' },
  { id: 'thrombosis', en: 'Past blood clot', zh: '血栓史' },
  { id: 'anticoagulants', en: 'On blood thinners', zh: '正在使用抗凝药' },
  { id: 'bleeding_disorder', en: 'Bleeding disorder', zh: '凝血功能障碍' },
  { id: 'g6pd_deficiency', en: 'G6PD deficiency', zh: 'G6PD缺乏症（蚕豆病）' },
  { id: 'sickle_cell', en: 'Sickle cell disease', zh: '镰状细胞病' },
  { id: 'kidney_disease', en: 'Kidney disease', zh: '肾病' },
  { id: 'liver_disease', en: 'Liver disease', zh: '肝病' },
  { id: 'coeliac_disease', en: 'Coeliac disease', zh: '乳糜泻' },
  { id: 'hypothyroidism', en: 'Underactive thyroid', zh: '甲状腺功能减退' },
  { id: 'hyperthyroidism', en: 'Overactive thyroid', zh: '甲状腺功能亢进' },
  { id: 'adrenal_insufficiency', en: 'Adrenal insufficiency', zh: '肾上腺皮质功能不全' },
  { id: 'immunocompromised', en: 'Weakened immune system', zh: '免疫功能低下' },
  { id: 'cancer_treatment', en: 'In cancer treatment', zh: '正在接受癌症治疗' },
  { id: 'transplant', en: 'Organ transplant', zh: '器官移植术后' },
  { id: 'pregnancy', en: 'Pregnant', zh: '怀孕' },
  { id: 'breastfeeding', en: 'Breastfeeding', zh: '哺乳期' },
  { id: 'hearing_loss', en: 'Deaf or hard of hearing', zh: '听力障碍' },
  { id: 'autism', en: 'Autism', zh: '孤独症（自闭症）' },
];

export const DRUG_ALLERGIES: readonly MedicalTerm[] = [
  { id: 'penicillin', en: 'Penicillin', zh: '青霉素类' },
  { id: 'cephalosporins', en: 'Cephalosporins', zh: '头孢类' },
  { id: 'sulfonamides', en: 'Sulfa drugs', zh: '磺胺类' },
  { id: 'macrolides', en: 'Macrolides (erythromycin)', zh: '大环内酯类（红霉素等）' },
  { id: 'quinolones', en: 'Quinolones (ciprofloxacin)', zh: '喹诺酮类（环丙沙星等）' },
  { id: 'tetracyclines', en: 'Tetracyclines', zh: '四环素类' },
  { id: 'aspirin', en: 'Aspirin', zh: '阿司匹林' },
  { id: 'nsaids', en: 'NSAIDs (ibuprofen)', zh: '非甾体抗炎药（布洛芬等）' },
  { id: 'paracetamol', en: 'Paracetamol', zh: '对乙酰氨基酚' },
  { id: 'opioids', en: 'Opioids (morphine, codeine)', zh: '阿片类（吗啡、可待因等）' },
  { id: 'local_anaesthetics', en: 'Local anaesthetics', zh: '局部麻醉药' },
  { id: 'general_anaesthetics', en: 'General anaesthetics', zh: '全身麻醉药' },
  { id: 'iodinated_contrast', en: 'Iodine contrast dye', zh: '碘造影剂' },
  { id: 'chlorhexidine', en: 'Chlorhexidine', zh: '氯己定' },
  { id: 'latex', en: 'Latex', zh: '乳胶' },
];

export const BLOOD_TYPES = ['A+', 'A-', 'B+', 'B-', 'AB+', 'AB-', 'O+', 'O-'] as const;

export type BloodType = (typeof BLOOD_TYPES)[number];

export const medicalProfileSchema = z.object({
  conditionIds: z.array(z.enum(MEDICAL_CONDITIONS.map(({ id }) => id))),
  drugAllergyIds: z.array(z.enum(DRUG_ALLERGIES.map(({ id }) => id))),
  medicines: createTextSchema(200),
  bloodType: z.enum(BLOOD_TYPES).nullable(),
});

export type MedicalProfile = z.infer<typeof medicalProfileSchema>;

export const EMPTY_MEDICAL_PROFILE: MedicalProfile = {
  conditionIds: [],
  drugAllergyIds: [],
  medicines: '',
  bloodType: null,
};
