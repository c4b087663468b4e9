import type {FC, PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {
  countOf,
  formatElapsed,
  getLapNoun,
  joinDetails,
  whoTrained,
} from '../../../domain/format';
import type {Stored, SyncState, Workout} from '../../../domain/model';
import {
  Button,
  Card,
  CardHeading,
  ConfirmDialog,
  FormTextField,
  Screen,
  useConfirmation,
} from '../../components';
import {TutorialTarget} from '../Tutorial/TutorialTarget';

interface SummaryViewProps extends PropsWithChildren {
  workout: Stored<Workout>;
  isSaving: boolean;
  isStorageFailing: boolean;
  onSave: () => void;
  onDiscard: () => void;
}

const WHERE_KEPT: Record<SyncState, string> = {
  local: 'Kept on this device.',
  conflict: 'Kept on this device.',
  pending: 'Kept on this device. Syncs when you’re online.',
  synced: 'Kept on this device and in your account.',
};

/** Goes inside a form with the field `title`. Its children are the results. */
export const SummaryView: FC<SummaryViewProps> = ({
  workout,
  isSaving,
  isStorageFailing,
  onSave,
  onDiscard,
  children,
}) => {
  const {ask, dialog} = useConfirmation(onDiscard);
  const {exercise, startedAt, endedAt} = workout;
  const laps = countOf(
    workout.summary.reduce((sum, {lapCount}) => sum + lapCount, 0),
    getLapNoun(exercise),
  );
  const lasted = formatElapsed((endedAt ?? startedAt) - startedAt);

  return (
    <Screen
      title="Summary"
      aside={
        <Card>
          <FormTextField
            name="title"
            label="Workout name"
            icon="pencil-outline"
            selectTextOnFocus
            enterKeyHint="done"
            hint={isStorageFailing ? undefined : WHERE_KEPT[workout.sync.state]}
            readOnly={isSaving}
            onSubmitEditing={onSave}
          />
        </Card>
      }
      actions={
        <>
          <Button variant="danger" label="Discard" onPress={ask} />
          <TutorialTarget tip="save" style={styles.save}>
            <Button
              icon="check"
              label="Save workout"
              busy={isSaving}
              onPress={onSave}
            />
          </TutorialTarget>
          <ConfirmDialog
            destructive
            {...dialog}
            title="Discard this workout?"
            message={`It is deleted for good, with its ${laps}.`}
            cancelLabel="Keep it"
            confirmLabel="Discard workout"
          />
        </>
      }>
      <Card>
        <CardHeading
          icon="flag-checkered"
          title="Session complete"
          detail={joinDetails(exercise.name, whoTrained(workout), laps, lasted)}
        />
        {children}
      </Card>
    </Screen>
  );
};

const styles = StyleSheet.create({
  save: {flexGrow: 1},
});
