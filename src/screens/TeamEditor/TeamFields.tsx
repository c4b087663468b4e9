import {FormikProvider} from 'formik';
import {type FC, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatCount} from '../../../domain/format';
import {LIMITS} from '../../../domain/model';
import {CardHeading, FormTextField, Link, Notice, Text} from '../../components';
import type {TeamForm} from '../../hooks/useTeamForm';
import {space} from '../../utils';
import {AthleteEntryRow} from './AthleteEntryRow';
import {MemberRow} from './MemberRow';

interface TeamFieldsProps {
  form: TeamForm;
}

/** A library may hold thousands, and the form's own scrolling leaves no room for a recycled list. */
const ROWS_A_PAGE = 30;

export const TeamFields: FC<TeamFieldsProps> = ({
  form: {formik, entry, candidates, setMember},
}) => {
  const [rowCount, setRowCount] = useState(ROWS_A_PAGE);
  const {athleteIds, newAthletes} = formik.values;
  const members = new Set(athleteIds);
  const shown = candidates.filter(
    ({id}, index) => index < rowCount || members.has(id),
  );
  const membersError =
    (formik.submitCount > 0 || members.size > 0) && formik.errors.athleteIds;

  return (
    <FormikProvider value={formik}>
      <View style={styles.fields}>
        <FormTextField name="name" label="Team name" autoComplete="off" />
        <CardHeading title="Members">
          <Text aria-live="polite" variant="caption" color="quiet">
            {members.size} of {LIMITS.teamSize}
          </Text>
        </CardHeading>
        <AthleteEntryRow entry={entry} />
        {membersError && <Notice error message={String(membersError)} />}
        {shown.length === 0 && entry.isBlank && (
          <Notice message="Type a name and press Enter, then the next one. Chips can wait." />
        )}
        {shown.map(athlete => (
          <MemberRow
            key={athlete.id}
            athlete={athlete}
            isMember={members.has(athlete.id)}
            isNew={newAthletes.includes(athlete)}
            onChange={setMember}
          />
        ))}
        {shown.length < candidates.length && (
          <Link
            label={`Show more (${formatCount(candidates.length - shown.length)})`}
            onPress={() => setRowCount(rowCount + ROWS_A_PAGE)}
          />
        )}
      </View>
    </FormikProvider>
  );
};

const styles = StyleSheet.create({
  fields: {gap: space.xs},
});
