import {memo} from 'react';
import type {Athlete} from '../../../domain/model';
import {Badge, CheckRow, IconDisc} from '../../components';
import {chipLabel} from '../Library/wording';

interface MemberRowProps {
  athlete: Athlete;
  isMember: boolean;
  isNew: boolean;
  onChange: (athlete: Athlete, isMember: boolean) => void;
}

/** Memoised, so that typing a name does not draw fifty rows again. */
export const MemberRow = memo<MemberRowProps>(
  ({athlete, isMember, isNew, onChange}) => (
    <CheckRow
      title={athlete.name}
      detail={chipLabel(athlete)}
      leading={<IconDisc name={athlete.name} size={40} />}
      checked={isMember}
      onChange={checked => onChange(athlete, checked)}>
      {isNew && <Badge label="New" />}
    </CheckRow>
  ),
);
