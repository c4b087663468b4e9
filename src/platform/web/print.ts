import type {HtmlReport} from '../../services/ports';

const FRAME_ID = 'printed-report';
/** Without it, the browser lays out every row for the hidden frame, and again for printing. */
const HIDE_ON_SCREEN = '<style media="screen">body { display: none; }</style>';

/** Opens the browser's print dialog, which can save a PDF, on the report alone. */
export async function printReport({baseName, html}: HtmlReport): Promise<void> {
  // A browser may print after `print` has returned, so a frame stays until the next report.
  document.getElementById(FRAME_ID)?.remove();

  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.title = baseName;
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  // Firefox prints a frame with `display: none` as blank pages.
  frame.style.cssText = 'position:fixed;width:0;height:0;visibility:hidden';
  frame.srcdoc = html.replace('</head>', `${HIDE_ON_SCREEN}</head>`);
  await new Promise(resolve => {
    // Asked from inside this event, Chromium would print later, under the page's own title.
    frame.addEventListener('load', () => setTimeout(resolve, 0));
    document.body.append(frame);
  });

  // Chromium names the PDF after the title of the page, not of the frame.
  const pageTitle = document.title;
  document.title = baseName;
  frame.contentWindow?.print();
  document.title = pageTitle;
}
