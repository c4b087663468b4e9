import type {FC} from 'react';
import {View} from 'react-native';
import type {Formatter} from '../../../domain/format';
import type {TileMetric} from '../../../domain/model';
import {Figure, fittedSize, Icon, RankDisc, Row, Text} from '../../components';
import {makeStyles, radius, space} from '../../utils';
import {Flash} from '../Live/Flash';
import type {AthleteNow} from '../Live/useAthleteNow';
import {tileFigure} from './tileFigure';
import {type Size, TILE_HEAD} from './tileSize';

export interface TileLook extends Size {
  metric: TileMetric;
  fontSize: number;
  isPinned: boolean;
}

interface TileProps extends TileLook {
  now: AthleteNow;
  format: Formatter;
  showsRank: boolean;
}

export const Tile: FC<TileProps> = ({
  now,
  format,
  showsRank,
  metric,
  width,
  height,
  fontSize,
  isPinned,
}) => {
  const styles = useStyles();
  const {standing, reading, gapMs} = now;
  const leads = showsRank && standing.rank === 1;
  const isDoubtful = reading !== null && reading.lap === now.doubtfulLap;
  const figure = tileFigure(reading, metric, format);
  const aside =
    metric === 'speed' ? format.speedUnit : format.gap(gapMs || null);
  return (
    <View
      accessible
      role="listitem"
      style={[
        styles.tile,
        leads && styles.leader,
        isDoubtful && styles.doubtful,
        {width, height},
      ]}>
      <Flash reading={reading} />
      <Row style={styles.head}>
        {showsRank && <RankDisc rank={standing.rank} size={30} />}
        <Text
          variant="display"
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.name}>
          {standing.athlete.name}
        </Text>
        {isDoubtful && (
          <Icon
            name="alert-circle-outline"
            color="amber"
            label="Check this lap"
          />
        )}
        {now.hasPersonalBest && now.isAtBest && (
          <Icon name="trophy" color="good" label="Personal best" />
        )}
        {isPinned && <Icon name="pin" color="quiet" label="Pinned" />}
        <Figure
          size={fittedSize(aside, 24, 6)}
          color="quiet"
          allowFontScaling={false}>
          {aside}
        </Figure>
      </Row>
      <View style={styles.body}>
        {figure ? (
          <Figure
            size={fontSize}
            color={leads ? 'accent' : 'onHeader'}
            align="center"
            allowFontScaling={false}
            style={[styles.figure, {height: Math.ceil(fontSize * 1.25)}]}>
            {figure}
          </Figure>
        ) : (
          <Text variant="display" color="quiet" align="center">
            No {metric} yet
          </Text>
        )}
      </View>
    </View>
  );
};

const EDGE = 3;

const useStyles = makeStyles(colors => ({
  tile: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: EDGE,
    borderColor: colors.charcoal,
    backgroundColor: colors.charcoal,
  },
  leader: {borderColor: colors.accent},
  doubtful: {borderStyle: 'dashed', borderColor: colors.amber},
  head: {
    height: TILE_HEAD - 2 * EDGE,
    paddingTop: 6,
    paddingHorizontal: space.md,
  },
  name: {flex: 1, fontSize: 22},
  body: {flex: 1, justifyContent: 'center'},
  // A line of text is taller than its digits, so it overhangs the room that they fill.
  figure: {position: 'absolute', width: '100%'},
}));
