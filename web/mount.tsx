import {createRoot} from 'react-dom/client';
import 'virtual:fonts.css';
import {App} from '../App';
import type {Platform} from '../src/services/ports';
import './page.css';

/** Starts the app in the page's `#app` element. */
export function mount(platform: Platform): void {
  const element = document.getElementById('app');
  if (!element) {
    throw new Error('The page has no element with the id "app".');
  }
  createRoot(element).render(<App platform={platform} />);
}
