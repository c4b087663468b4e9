export {intermediatesOf} from './lapColumns';
export {LapRow} from './LapRow';
export {LapTableHead} from './LapTableHead';
export {StandingRow} from './StandingRow';
export {type LapTable, useLapTable} from './useLapTable';
