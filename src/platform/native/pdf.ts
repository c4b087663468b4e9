import {generatePDF} from 'react-native-html-to-pdf';
import {createSerialQueue} from '../../services/serialQueue';

const A4_POINTS = {width: 595, height: 842};
// Only iOS reads these. Without them it prints on beige, to the edge, and drops backgrounds.
const PAPER = {bgColor: '#FFFFFF', padding: 36, shouldPrintBackgrounds: true};

// The library has one web view, so it renders one report at a time.
const enqueue = createSerialQueue();

/**
 * Resolves with the path of a temporary file. The caller names it: given a name, Android appends
 * random digits, and refuses one of fewer than three characters.
 */
export async function renderPdf(html: string): Promise<string> {
  const {filePath} = await enqueue(() =>
    generatePDF({html, ...A4_POINTS, ...PAPER}),
  );
  return filePath;
}
