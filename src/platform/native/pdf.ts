import {generatePDF} from 'react-native-html-to-pdf';

const A4_POINTS = {width: 595, height: 842};
// Only iOS reads these. Without them it prints on beige, to the edge, and drops backgrounds.
const PAPER = {bgColor: '#FFFFFF', padding: 36, shouldPrintBackgrounds: true};

let previous: Promise<unknown> = Promise.resolve();

/**
 * Resolves with the path of a temporary file. The caller names it: given a name, Android appends
 * random digits, and refuses one of fewer than three characters.
 */
export async function renderPdf(html: string): Promise<string> {
  // The library has one web view, so a report waits for the one before it.
  const render = () => generatePDF({html, ...A4_POINTS, ...PAPER});
  const rendering = previous.then(render, render);
  previous = rendering;
  return (await rendering).filePath;
}
