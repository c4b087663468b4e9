export {callFinishes} from './callFinishes';
