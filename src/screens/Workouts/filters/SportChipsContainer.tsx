import {type FC, useMemo, useState} from 'react';
import {View} from 'react-native';
import {SPORT_LABELS} from '../../../../domain/format';
import {SPORTS} from '../../../../domain/model';
import {
  FieldLabel,
  FilterChip,
  Link,
  Row,
  SPORT_ICONS,
} from '../../../components';
import {selectRecords, useAppSelector} from '../../../core';
import type {History} from '../useHistory';

interface SportChipsContainerProps {
  history: History;
}

/** The sports that have a workout, and the others on request. */
export const SportChipsContainer: FC<SportChipsContainerProps> = ({
  history: {
    filters: {sports},
    filtersChanged,
  },
}) => {
  const workouts = useAppSelector(state => selectRecords(state, 'workout'));
  const trained = useMemo(
    () => new Set(workouts.map(({exercise}) => exercise.sport)),
    [workouts],
  );
  const [showsAll, setShowsAll] = useState(false);
  const shown = SPORTS.filter(
    sport => showsAll || trained.has(sport) || sports.includes(sport),
  );

  return (
    <View role="group" aria-label="Sport">
      <FieldLabel>Sport</FieldLabel>
      <Row wrap>
        {shown.map(sport => (
          <FilterChip
            key={sport}
            label={SPORT_LABELS[sport]}
            icon={SPORT_ICONS[sport]}
            checked={sports.includes(sport)}
            onChange={checked =>
              filtersChanged({
                sports: checked
                  ? [...sports, sport]
                  : sports.filter(other => other !== sport),
              })
            }
          />
        ))}
        {shown.length < SPORTS.length && (
          <Link
            label={`${SPORTS.length - shown.length} more`}
            onPress={() => setShowsAll(true)}
          />
        )}
      </Row>
    </View>
  );
};
