export interface AirQuality {
  /** 0 (good) to 5 (hazardous). */
  levelIndex: (typeof LEVELS)[number]['levelIndex'];
  name: string;
  shortName: string;
  advice: string;
  /** The position, from 0 to 1, on a scale that gives each level the same width. */
  scaleFraction: number;
}

/** `aqi` is on the US scale, which reads higher than China's for the same air. */
export function describeAirQuality(aqi: number): AirQuality {
  const { maxAqi, ...level } = LEVELS.find(candidate => aqi <= candidate.maxAqi) ?? LEVELS[5];
  const minAqi = LEVELS[level.levelIndex - 1]?.maxAqi ?? 0;
  const levelFraction = Math.min((aqi - minAqi) / (maxAqi - minAqi), 1);
  return { ...level, scaleFraction: (level.levelIndex + levelFraction) / LEVELS.length };
}

const LEVELS = [
  { levelIndex: 0, maxAqi: 50, name: 'Good', shortName: 'Good', advice: 'The air is clean. Enjoy your time outdoors.' },
  {
    levelIndex: 1,
    maxAqi: 100,
    name: 'Moderate',
    shortName: 'Moderate',
    advice: 'Fine for most people. If you have asthma, go easy on long outdoor exercise.',
  },
  {
    levelIndex: 2,
    maxAqi: 150,
    name: 'Unhealthy for sensitive groups',
    shortName: 'Poor',
    advice: 'Children, older people and anyone with a heart or lung condition should take it easy outdoors.',
  },
  {
    levelIndex: 3,
    maxAqi: 200,
    name: 'Unhealthy',
    shortName: 'Unhealthy',
    advice: 'Skip hard exercise outdoors, and wear a KN95 mask on long walks.',
  },
  {
    levelIndex: 4,
    maxAqi: 300,
    name: 'Very unhealthy',
    shortName: 'Very unhealthy',
    advice: 'Plan an indoor day, and wear a KN95 mask outside.',
  },
  {
    levelIndex: 5,
    maxAqi: 500,
    name: 'Hazardous',
    shortName: 'Hazardous',
    advice: 'Stay indoors with the windows closed. Wear a KN95 mask if you must go out.',
  },
] as const;
