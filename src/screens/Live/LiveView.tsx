import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, Card, Screen} from '../../components';
import {size, useLayout} from '../../utils';
import type {ChosenLap} from '../Corrections/LapSheetContainer';
import {TutorialTarget} from '../Tutorial/TutorialTarget';
import {LapsContainer} from './LapsContainer';
import {LatestFinisherContainer} from './LatestFinisherContainer';
import {LatestPassContainer} from './LatestPassContainer';
import {LinkBannerContainer} from './LinkBannerContainer';
import {LooseEndsContainer} from './LooseEndsContainer';
import {MoreContainer} from './MoreContainer';
import {SoloContainer} from './SoloContainer';
import {StopContainer} from './StopContainer';
import {TeamCard} from './TeamCard';
import type {Scene} from './useScene';
import {VoiceContainer} from './VoiceContainer';

interface LiveViewProps {
  scene: Scene;
  onOpenAthlete: (athleteId: string) => void;
  onOpenLap: (chosen: ChosenLap) => void;
  onFullScreen: () => void;
  onStop: () => void;
}

const TWO_COLUMNS_FROM = 1100;
const TEAM_HEADING_FROM = 520;

/** Only arranges. Each part follows its own share of the session, so a pass redraws little. */
export const LiveView: FC<LiveViewProps> = ({
  scene,
  onOpenAthlete,
  onOpenLap,
  onFullScreen,
  onStop,
}) => {
  const {width, height, gutter} = useLayout();
  const {workout} = scene;
  const solo = workout.roster.length === 1 ? workout.roster[0] : undefined;
  const twoColumns = width >= TWO_COLUMNS_FROM;
  const column = twoColumns && styles.fill;
  const action = twoColumns ? styles.wideAction : styles.grow;

  return (
    <Screen
      title="Live"
      scroll={Boolean(solo)}
      fullWidth={twoColumns}
      actions={
        <>
          <MoreContainer workout={workout} />
          <VoiceContainer />
          {twoColumns && <View style={styles.grow} />}
          <TutorialTarget tip="fullScreen" style={action}>
            <Button
              variant="outline"
              icon="fullscreen"
              label="Full screen"
              style={styles.tight}
              onPress={onFullScreen}
            />
          </TutorialTarget>
          <TutorialTarget tip="stop" style={action}>
            <StopContainer onStop={onStop} />
          </TutorialTarget>
        </>
      }>
      <View style={[!solo && styles.fill, {gap: gutter}]}>
        <LinkBannerContainer />
        {solo ? (
          <View style={[twoColumns && styles.columns, {gap: gutter}]}>
            <View style={column}>
              <TutorialTarget tip="live">
                <SoloContainer scene={scene} athleteId={solo.athleteId} />
              </TutorialTarget>
            </View>
            <Card style={column}>
              <LooseEndsContainer workout={workout} />
              <LatestPassContainer />
              <LapsContainer
                scene={scene}
                athleteId={solo.athleteId}
                onOpenLap={onOpenLap}
              />
            </Card>
          </View>
        ) : (
          <View style={[styles.fill, styles.columns, {gap: gutter}]}>
            <View style={styles.standings}>
              <TeamCard
                scene={scene}
                width={Math.min(size.column, width - 2 * gutter)}
                compact={height < TEAM_HEADING_FROM}
                onOpenAthlete={onOpenAthlete}
              />
            </View>
            {twoColumns && (
              <View style={column}>
                <LatestFinisherContainer scene={scene} />
              </View>
            )}
          </View>
        )}
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  grow: {flexGrow: 1},
  wideAction: {minWidth: 220},
  columns: {flexDirection: 'row'},
  standings: {flex: 1.5},
  tight: {paddingHorizontal: 4, gap: 2},
});
