import {createWebPlatform} from '../src/platform/web';
import {mount} from './mount';

mount(createWebPlatform());
