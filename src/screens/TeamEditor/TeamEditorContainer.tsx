import type {FC} from 'react';
import type {Team} from '../../../domain/model';
import {Card} from '../../components';
import {useTeamForm} from '../../hooks/useTeamForm';
import type {LibraryScreenProps} from '../../navigation/routes';
import {EditorContainer} from '../Library/EditorContainer';
import {
  type EditorProps,
  EditorRouteContainer,
} from '../Library/EditorRouteContainer';
import {TeamFields} from './TeamFields';

const TeamEditor: FC<EditorProps<Team>> = ({initial}) => {
  const form = useTeamForm(initial);
  return (
    <EditorContainer kind="team" initial={initial} form={form}>
      <Card>
        <TeamFields form={form} />
      </Card>
    </EditorContainer>
  );
};

export const TeamEditorContainer: FC<LibraryScreenProps<'TeamEditor'>> = ({
  route: {params},
}) => <EditorRouteContainer {...params} kind="team" Editor={TeamEditor} />;
