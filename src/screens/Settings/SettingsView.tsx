import type {FC, PropsWithChildren} from 'react';
import {View} from 'react-native';
import {formatCount} from '../../../domain/format';
import {MedallionCard, Screen, Text, TileGrid} from '../../components';
import {type PreferenceProps, PreferenceTile} from './PreferenceTile';

interface SettingsViewProps extends PreferenceProps, PropsWithChildren {
  workoutCount: number;
  athleteCount: number;
  exerciseCount: number;
}

/** Its children are further tiles, which follow the preferences. */
export const SettingsView: FC<SettingsViewProps> = ({
  workoutCount,
  athleteCount,
  exerciseCount,
  children,
  ...preference
}) => (
  <Screen title="Settings">
    <MedallionCard
      left={{value: formatCount(athleteCount), label: 'Athletes'}}
      right={{value: formatCount(exerciseCount), label: 'Exercises'}}
      medallion={{
        value: formatCount(workoutCount),
        label: workoutCount === 1 ? 'workout' : 'workouts',
        progress: 1,
      }}>
      <View>
        <Text variant="heading" align="center" level={2}>
          This device
        </Text>
        <Text variant="caption" color="quiet" align="center">
          Your times are saved here automatically.
        </Text>
      </View>
      <TileGrid>
        <PreferenceTile name="timeFormat" {...preference} />
        <PreferenceTile name="distanceUnit" {...preference} />
        <PreferenceTile name="speedUnit" {...preference} />
        <PreferenceTile name="fullScreenTiles" {...preference} />
        <PreferenceTile name="fullScreenMetric" {...preference} />
        <PreferenceTile name="theme" {...preference} />
        {children}
      </TileGrid>
    </MedallionCard>
  </Screen>
);
