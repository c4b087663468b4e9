import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Screen} from '../../components';
import {useLayout} from '../../utils';
import type {ChosenLap} from '../Corrections/LapSheetContainer';
import {LatestFinisherContainer} from './LatestFinisherContainer';
import {LinkBannerContainer} from './LinkBannerContainer';
import {type LiveControlHandlers, LiveControls} from './LiveControls';
import {getLiveLayout} from './liveLayout';
import {SidePanel} from './SidePanel';
import {SoloResults} from './SoloResults';
import {TeamCard} from './TeamCard';
import type {Scene} from './useScene';

interface LiveViewProps extends LiveControlHandlers {
  scene: Scene;
  onOpenAthlete: (athleteId: string) => void;
  onOpenLap: (chosen: ChosenLap) => void;
}

/** Layout only: each child subscribes to its own state, so a pass does not re-render this view. */
export const LiveView: FC<LiveViewProps> = ({
  scene,
  onOpenAthlete,
  onOpenLap,
  ...handlers
}) => {
  const appLayout = useLayout();
  const layout = getLiveLayout(appLayout);
  const isLandscape = layout === 'landscape';
  const gap = {gap: appLayout.gutter};
  const {workout} = scene;
  const solo = workout.roster.length === 1 ? workout.roster[0] : undefined;
  const controls = <LiveControls layout={layout} {...handlers} />;

  const results = solo ? (
    <SoloResults {...{scene, layout, onOpenLap}} athleteId={solo.athleteId} />
  ) : (
    <View style={[styles.fill, styles.columns, gap]}>
      <View style={styles.standings}>
        <TeamCard {...{scene, onOpenAthlete}} compact={isLandscape} />
      </View>
      {layout === 'twoColumns' && (
        <View style={styles.fill}>
          <LatestFinisherContainer scene={scene} />
        </View>
      )}
    </View>
  );

  return (
    <Screen
      title="Live"
      scroll={false}
      fullWidth={layout !== 'portrait'}
      actions={!isLandscape && controls}>
      <View style={[styles.fill, styles.columns, gap]}>
        <View style={[styles.fill, gap]}>
          <LinkBannerContainer />
          {results}
        </View>
        {isLandscape && <SidePanel workout={workout}>{controls}</SidePanel>}
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  columns: {flexDirection: 'row'},
  standings: {flex: 1.5},
});
