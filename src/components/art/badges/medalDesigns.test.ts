import { BADGES } from '../../../domain/badges/badge';
import { MEDAL_DESIGNS } from './medalDesigns';

it.each(['rim', 'enamel'])('gives each badge its own %s', part => {
  expect(new Set(BADGES.map(badge => String(MEDAL_DESIGNS[badge.id][part]))).size).toBe(BADGES.length);
});
