import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import type {Standing} from '../../../domain/timing';
import {Dropdown, FieldRow, Link} from '../../components';

interface AthleteSwitchProps {
  standings: readonly Standing[];
  athleteId: string;
  onAthlete: (athleteId: string) => void;
  onStandings: () => void;
}

export const AthleteSwitch: FC<AthleteSwitchProps> = ({
  standings,
  athleteId,
  onAthlete,
  onStandings,
}) => (
  <FieldRow>
    <Dropdown
      bare
      label="Laps of"
      options={standings.map(({athlete}) => ({
        value: athlete.athleteId,
        label: athlete.name,
      }))}
      value={athleteId}
      style={styles.athlete}
      onChange={onAthlete}
    />
    <Link label="Standings" onPress={onStandings} />
  </FieldRow>
);

const styles = StyleSheet.create({
  athlete: {flex: 1},
});
