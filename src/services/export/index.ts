// Screens load this module with import(), which keeps it out of the web app's first load.
export type {DecimalMark} from './decimalMark';
export type {ReportRequest} from './report';
export * from './send';
