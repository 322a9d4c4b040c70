import type { BadgeId } from '../../../domain/badges/badge';
import { buildBeadRing, buildCircle, buildRosette, buildStaggeredRows } from './medalShapes';

/** Paths are centred on the origin of a 120 × 120 box, in which the enamel has the radius 38. */
export interface MedalDesign {
  /** The lit and the shaded colour. */
  enamel: [string, string];
  rim: string;
  /** A darker plate behind the rim. */
  backPlate?: string;
  /** Raised details on the rim. */
  studs?: string;
  /** Wire lines and filled shapes in the enamel. */
  wire?: string;
  inlay?: string;
}

const CLOUD = 'h20a4 4 0 0 0 0-8a6 6 0 0 0-11-2a4.5 4.5 0 0 0-7 4a3 3 0 0 0-2 6z';
const BIRD = 'q4-3 7 1q3-4 7-1q-4-1-7 4q-3-5-7-4z';
const LEAVES = 'q7-7 15-4q-7 5-15 4q9 0 13 6q-8 0-13-6z';

export const MEDAL_DESIGNS: Record<BadgeId, MedalDesign> = {
  dragon: {
    enamel: ['#17937D', '#06443D'],
    rim: buildRosette(
      9,
      [
        [54, 0.04],
        [52, 0.27],
      ],
      [
        [53, 0.42],
        [58, 0.5],
      ],
      [
        [53, 0.58],
        [52, 0.73],
      ],
      [
        [54, 0.96],
        [46, 1],
      ],
    ),
    studs: buildBeadRing(9, 47.5, 2.2),
    wire: buildStaggeredRows('a6 6 0 0 0 12 0', 19, 6),
  },
  phoenix: {
    enamel: ['#B8423F', '#5E1420'],
    rim: buildRosette(
      16,
      [
        [51, 0.15],
        [57, 0.5],
      ],
      [
        [51, 0.85],
        [45, 1],
      ],
    ),
    backPlate: buildRosette(16, [[44, 0.5]], [[55, 1]]),
    inlay:
      'M0 37C-12 36-27 28-33 8C-25 22-14 25 0 37C14 25 25 22 33 8C27 28 12 36 0 37ZM0 35Q-13 28-14 19Q-4 24 0 35Q4 24 14 19Q13 28 0 35ZM0 30Q-4 24 0 19Q4 24 0 30Z',
  },
  qilin: {
    enamel: ['#4E5FC0', '#1F2463'],
    rim: buildRosette(
      4,
      [
        [59, 0.17],
        [56, 0.5],
      ],
      [
        [59, 0.83],
        [45, 1],
      ],
    ),
    backPlate: buildRosette(4, [[57, 1]]),
    studs: buildBeadRing(4, 48.5, 2.6),
    inlay: `M-22 32${CLOUD}M3 34${CLOUD}`,
  },
  crane: {
    enamel: ['#4B9FC9', '#1A5683'],
    rim: buildRosette(12, [
      [46, 0.5],
      [56, 1],
    ]),
    backPlate: buildCircle(0, 0, 53),
    inlay: `M-22 21${BIRD}M-6 28${BIRD}M9 21${BIRD}`,
  },
  tiger: {
    enamel: ['#D98A1F', '#85400A'],
    rim: buildRosette(8, [[56, 1]]),
    studs: buildBeadRing(8, 45.5, 1.7),
    inlay:
      'M-38-18Q-29-18-23-12Q-30-13-39-10ZM-39-4Q-31-4-24 1Q-31 0-39 4ZM-38 10Q-29 10-22 15Q-29 14-35 18ZM38-18Q29-18 23-12Q30-13 39-10ZM39-4Q31-4 24 1Q31 0 39 4ZM38 10Q29 10 22 15Q29 14 35 18ZM-17 24Q0 20 17 24Q0 27-17 24ZM-11 31Q0 27 11 31Q0 34-11 31Z',
  },
  panda: {
    enamel: ['#44534F', '#111917'],
    rim: buildCircle(0, 0, 51),
    backPlate: buildCircle(-36, -38, 17) + buildCircle(36, -38, 17),
    studs: 'M-43-30A10.5 10.5 0 0 1-27-44A52 52 0 0 0-43-30ZM43-30A10.5 10.5 0 0 0 27-44A52 52 0 0 1 43-30Z',
    inlay: `M-30 20l17 2v3l-17-2zM-11.5 22.2l17 2v3l-17-2zM7 24.4l18 2v3l-18-2zM6 19${LEAVES}M-12 31${LEAVES}M-7-27${LEAVES}`,
  },
  lotus: {
    enamel: ['#D1648E', '#7D2350'],
    rim: buildRosette(
      8,
      [
        [54, 0.08],
        [51, 0.36],
        [58, 0.5],
      ],
      [
        [51, 0.64],
        [54, 0.92],
        [44, 1],
      ],
    ),
    backPlate: buildRosette(
      8,
      [
        [52, 0.3],
        [42, 0.5],
      ],
      [
        [52, 0.7],
        [56, 1],
      ],
    ),
    inlay:
      'M0 35Q-7 27 0 19Q7 27 0 35ZM-2 35Q-13 32-13 21Q-5 25-2 35ZM2 35Q13 32 13 21Q5 25 2 35ZM-6 36Q-18 35-23 25Q-14 27-6 36ZM6 36Q18 35 23 25Q14 27 6 36Z',
  },
  koi: {
    enamel: ['#E9744A', '#A02F1A'],
    rim: buildRosette(12, [
      [58, 0.1],
      [58, 0.9],
      [47, 1],
    ]),
    studs: buildBeadRing(12, 47.5, 1.6),
    wire:
      buildStaggeredRows('q6-7 12 0', 24, 4.5) +
      buildCircle(28, 3, 2.2) +
      buildCircle(30, -6, 1.4) +
      buildCircle(-29, 8, 1.8),
  },
  lantern: {
    enamel: ['#DE3F35', '#8A1014'],
    rim: 'M-20-45H20C44-42 56-22 56 0S44 42 20 45H-20C-44 42-56 22-56 0S-44-42-20-45Z',
    backPlate:
      'M-20-40V-50q0-3 3-3H-5a5 5 0 0 1 10 0H17q3 0 3 3V49H15V57H11V50H8V57H4V50H2V58H-2V50H-4V57H-8V50H-11V57H-15V49H-20Z',
    studs: buildCircle(-47.5, 0, 2.4) + buildCircle(47.5, 0, 2.4),
    wire: 'M-8-38C-41-24-41 24-8 38M8-38C41-24 41 24 8 38M-4-38C-33-24-33 24-4 38M4-38C33-24 33 24 4 38M0 22V38M0-38V-29',
  },
  jade: {
    enamel: ['#58AE7C', '#1B6545'],
    rim: buildRosette(
      6,
      [[54, 0.4]],
      [
        [58, 0.5],
        [54, 0.6],
      ],
      [[50, 1]],
    ),
    studs: buildBeadRing(6, 48, 2),
    inlay: buildBeadRing(20, 31, 1.5),
  },
  great_wall: {
    enamel: ['#8064AE', '#3A2863'],
    rim: 'M-47-52H-33V-45H-27V-52H-13V-45H-7V-52H7V-45H13V-52H27V-45H33V-52H47V10C47 36 24 50 0 58C-24 50-47 36-47 10Z',
    studs: buildCircle(-37, -34, 2.4) + buildCircle(37, -34, 2.4) + buildCircle(0, 48.5, 2.4),
    inlay:
      'M-36 28v-5h4v2h4v-3h4v2h4v-3h4v2h4v-2h4V13h4v2.5h2V13h4v2.5h2V13h4v8h4v2h4v-2h4v3h4v-2h4v3h4v-2h4V40H3V27a3 3 0 0 0-6 0V40H-36Z',
  },
  pearl: {
    enamel: ['#1E86A0', '#0B3A56'],
    rim: buildCircle(0, 0, 55),
    studs: buildBeadRing(24, 46.8, 4.2),
    inlay: `M-34 40V22h4V-14h1V24h6v-3h5v6h4v-4h6v5h5v-6h5v5h5v-3h6v3h4v-6h5v3h3V2l5-3V40Z${buildCircle(-29.5, 12, 3.6)}${buildCircle(-29.5, -2, 2.4)}`,
  },
};
