export const space = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20} as const;

export const radius = {
  row: 10,
  tile: 20,
  /** A pill at the height of a control, and a rounded box once large text wraps. */
  control: 22,
  sheet: 24,
  card: 25,
  round: 999,
} as const;

export const size = {
  /** The smallest thing that a thumb can hit. */
  target: 44,
  outline: 2,
  rail: 104,
  /** The widest that one column of cards, or a sheet, grows. */
  column: 640,
} as const;
