import {registerApp} from './registerApp';
import {createNativePlatform} from './src/platform/native';

registerApp(createNativePlatform);
