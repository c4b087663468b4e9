import type {FC} from 'react';
import {View} from 'react-native';
import type {Formatter} from '../../../domain/format';
import {
  Button,
  Card,
  EmptyState,
  ListRow,
  Notice,
  Screen,
} from '../../components';
import type {Import} from '../../hooks/useImport';
import {CodePageCard} from './CodePageCard';
import {FileCard} from './FileCard';
import {ImportedWorkoutCard} from './ImportedWorkoutCard';
import {PlannedCard} from './PlannedCard';
import {athleteDetail, teamDetail} from './wording';

interface FileImportViewProps extends Import {
  format: Formatter;
}

export const FileImportView: FC<FileImportViewProps> = ({
  fileName,
  refusal,
  preview,
  codePageOptions,
  codePage,
  setCodePage,
  saving,
  format,
  chooseFile,
  choose,
  save,
}) => (
  <Screen
    title="Import"
    actions={
      preview?.edits ? (
        <>
          <Button
            variant="outline"
            label="Choose another file"
            disabled={saving}
            onPress={chooseFile}
          />
          <Button
            grow
            icon="check"
            label="Import"
            busy={saving}
            onPress={save}
          />
        </>
      ) : (
        <Button
          grow
          icon="file-import-outline"
          label={fileName ? 'Choose another file' : 'Choose a file'}
          onPress={chooseFile}
        />
      )
    }>
    {fileName ? (
      // A roster's preview holds no control, and the keyboard needs a place to scroll it from.
      <View
        role="region"
        aria-label="Chosen file"
        aria-live="polite"
        tabIndex={0}>
        <FileCard
          {...{fileName, refusal, preview}}
          isLoading={!preview && codePageOptions.length === 0}
        />
      </View>
    ) : (
      <Card>
        <EmptyState
          title="Bring your squad along"
          message="Choose a CSV file. You see what it holds before anything is added."
        />
        {refusal && <Notice error message={refusal} />}
        <ListRow
          icon="account-group"
          title="A roster from a spreadsheet"
          detail="A row for each athlete, under the heading Name, or First name and Last name. Chip, Team and Max HR are optional. Save it as CSV."
        />
        <ListRow
          icon="timer-outline"
          title="A workout from MyFreelap"
          detail="Export it from MyFreelap as CSV. It joins your workouts, with every run and intermediate."
        />
      </Card>
    )}
    {codePageOptions.length > 0 && (
      <CodePageCard
        options={codePageOptions}
        codePage={codePage}
        onChange={setCodePage}
      />
    )}
    {preview && (
      <>
        {preview.workout && (
          <ImportedWorkoutCard
            planned={preview.workout}
            exercises={preview.fittingExercises}
            format={format}
            onChoose={choose}
          />
        )}
        <PlannedCard
          title="Athletes"
          planned={preview.athletes}
          detailOf={athleteDetail}
        />
        <PlannedCard
          title="Teams"
          icon="account-group"
          planned={preview.teams}
          detailOf={teamDetail}
        />
      </>
    )}
  </Screen>
);
