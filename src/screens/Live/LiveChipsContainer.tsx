import type {FC} from 'react';
import type {Workout} from '../../../domain/model';
import {useAppSelector} from '../../core';
import {UnknownChipsContainer} from '../Corrections/UnknownChipsContainer';

interface LiveChipsContainerProps {
  workout: Workout;
}

/** Subscribes to the session's unknown chips, so that their passes re-render nothing else. */
export const LiveChipsContainer: FC<LiveChipsContainerProps> = ({workout}) => {
  const chips = useAppSelector(({live}) => live?.unknownChips);
  return <UnknownChipsContainer workout={workout} chips={chips ?? []} />;
};
