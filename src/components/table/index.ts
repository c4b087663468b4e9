export {intermediatesOf} from './lapColumns';
export {LapRow} from './LapRow';
export {LapTableHead} from './LapTableHead';
export {StandingRow} from './StandingRow';
export {useLapTable} from './useLapTable';
