import type {FC} from 'react';
import {Status} from '../../components';
import type {AthleteNow} from './useAthleteNow';

interface MarksProps {
  now: AthleteNow;
}

export const Marks: FC<MarksProps> = ({now}) => (
  <>
    {now.isDoubtful && (
      <Status icon="alert-circle-outline" color="text" label="Check this lap" />
    )}
    {now.hasPersonalBest && (
      <Status icon="trophy" color="good" label="Personal best" />
    )}
  </>
);
