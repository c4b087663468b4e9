import {createWebPlatform} from '../src/platform/web';
import {awaitTurn} from './mount';

void awaitTurn().then(mount => mount(createWebPlatform()));
