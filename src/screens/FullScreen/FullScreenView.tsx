import {type FC, useContext, useEffect} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {TileMetric} from '../../../domain/model';
import {
  ChromeContext,
  IconButton,
  Row,
  Segmented,
  Text,
} from '../../components';
import {makeStyles, size, space} from '../../utils';
import {LinkBannerContainer} from '../Live/LinkBannerContainer';
import {PREFERENCES} from '../Settings/preferences';
import {Swipe} from './Swipe';
import {TILE_GAP} from './tileSize';
import {TileWall, type TileWallProps} from './TileWall';

interface FullScreenViewProps extends TileWallProps {
  /** False for a course without a distance. */
  hasSpeed: boolean;
  onMetric: (metric: TileMetric) => void;
  onChooseTiles: () => void;
  onLeave: () => void;
}

export const FullScreenView: FC<FullScreenViewProps> = ({
  hasSpeed,
  onMetric,
  onChooseTiles,
  onLeave,
  ...wall
}) => {
  const styles = useStyles();
  const {top, right, bottom, left} = useSafeAreaInsets();
  const {banner, onTitle} = useContext(ChromeContext);
  const {exercise, roster} = wall.scene.workout;

  useEffect(() => {
    onTitle?.('Full screen');
  }, [onTitle]);

  const clear = {
    paddingTop: Math.max(TILE_GAP, top),
    paddingRight: Math.max(TILE_GAP, right),
    paddingBottom: Math.max(TILE_GAP, bottom),
    paddingLeft: Math.max(TILE_GAP, left),
  };
  return (
    <View role="main" aria-label="Full screen" style={[styles.page, clear]}>
      {banner}
      <LinkBannerContainer />
      <Swipe
        enabled={hasSpeed}
        onSwipe={() => onMetric(wall.metric === 'time' ? 'speed' : 'time')}>
        <TileWall {...wall} />
      </Swipe>
      <Row style={styles.controls}>
        {roster.length > 1 && (
          <IconButton
            outlined
            icon="account-group"
            label="Choose tiles"
            onPress={onChooseTiles}
          />
        )}
        {hasSpeed ? (
          <View style={[styles.middle, styles.edged]}>
            <Segmented
              label="Figure on the tiles"
              options={PREFERENCES.fullScreenMetric.options}
              value={wall.metric}
              onChange={onMetric}
            />
          </View>
        ) : (
          <Text
            color="quiet"
            align="center"
            numberOfLines={1}
            style={styles.middle}>
            {exercise.name}
          </Text>
        )}
        <IconButton
          outlined
          icon="fullscreen-exit"
          label="Leave full screen"
          onPress={onLeave}
        />
      </Row>
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  page: {
    flex: 1,
    gap: TILE_GAP,
    overflow: 'hidden',
    backgroundColor: colors.header,
  },
  controls: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingHorizontal: space.sm,
  },
  middle: {flex: 1},
  edged: {borderRadius: 24, borderWidth: 1, borderColor: colors.line},
}));
