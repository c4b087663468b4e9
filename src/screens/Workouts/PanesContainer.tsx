import type {FC, PropsWithChildren} from 'react';
import {PanesView} from './PanesView';
import {useHistory} from './useHistory';
import type {Opening} from './WorkoutListContainer';

export const PanesContainer: FC<PropsWithChildren<Opening>> = props => (
  <PanesView {...props} history={useHistory()} />
);
