import {AppRegistry} from 'react-native';
import {App} from './App';
import {name} from './app.json';
import {createNativePlatform} from './src/platform/native';

// Android can close and reopen the screen while a session runs on, so the platform is made once.
let platform;

// The server's address is a setting of the native build, which passes it as a prop.
AppRegistry.registerComponent(name, () => ({serverUrl}) => {
  platform ??= createNativePlatform(serverUrl);
  return <App platform={platform} />;
});
