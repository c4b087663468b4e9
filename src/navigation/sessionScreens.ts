// One download on the web: a session that has started must not need the network to end.
export {FullScreenContainer} from '../screens/FullScreen/FullScreenContainer';
export {LiveContainer} from '../screens/Live/LiveContainer';
export {NewSessionContainer} from '../screens/NewSession/NewSessionContainer';
export {SummaryContainer} from '../screens/Summary/SummaryContainer';
