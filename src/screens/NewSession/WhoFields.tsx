import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {countOf} from '../../../domain/format';
import {
  Button,
  Dropdown,
  FieldLabel,
  IconButton,
  Notice,
  type Option,
  Row,
  Segmented,
} from '../../components';
import {space} from '../../utils';
import {Attendance} from './Attendance';
import type {Choices} from './choices';
import type {SetupForm} from './useSetup';

interface WhoFieldsProps {
  form: SetupForm;
  /** Opens the form for a new athlete or team, whichever is being chosen. */
  onAdd: () => void;
}

const WHO: Option<Choices['who']>[] = [
  {value: 'athlete', label: 'Athlete'},
  {value: 'team', label: 'Team'},
];

export const WhoFields: FC<WhoFieldsProps> = ({form, onAdd}) => {
  const {who, athletes, athlete, teams, team, invited} = form.choices;
  const isTeam = who === 'team';
  const label = isTeam ? 'Team' : 'Athlete';
  const addLabel = isTeam ? 'Add a team' : 'Add an athlete';
  const options = isTeam
    ? teams.map(({id, name, athleteIds}) => ({
        value: id,
        label: name,
        detail: countOf(athleteIds.length, 'athlete'),
      }))
    : athletes.map(({id, name, chipId}) => ({
        value: id,
        label: name,
        detail: chipId ?? 'No chip',
      }));

  return (
    <View style={styles.fields}>
      <Segmented
        label="Who to time"
        options={WHO}
        value={who}
        onChange={chosen => form.choose({who: chosen})}
      />
      {options.length === 0 ? (
        <Button icon="plus" label={addLabel} onPress={onAdd} />
      ) : (
        <View>
          <FieldLabel>{label}</FieldLabel>
          <Row>
            <Dropdown
              key={who}
              bare
              // Attendance shows the team's size.
              hideDetail={isTeam}
              label={label}
              icon={isTeam ? 'account-group' : 'account-outline'}
              options={options}
              value={(isTeam ? team : athlete)?.id ?? null}
              style={styles.choice}
              onChange={id =>
                form.choose(isTeam ? {teamId: id} : {athleteId: id})
              }
            />
            <IconButton outlined icon="plus" label={addLabel} onPress={onAdd} />
          </Row>
        </View>
      )}
      {isTeam && invited.length > 0 && (
        <Attendance
          invited={invited}
          present={form.present}
          onChange={form.setPresent}
        />
      )}
      {isTeam && team && invited.length === 0 && (
        <Notice
          error
          message="This team has no athletes. Add some in Library, or choose another."
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fields: {gap: space.md},
  choice: {flex: 1},
});
