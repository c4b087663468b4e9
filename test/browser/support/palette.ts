import {expect, type Page} from '@playwright/test';
import {darkArtColors} from '../../../src/utils/artColors';
import {darkColors} from '../../../src/utils/colors';

/** White is a dark-theme token for text and drawings only: as a background it is the light card. */
const ALLOWED_COLORS = {
  'background-color': Object.values(darkColors).filter(
    color => color !== darkColors.onHeader,
  ),
  'border-top-color': Object.values(darkColors),
  color: Object.values(darkColors),
  // Black is SVG's default fill, which a straight line keeps without showing it.
  fill: [...Object.values(darkArtColors), 'black'],
  stroke: Object.values(darkArtColors),
};

/** Lists each colour that the app paints and the dark palette lacks, with its element. */
export const findColorsOutsideDarkPalette = (page: Page) =>
  page.evaluate(allowedColors => {
    // A canvas serialises equal colours identically, whatever notation they were given in.
    const canvas = document.createElement('canvas').getContext('2d')!;
    const normalizeColor = (color: string) => {
      canvas.fillStyle = color;
      return canvas.fillStyle;
    };
    const hasText = (element: Element) =>
      element.matches('input, textarea') ||
      (element instanceof HTMLElement &&
        [...element.childNodes].some(node => node instanceof Text));
    const isShape = (element: Element) =>
      element.matches('path, rect, circle, ellipse, polygon, text');
    const isPainted = {
      'background-color': () => true,
      'border-top-color': (element: Element) =>
        getComputedStyle(element).borderTopWidth !== '0px',
      color: hasText,
      fill: isShape,
      stroke: isShape,
    };
    const elements = [
      ...document.querySelectorAll('body *:not(#panel, #panel *, defs *)'),
    ].filter(element => element.checkVisibility());

    return Object.entries(allowedColors).flatMap(([property, colors]) => {
      const allowed = ['transparent', ...colors].map(normalizeColor);
      return elements.filter(isPainted[property]).flatMap(element => {
        const color = getComputedStyle(element).getPropertyValue(property);
        return color.startsWith('rgb') &&
          !allowed.includes(normalizeColor(color))
          ? [`${property}: ${color} on ${element.outerHTML.slice(0, 200)}`]
          : [];
      });
    });
  }, ALLOWED_COLORS);

export const expectDarkPalette = (page: Page) =>
  expect.poll(() => findColorsOutsideDarkPalette(page)).toEqual([]);

/** Sets the system's colour scheme, and waits for the frame that the app draws in it. */
export async function setColorScheme(
  page: Page,
  colorScheme: 'light' | 'dark',
) {
  await page.emulateMedia({colorScheme});
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}
