import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {Figure, fittedSize, Inset, RankDisc, Row, Text} from '../../components';
import {space} from '../../utils';
import type {Placing} from './placings';

interface PodiumProps {
  /** Up to three, the winner first. */
  placings: readonly Placing[];
}

export const Podium: FC<PodiumProps> = ({placings: [first, second, third]}) => (
  <Row gap={6} style={styles.podium}>
    {(third ? [second, first, third] : [first, second]).map(
      placing =>
        placing && (
          <Inset
            key={placing.athleteId}
            accessible
            tone={placing.rank === 1 ? 'best' : 'plain'}
            style={[styles.step, placing.rank !== 1 && styles.lower]}>
            <RankDisc rank={placing.rank} size={placing.rank === 1 ? 36 : 24} />
            <Figure size={fittedSize(placing.time, 28, 5.4)}>
              {placing.time}
            </Figure>
            <Text
              variant="label"
              align="center"
              numberOfLines={2}
              style={styles.name}>
              {placing.name}
            </Text>
            <Figure size={13} weight="regular" color="quiet" align="center">
              {placing.aside}
            </Figure>
            {placing.isPersonalBest && (
              <Text variant="caption" color="good" align="center">
                Personal best
              </Text>
            )}
          </Inset>
        ),
    )}
  </Row>
);

const styles = StyleSheet.create({
  podium: {alignItems: 'stretch'},
  step: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: space.sm,
  },
  lower: {marginTop: space.md},
  name: {alignSelf: 'stretch'},
});
