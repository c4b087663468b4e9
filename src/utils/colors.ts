/** The same in both themes. */
const brand = {
  accent: '#00AEEF',
  accentPale: '#80D7F7',
  amber: '#F3AA3C',
  /** For text on the accent and on amber, where white reaches only 2.5:1. */
  onAccent: '#212121',
  charcoal: '#212121',
  indigo: '#2F398F',
  /** For text on the header, on charcoal and on the top of the wash. */
  onHeader: '#FFFFFF',
  lip: '#DDE2E7',
  scrim: '#00000099',
};

export const lightColors = {
  ...brand,
  header: '#212121',
  page: '#E9EEF3',
  card: '#FFFFFF',
  inset: '#F7F7F7',
  text: '#212121',
  quiet: '#666B70',
  outline: '#8A9096',
  tint: '#E3F6FD',
  line: '#DDE2E7',
  grey: '#CDD3D9',
  link: '#0F6DB6',
  good: '#007A65',
  danger: '#B4030C',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...brand,
  header: '#0A0C0F',
  page: '#101317',
  card: '#1D2229',
  inset: '#272E37',
  text: '#F2F5F8',
  quiet: '#AEB5BB',
  outline: '#747D87',
  tint: '#173747',
  line: '#38414C',
  grey: '#46505C',
  link: '#5CCBF5',
  good: '#3CCFB0',
  danger: '#F48491',
};

export interface GradientStop {
  offset: number;
  color: string;
  opacity?: number;
}

/** The indigo top of the wash must reach behind the medallion's white figures. */
const WASH_INDIGO_HEIGHT = 180;
const WASH_END_OFFSET = 0.8;

export function getWashStops(
  dark: boolean,
  windowHeight: number,
): GradientStop[] {
  const startOffset = Math.min(
    0.5,
    Math.max(0.2, WASH_INDIGO_HEIGHT / windowHeight),
  );
  const step = (WASH_END_OFFSET - startOffset) / 3;
  return [
    {offset: startOffset, color: brand.indigo, opacity: 0.8},
    {offset: startOffset + step, color: '#00AFED', opacity: dark ? 0.25 : 0.5},
    {
      offset: WASH_END_OFFSET - step,
      color: '#00B2DF',
      opacity: dark ? 0.15 : 0.55,
    },
    {offset: WASH_END_OFFSET, color: '#00B2DF', opacity: 0},
  ];
}
