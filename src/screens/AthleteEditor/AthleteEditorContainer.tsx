import type {FC} from 'react';
import type {Athlete} from '../../../domain/model';
import {Card} from '../../components';
import {useAthleteForm} from '../../hooks/useAthleteForm';
import {type LibraryScreenProps, Routes} from '../../navigation/routes';
import {EditorContainer} from '../Library/EditorContainer';
import {
  type EditorProps,
  EditorRouteContainer,
} from '../Library/EditorRouteContainer';
import {LinkCard} from '../Library/LinkCard';
import {useLibraryNavigation} from '../Library/useLibraryNavigation';
import {AthleteFields} from './AthleteFields';

const AthleteEditor: FC<EditorProps<Athlete>> = ({initial}) => {
  const {id} = initial;
  const navigation = useLibraryNavigation();
  // The chip of a duplicate stays with the original.
  const form = useAthleteForm(id ? initial : {...initial, chipId: null});
  return (
    <EditorContainer kind="athlete" initial={initial} form={form}>
      <Card>
        <AthleteFields form={form} />
      </Card>
      {id && (
        <LinkCard
          icon="chart-line"
          title="Progress"
          detail="Personal bests and trends"
          onPress={() =>
            navigation.navigate(Routes.PROGRESS, {athleteId: id}, {pop: true})
          }
        />
      )}
    </EditorContainer>
  );
};

export const AthleteEditorContainer: FC<
  LibraryScreenProps<'AthleteEditor'>
> = ({route: {params}}) => (
  <EditorRouteContainer {...params} kind="athlete" Editor={AthleteEditor} />
);
