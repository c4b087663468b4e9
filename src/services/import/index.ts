// Screens load this module with import(): its parser and character tables are large.
export {previewImport} from './previewImport';
export type {RowProblem} from './problems';
export {ImportRefusal} from './problems';
export type {ImportFile} from './readImport';
export {readImport} from './readImport';
export type {ImportChoices, ImportPreview, Planned} from './types';
