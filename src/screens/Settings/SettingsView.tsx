import type {FC, PropsWithChildren} from 'react';
import {View} from 'react-native';
import {MedallionCard, Screen, Text, TileGrid} from '../../components';
import {type PreferenceProps, PreferenceTile} from './PreferenceTile';
import type {Owner} from './useOwner';

interface SettingsViewProps extends PreferenceProps, PropsWithChildren {
  owner: Owner;
}

/** Its children are further tiles, which follow the preferences. */
export const SettingsView: FC<SettingsViewProps> = ({
  owner: {name, detail, ...figures},
  children,
  ...preference
}) => (
  <Screen title="Settings">
    <MedallionCard {...figures}>
      <View>
        <Text variant="heading" align="center" level={2}>
          {name}
        </Text>
        <Text variant="caption" color="quiet" align="center">
          {detail}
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
