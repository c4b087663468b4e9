import {defineConfig} from 'vite';
import {rnw} from 'vite-plugin-rnw';
import {webFonts} from './webFonts.mts';

export default defineConfig({
  root: import.meta.dirname,
  plugins: [
    rnw({babel: {plugins: ['react-native-worklets/plugin']}}),
    webFonts(),
  ],
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    // The first chunk holds React Native for the web and navigation: about 420 kB compressed.
    chunkSizeWarningLimit: 1800,
  },
});
