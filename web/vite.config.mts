import {defineConfig} from 'vite';
import {rnw} from 'vite-plugin-rnw';
import {webFonts} from './webFonts.mts';

export default defineConfig({
  root: import.meta.dirname,
  plugins: [
    rnw({babel: {plugins: ['react-native-worklets/plugin']}}),
    webFonts(),
  ],
  build: {outDir: '../dist/web', emptyOutDir: true},
});
