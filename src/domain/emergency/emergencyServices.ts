/** Constants, not content: they must work when no database opens. */
export const EMERGENCY_SERVICES = [
  { phoneNumber: '110', nameEn: 'Police', nameZh: '报警' },
  { phoneNumber: '120', nameEn: 'Ambulance', nameZh: '急救' },
  { phoneNumber: '119', nameEn: 'Fire', nameZh: '火警' },
  { phoneNumber: '122', nameEn: 'Traffic', nameZh: '交通事故' },
] as const;

export type EmergencyNumber = (typeof EMERGENCY_SERVICES)[number]['phoneNumber'];
