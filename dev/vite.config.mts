import {join} from 'node:path';
import {mergeConfig} from 'vite';
import {withoutServiceWorker} from '../web/vite.config.mts';

const fromHere = (path: string): string => join(import.meta.dirname, path);

export default mergeConfig(withoutServiceWorker, {
  root: fromHere('web'),
  publicDir: fromHere('../web/public'),
  server: {port: 5173, strictPort: true},
  build: {outDir: fromHere('../node_modules/.cache/lapbeam/dev-web')},
});
