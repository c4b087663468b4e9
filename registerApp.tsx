import type {FC} from 'react';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name} from './app.json';
import {coreOf} from './src/core';
import {registerBackgroundNotificationHandler} from './src/platform/native/notifier';
import type {Platform} from './src/services/ports';

/** From MainActivity or AppDelegate, which know the settings of the build. */
interface RootProps {
  serverUrl: string;
}

export function registerApp(
  createPlatform: (serverUrl: string) => Platform,
): void {
  // Android can close and reopen the screen while a session runs on, so this is made once.
  let platform: Platform | undefined;

  const Root: FC<RootProps> = ({serverUrl}) => {
    platform ??= createPlatform(serverUrl);
    // Relaunched by iOS in the background, the app must resume its session without any layout.
    coreOf(platform);
    return <App platform={platform} />;
  };
  registerBackgroundNotificationHandler();
  AppRegistry.registerComponent(name, () => Root);
}
