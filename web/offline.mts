import {join} from 'node:path';
import {type Plugin, runnerImport} from 'vite';
import {VitePWA} from 'vite-plugin-pwa';
import type * as Paths from '../domain/api/paths';

const {module: paths} = await runnerImport<typeof Paths>(
  join(import.meta.dirname, '../domain/api/paths.ts'),
);

/** The colour of the header, and of the icon's ground. */
const CHARCOAL = '#212121';

/** The manifest, and a service worker that keeps every screen for use offline. */
export const offline = (): Plugin[] =>
  VitePWA({
    // Nothing prompts, so an update waits until the last tab has closed. Until then a tab keeps
    // the screens of its own version, and no session is reloaded.
    registerType: 'prompt',
    // The Content-Security-Policy allows no inline script.
    injectRegister: 'script-defer',
    workbox: {
      globPatterns: ['**/*.{css,html,js,png,svg}'],
      // The page of the first visit then finds its other screens offline too.
      clientsClaim: true,
      navigateFallbackDenylist: [paths.API_PATHS],
    },
    includeManifestIcons: false,
    manifest: {
      id: '/',
      name: 'Lapbeam',
      short_name: 'Lapbeam',
      lang: 'en-GB',
      theme_color: CHARCOAL,
      background_color: CHARCOAL,
      icons: [
        {src: '/icon-192.png', sizes: '192x192', type: 'image/png'},
        {src: '/icon-512.png', sizes: '512x512', type: 'image/png'},
        {
          src: '/icon-maskable-512.png',
          sizes: '512x512',
          type: 'image/png',
          purpose: 'maskable',
        },
      ],
    },
  });
