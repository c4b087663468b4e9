import {join} from 'node:path';
import type {Page, ViewportSize} from '@playwright/test';

const OUTPUT_DIRECTORY = join(__dirname, '../../docs/images');
const WEBP_QUALITY = 85;
/** Longer than the app's animations, of which a new time's flash is the slowest. */
const ANIMATION_TIMEOUT_MS = 2000;

const HIDE_PANEL =
  '#panel {display: none} html {--panel-width: 0px !important}';
const STRIP_STYLE = `
  main {display: flex; gap: 20px; width: max-content}
  img {border: 1px solid #8a9096; border-radius: 24px}`;

/** Captures the app alone at `viewport`, then restores the simulator's panel. */
export async function captureScreen(
  page: Page,
  viewport: ViewportSize,
  colorScheme: 'light' | 'dark',
): Promise<Buffer> {
  const style = await page.addStyleTag({content: HIDE_PANEL});
  await page.setViewportSize(viewport);
  await page.emulateMedia({colorScheme});
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  const screenshot = await page.screenshot();
  await style.evaluate((element: Element) => element.remove());
  return screenshot;
}

/** Writes `screenshots` side by side to docs/images/`name`.webp. */
export async function writeStrip(
  page: Page,
  name: string,
  screenshots: Buffer[],
): Promise<void> {
  const stripPage = await page.context().newPage();
  const pixelRatio = await stripPage.evaluate(() => devicePixelRatio);
  const images = screenshots.map(
    png =>
      `<img srcset="data:image/png;base64,${png.toString('base64')} ${pixelRatio}x">`,
  );
  await stripPage.setContent(
    `<style>${STRIP_STYLE}</style><main>${images.join('')}</main>`,
  );
  await stripPage.locator('main').screenshot({
    path: join(OUTPUT_DIRECTORY, `${name}.webp`),
    quality: WEBP_QUALITY,
    omitBackground: true,
  });
  await stripPage.close();
}
