import type {FC} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Card} from '../../components';
import {useLayout} from '../../utils';
import type {ChosenLap} from '../Corrections/LapSheetContainer';
import {TutorialTarget} from '../Tutorial/TutorialTarget';
import {LapsContainer} from './LapsContainer';
import {LatestPassContainer} from './LatestPassContainer';
import {LiveChipsContainer} from './LiveChipsContainer';
import type {LiveLayout} from './liveLayout';
import {MissingPassesContainer} from './MissingPassesContainer';
import {SoloContainer} from './SoloContainer';
import type {Scene} from './useScene';

interface SoloResultsProps {
  scene: Scene;
  layout: LiveLayout;
  athleteId: string;
  onOpenLap: (chosen: ChosenLap) => void;
}

export const SoloResults: FC<SoloResultsProps> = ({
  scene,
  layout,
  athleteId,
  onOpenLap,
}) => {
  const {gutter} = useLayout();
  const hasTwoColumns = layout === 'twoColumns';
  const columnStyle = hasTwoColumns && styles.fill;
  // The negative margin extends the viewport over the screen padding, so that nothing is clipped there.
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={{margin: -gutter}}
      contentContainerStyle={[
        hasTwoColumns && styles.columns,
        {gap: gutter, padding: gutter},
      ]}>
      <View style={columnStyle}>
        <TutorialTarget tip="live">
          <SoloContainer scene={scene} athleteId={athleteId} />
        </TutorialTarget>
      </View>
      <Card style={columnStyle}>
        <MissingPassesContainer />
        <LiveChipsContainer workout={scene.workout} />
        {layout !== 'landscape' && <LatestPassContainer />}
        <LapsContainer {...{scene, athleteId, onOpenLap}} />
      </Card>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  columns: {flexDirection: 'row'},
});
