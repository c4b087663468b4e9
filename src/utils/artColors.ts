import {darkColors, lightColors} from './colors';

/** The theme's colours, and those that only the illustrations use. */
export const lightArtColors = {
  ...lightColors,
  sun: '#C8EDFB',
  cloud: '#FFFFFF',
  hills: '#9EDFF7',
  shadow: '#1B2263',
  white: '#FFFFFF',
  /** An athlete's arm and leg on the far side. */
  farLimb: '#59616B',
};

export type ArtColors = typeof lightArtColors;

export const darkArtColors: ArtColors = {
  ...lightArtColors,
  ...darkColors,
  sun: '#1E4A60',
  cloud: '#35657D',
  hills: '#2B7396',
  farLimb: '#9AA7B4',
};
