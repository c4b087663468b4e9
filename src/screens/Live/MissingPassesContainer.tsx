import type {FC} from 'react';
import {countOf, unreadPassesNote} from '../../../domain/format';
import {Notice} from '../../components';
import {useAppSelector} from '../../core';

/** Reports passes that the receiver lost or that storage cannot read. */
export const MissingPassesContainer: FC = () => {
  const lostPassCount = useAppSelector(({live}) => live?.lostPasses ?? 0);
  const unreadMessage = useAppSelector(({live}) =>
    unreadPassesNote(live?.unreadPasses ?? 0),
  );
  return (
    <>
      {unreadMessage && <Notice error message={unreadMessage} />}
      {lostPassCount > 0 && (
        <Notice
          error
          message={`The receiver no longer held ${countOf(lostPassCount, 'pass', 'passes')}. No lap is timed across the gap.`}
        />
      )}
    </>
  );
};
