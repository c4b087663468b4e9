import {defineConfig, mergeConfig} from 'vite';
import {rnw} from 'vite-plugin-rnw';
import {offline} from './offline.mts';
import {webFonts} from './webFonts.mts';

/** Omits each worklet's source text and the native-only branches, which a browser never runs. */
const WORKLETS_OPTIONS = {
  omitNativeOnlyData: true,
  substituteWebPlatformChecks: true,
};

export const withoutServiceWorker = defineConfig({
  root: import.meta.dirname,
  plugins: [
    rnw({
      babel: {plugins: [['react-native-worklets/plugin', WORKLETS_OPTIONS]]},
    }),
    webFonts(),
  ],
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    // The first chunk holds React Native for the web and navigation: about 390 kB compressed.
    chunkSizeWarningLimit: 1800,
  },
});

export default mergeConfig(withoutServiceWorker, {plugins: offline()});
