import type { ColorScheme } from '../../../theme/colors';
import type { MedalDesign } from './medalDesigns';

interface MedalFinish {
  /** Highlight, mid-tone and shade. */
  metal: [string, string, string];
  edge: string;
  stud: string;
  enamel: MedalDesign['enamel'];
  ornament: string;
  character: string;
  characterShadow: string;
  glossOpacity: number;
}

const GOLD_FINISH: Omit<MedalFinish, 'enamel'> = {
  metal: ['#FCEDB9', '#E5B95C', '#B27C26'],
  edge: '#96661B',
  stud: '#FFF9E8',
  ornament: '#F5CE74',
  character: '#FFF2C9',
  characterShadow: 'rgba(0, 0, 0, 0.35)',
  glossOpacity: 0.09,
};

const LOCKED_FINISHES: Record<ColorScheme, MedalFinish> = {
  light: {
    metal: ['#F1EDE4', '#E4DFD3', '#D3CDBE'],
    edge: '#CBC4B4',
    stud: '#F7F4EE',
    enamel: ['#F3F0E9', '#E8E3D8'],
    ornament: '#C4BDAC',
    character: '#8D887A',
    characterShadow: '#FFFFFF',
    glossOpacity: 0,
  },
  dark: {
    metal: ['#35433F', '#283532', '#1E2927'],
    edge: '#3A4945',
    stud: '#42514D',
    enamel: ['#202C2A', '#161F1D'],
    ornament: '#4A5955',
    character: '#7A8985',
    characterShadow: '#0A100F',
    glossOpacity: 0,
  },
};

/** An unlocked medal is gold and enamel in both schemes. A locked one is an unpainted relief. */
export function getMedalFinish(design: MedalDesign, isUnlocked: boolean, scheme: ColorScheme): MedalFinish {
  return isUnlocked ? { ...GOLD_FINISH, enamel: design.enamel } : LOCKED_FINISHES[scheme];
}
