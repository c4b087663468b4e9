import {act} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';
import {createEmitter} from '../../src/services/observable';

/** Call it before rendering. What it returns sends the app to the back, or brings it forward. */
export function controlAppState() {
  const {subscribe, emit} = createEmitter<AppStateStatus>();
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_, listener) => ({remove: subscribe(listener)}));
  return (status: AppStateStatus) => act(async () => emit(status));
}
