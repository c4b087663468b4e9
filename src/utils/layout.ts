import {createContext, useContext} from 'react';

const WIDE_FROM = 768;
const TALL_FROM = 600;

/** What follows from the size of the app, which may be less than that of the window. */
export interface Layout {
  width: number;
  height: number;
  /** The tabs stand in a side rail, and there is room for two columns. */
  wide: boolean;
  /** The space between the cards and the edge of the page. */
  gutter: number;
  /** Without the status bar. */
  headerHeight: number;
}

export function layoutFor(width: number, height: number): Layout {
  const wide = width >= WIDE_FROM;
  const roomy = wide && height >= TALL_FROM;
  return {
    width,
    height,
    wide,
    gutter: roomy ? 20 : 10,
    headerHeight: roomy ? 84 : 60,
  };
}

export const LayoutContext = createContext(layoutFor(390, 844));

export const useLayout = (): Layout => useContext(LayoutContext);
