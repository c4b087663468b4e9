import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {Button, IconButton, Row} from '../../components';
import {TutorialTarget} from '../Tutorial/TutorialTarget';
import type {LiveLayout} from './liveLayout';
import {StopContainer} from './StopContainer';
import {VoiceContainer} from './VoiceContainer';

export interface LiveControlHandlers {
  onMore: () => void;
  onFullScreen: () => void;
  onStop: () => void;
}

interface LiveControlsProps extends LiveControlHandlers {
  layout: LiveLayout;
}

/** The buttons of the action bar or, in landscape, of the side panel. */
export const LiveControls: FC<LiveControlsProps> = ({
  layout,
  onMore,
  onFullScreen,
  onStop,
}) => (
  <>
    <Row style={iconRowStyles[layout]}>
      <IconButton
        outlined
        icon="dots-horizontal"
        label="More"
        onPress={onMore}
      />
      <VoiceContainer />
    </Row>
    <TutorialTarget tip="fullScreen" style={buttonStyles[layout]}>
      <Button
        variant="outline"
        icon="fullscreen"
        label="Full screen"
        style={buttonStyles.narrowPadding}
        onPress={onFullScreen}
      />
    </TutorialTarget>
    <TutorialTarget tip="stop" style={buttonStyles[layout]}>
      <StopContainer onStop={onStop} />
    </TutorialTarget>
  </>
);

const iconRowStyles = StyleSheet.create({
  portrait: {},
  landscape: {justifyContent: 'center'},
  twoColumns: {flexGrow: 1},
});

const buttonStyles = StyleSheet.create({
  portrait: {flexGrow: 1},
  landscape: {},
  twoColumns: {minWidth: 220},
  narrowPadding: {paddingHorizontal: 4, gap: 2},
});
