import {AppRegistry, useWindowDimensions} from 'react-native';
import {createWatchPlatform} from '../src/platform/native/watchPlatform';
import {WatchApp} from './WatchApp';

const platform = createWatchPlatform();

// WatchActivity passes the shape of the screen as a prop.
const Root = ({round}) => {
  const {width, height} = useWindowDimensions();
  return (
    <WatchApp
      platform={platform}
      round={round}
      size={Math.min(width, height)}
    />
  );
};

AppRegistry.registerComponent('LapbeamWatch', () => Root);
