import {createRoot} from 'react-dom/client';
import './layout.css';
import {Panel} from './Panel';
import './panel.css';
import type {Tools} from './tools';

/** Starts the panel in the page's `#panel` element, as a React root of its own. */
export function mountPanel(tools: Tools): void {
  const element = document.getElementById('panel');
  if (!element) {
    throw new Error('The page has no element with the id "panel".');
  }
  // An open dialog of the app pulls the focus back to itself, unless it does not hear of the move.
  window.addEventListener(
    'focus',
    event => {
      if (event.composedPath().includes(element)) {
        event.stopPropagation();
      }
    },
    {capture: true},
  );
  createRoot(element).render(<Panel {...tools} />);
}
