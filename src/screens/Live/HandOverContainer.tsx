import {type FC, Fragment} from 'react';
import {Button, Notice, Row, Text} from '../../components';
import type {Workout} from '../../../domain/model';
import {useAppSelector, useServices} from '../../core';
import {useCorrections} from '../Corrections/useCorrections';
import {selectIsCaughtUp} from '../NewSession/receiver.slice';
import {type HandOver, handOversOf} from './handOvers';
import {selectStanding} from './live.slice';

interface HandOverContainerProps {
  workout: Workout;
  athleteId: string;
  onDone: () => void;
}

/** Moves a chip with one tap. The runs that it has timed stay where they are. */
export const HandOverContainer: FC<HandOverContainerProps> = ({
  workout,
  athleteId,
  onDone,
}) => {
  const {recorder} = useServices();
  const {make} = useCorrections(workout);
  const standings = useAppSelector(({live}) => live?.standings);
  const standing = useAppSelector(state => selectStanding(state, athleteId));
  const isCaughtUp = useAppSelector(selectIsCaughtUp);
  if (!standing || !standings) {
    return null;
  }
  // A hand-over applies after the last received pass, so it would move undelivered runs too.
  if (!isCaughtUp) {
    return (
      <Notice message="Chips can change hands once the receiver is connected and has sent every time." />
    );
  }

  const handOver = ({chipId, taker}: HandOver): void => {
    const pass = recorder.lastPassOf(chipId);
    onDone();
    make(
      pass
        ? {kind: 'handOver', pass, athleteId: taker.athleteId}
        : {kind: 'assignChip', chipId, athleteId: taker.athleteId},
      `${taker.name} now has chip ${chipId}`,
    );
  };

  const groups = handOversOf(standing, standings);
  if (groups.length === 0) {
    return (
      <Text color="quiet">
        Nobody has a chip yet. When one passes a transmitter, it shows here on
        Live for you to assign.
      </Text>
    );
  }
  return groups.map(({title, handOvers}) => (
    <Fragment key={title}>
      <Text variant="strong" level={3}>
        {title}
      </Text>
      <Row wrap>
        {handOvers.map(each => (
          <Button
            key={each.chipId + each.taker.athleteId}
            grow
            variant="outline"
            label={each.label}
            aria-label={`${title} ${each.label}`}
            onPress={() => handOver(each)}
          />
        ))}
      </Row>
    </Fragment>
  ));
};
