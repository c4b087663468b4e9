// Screens load this module with import(): its parser and character tables are large.
export type {CodePageOption} from './encoding';
export {DEFAULT_CODE_PAGE, listCodePageOptions} from './encoding';
export {previewImport} from './previewImport';
export {ImportRefusal} from './problems';
export {parseImport, readImportBytes} from './readImport';
export type {ImportChoices, ImportPreview, Planned} from './types';
