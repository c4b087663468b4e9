import {createContext, useContext} from 'react';

const WIDE_FROM = 768;
const TALL_FROM = 600;
/** A phone in landscape has no height to spare for a tab bar. */
const LANDSCAPE_PHONE = {minWidth: 600, maxHeight: 480};

/** What follows from the size of the app, which may be less than that of the window. */
export interface Layout {
  width: number;
  height: number;
  /** The tabs are in a side rail, and the header shows the account. */
  wide: boolean;
  /** The space between the cards and the edge of the page. */
  gutter: number;
  /** Without the status bar. */
  headerHeight: number;
}

export function layoutFor(width: number, height: number): Layout {
  const isLandscapePhone =
    width >= LANDSCAPE_PHONE.minWidth && height <= LANDSCAPE_PHONE.maxHeight;
  const wide = width >= WIDE_FROM || isLandscapePhone;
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
