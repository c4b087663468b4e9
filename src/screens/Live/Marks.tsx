import type {FC} from 'react';
import {lapName} from '../../../domain/format';
import type {TimingRules} from '../../../domain/model';
import type {Lap} from '../../../domain/timing';
import {Status} from '../../components';

interface DoubtMarkProps {
  lap: Lap;
  rules: TimingRules;
}

export const DoubtMark: FC<DoubtMarkProps> = ({lap, rules}) => (
  <Status
    icon="alert-circle-outline"
    color="text"
    label={`Check ${lapName(lap, rules).toLowerCase()}`}
  />
);

export const PersonalBestMark: FC = () => (
  <Status icon="trophy" color="good" label="Personal best" />
);
