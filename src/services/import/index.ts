// Screens load this module with import(): its parser and character tables are large.
export type {CodePageOption} from './encoding';
export {CODE_PAGE_OPTIONS, DEFAULT_CODE_PAGE} from './encoding';
export {previewImport} from './previewImport';
export {ImportRefusal} from './problems';
export {readImportSource} from './readImport';
export type {ImportChoices, ImportPreview, Planned} from './types';
