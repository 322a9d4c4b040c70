/** What the badge rules count. */
export interface BadgeCounts {
  checkIns: number;
  cities: number;
  checkInDays: number;
  beijingCheckIns: number;
  shanghaiCheckIns: number;
  checklistPercent: number;
  menuScans: number;
  addresses: number;
  ownCards: number;
}

interface BadgeDefinition {
  id: string;
  nameEn: string;
  nameZh: string;
  pinyin: string;
  rule: string;
  meaning: string;
  /** The badge unlocks when this count reaches `threshold`. */
  countName: keyof BadgeCounts;
  threshold: number;
}

export const BADGES = [
  {
    id: 'dragon',
    nameEn: 'Dragon',
    nameZh: '龙',
    pinyin: 'lóng',
    rule: 'First check-in',
    meaning: 'The bringer of rain and good fortune, and the sign of a strong beginning.',
    countName: 'checkIns',
    threshold: 1,
  },
  {
    id: 'phoenix',
    nameEn: 'Phoenix',
    nameZh: '凤凰',
    pinyin: 'fènghuáng',
    rule: 'Visit 3 cities',
    meaning: 'The queen of birds, said to land only where something precious lies.',
    countName: 'cities',
    threshold: 3,
  },
  {
    id: 'qilin',
    nameEn: 'Qilin',
    nameZh: '麒麟',
    pinyin: 'qílín',
    rule: 'Visit 5 cities',
    meaning: 'A gentle horned creature that walks without bending the grass.',
    countName: 'cities',
    threshold: 5,
  },
  {
    id: 'crane',
    nameEn: 'Crane',
    nameZh: '仙鹤',
    pinyin: 'xiānhè',
    rule: 'Visit 10 cities',
    meaning: 'The far-flying bird of the immortals, and a wish for a long life.',
    countName: 'cities',
    threshold: 10,
  },
  {
    id: 'tiger',
    nameEn: 'Tiger',
    nameZh: '虎',
    pinyin: 'hǔ',
    rule: 'Finish the checklist',
    meaning: 'A guardian against harm. Small children wear tiger hats for protection.',
    countName: 'checklistPercent',
    threshold: 100,
  },
  {
    id: 'panda',
    nameEn: 'Panda',
    nameZh: '熊猫',
    pinyin: 'xióngmāo',
    rule: 'First menu scan',
    meaning: 'A symbol of friendship that spends half of every day eating.',
    countName: 'menuScans',
    threshold: 1,
  },
  {
    id: 'lotus',
    nameEn: 'Lotus',
    nameZh: '莲花',
    pinyin: 'liánhuā',
    rule: 'Scan 10 menus',
    meaning: 'It rises clean from the mud, and its root, seeds and leaves all reach the table.',
    countName: 'menuScans',
    threshold: 10,
  },
  {
    id: 'koi',
    nameEn: 'Koi',
    nameZh: '锦鲤',
    pinyin: 'jǐnlǐ',
    rule: 'Save 5 addresses',
    meaning: 'The carp that finds its way upstream, leaps the gate and becomes a dragon.',
    countName: 'addresses',
    threshold: 5,
  },
  {
    id: 'lantern',
    nameEn: 'Lantern',
    nameZh: '灯笼',
    pinyin: 'dēnglong',
    rule: 'Write 5 cards',
    meaning: 'At the Lantern Festival, people write riddles on lanterns for strangers to read.',
    countName: 'ownCards',
    threshold: 5,
  },
  {
    id: 'jade',
    nameEn: 'Jade',
    nameZh: '玉',
    pinyin: 'yù',
    rule: 'Check in on 7 days',
    meaning: 'Prized above gold, and shaped by patient work a little each day.',
    countName: 'checkInDays',
    threshold: 7,
  },
  {
    id: 'great_wall',
    nameEn: 'Great Wall',
    nameZh: '长城',
    pinyin: 'Chángchéng',
    rule: 'Visit Beijing',
    meaning: 'As the saying goes, you are no hero until you reach the Great Wall.',
    countName: 'beijingCheckIns',
    threshold: 1,
  },
  {
    id: 'pearl',
    nameEn: 'Pearl',
    nameZh: '明珠',
    pinyin: 'míngzhū',
    rule: 'Visit Shanghai',
    meaning: 'The Pearl of the Orient, and the tower that shines across the river from the Bund.',
    countName: 'shanghaiCheckIns',
    threshold: 1,
  },
] as const satisfies readonly BadgeDefinition[];

export type Badge = (typeof BADGES)[number];
export type BadgeId = Badge['id'];

export interface BadgeUnlock {
  badgeId: BadgeId;
  unlockedAt: number;
  /** Null until the unlock has been shown. */
  celebratedAt: number | null;
}

export function getBadgeProgress(
  { countName, threshold }: Badge,
  counts: BadgeCounts,
): { fraction: number; label: string } {
  const count = Math.min(counts[countName], threshold);
  return {
    fraction: count / threshold,
    label: countName === 'checklistPercent' ? `${count}%` : `${count} of ${threshold}`,
  };
}

export function listEarnedBadgeIds(counts: BadgeCounts): BadgeId[] {
  return BADGES.filter(badge => counts[badge.countName] >= badge.threshold).map(badge => badge.id);
}
