import type {FC} from 'react';
import {countOf, unreadPassesNote} from '../../../domain/format';
import type {Workout} from '../../../domain/model';
import {Notice} from '../../components';
import {useAppSelector} from '../../core';
import {UnknownChipsContainer} from '../Corrections/UnknownChipsContainer';

interface LooseEndsContainerProps {
  workout: Workout;
}

/** The passes that are in nobody's times: lost ones, and those of unknown chips. */
export const LooseEndsContainer: FC<LooseEndsContainerProps> = ({workout}) => {
  const chips = useAppSelector(({live}) => live?.unknownChips);
  const lostPasses = useAppSelector(({live}) => live?.lostPasses ?? 0);
  const unread = useAppSelector(({live}) =>
    unreadPassesNote(live?.unreadPasses ?? 0),
  );
  return (
    <>
      {unread && <Notice error message={unread} />}
      {lostPasses > 0 && (
        <Notice
          error
          message={`The receiver no longer held ${countOf(lostPasses, 'pass', 'passes')}. No lap is timed across the gap.`}
        />
      )}
      <UnknownChipsContainer workout={workout} chips={chips ?? []} />
    </>
  );
};
