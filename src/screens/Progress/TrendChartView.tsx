import {type FC, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path, Rect, Text as SvgText} from 'react-native-svg';
import {better, type Mark, trendChart} from '../../../domain/progress';
import {Touchable, useCardWidth} from '../../components';
import {fonts, radius, useTheme} from '../../utils';
import type {MarkWords} from './useMarkWords';

interface TrendChartViewProps {
  /** Oldest first, and at least one. */
  marks: readonly Mark[];
  words: MarkWords;
  onOpen: (mark: Mark) => void;
}

const PLOT = {lowest: 150, highest: 420, heightToWidth: 0.45};
const ABOVE = 10;
const BELOW = 24;
const AXIS = {fontFamily: fonts.figure, fontSize: 12};
const FLAG = {fontFamily: fonts.figureBold, fontSize: 14};
const FLAG_HEIGHT = 24;
const POLE = 24;

/** Digits are 0.6 em wide, and letters about as much. */
const widthOf = (text: string, {fontSize}: {fontSize: number}): number =>
  text.length * fontSize * 0.6;

export const TrendChartView: FC<TrendChartViewProps> = ({
  marks,
  words,
  onOpen,
}) => {
  const {colors} = useTheme();
  const [fullWidth, onLayout] = useCardWidth();

  const left =
    widthOf(
      words.format.time(Math.max(...marks.map(({shownMs}) => shownMs))),
      AXIS,
    ) + 14;
  const width = fullWidth - left;
  const height = Math.min(
    PLOT.highest,
    Math.max(PLOT.lowest, width * PLOT.heightToWidth),
  );
  const {line, area, ticks, points} = useMemo(
    () => trendChart(marks, width, height),
    [marks, width, height],
  );
  const keptInside = (x: number, room: number): number =>
    Math.min(width - room / 2, Math.max(room / 2, x));

  const best = marks.reduce(better);
  const flagWidth = widthOf(words.time(best), FLAG) + 16;
  const dayWidth = Math.max(
    ...points.map(({mark}) => widthOf(words.day(mark), AXIS)),
  );
  const days = points.reduceRight<{mark: Mark; x: number}[]>((later, point) => {
    const x = keptInside(point.x, dayWidth);
    return (later[0]?.x ?? Infinity) - x > dayWidth + 16
      ? [{...point, x}, ...later]
      : later;
  }, []);

  return (
    <View onLayout={onLayout}>
      <Svg aria-hidden width="100%" height={ABOVE + height + BELOW}>
        <G transform={`translate(${left} ${ABOVE})`}>
          {ticks.map(({timeMs, y}) => (
            <G key={timeMs}>
              <Path d={`M0 ${y}H${width}`} stroke={colors.line} />
              <SvgText
                {...AXIS}
                x={-7}
                y={y + 4}
                textAnchor="end"
                fill={colors.quiet}>
                {words.format.time(timeMs)}
              </SvgText>
            </G>
          ))}
          {days.map(({mark, x}) => (
            <SvgText
              {...AXIS}
              key={mark.workout.id}
              x={x}
              y={height + 18}
              textAnchor="middle"
              fill={colors.quiet}>
              {words.day(mark)}
            </SvgText>
          ))}
          <Path d={area} fill={colors.accent} fillOpacity={0.16} />
          <Path
            d={line}
            fill="none"
            stroke={colors.accent}
            strokeWidth={marks.length > 3 * points.length ? 1 : 2.5}
            strokeLinejoin="round"
          />
          {points.map(({mark, x, y}) => (
            <Circle
              key={mark.workout.id}
              cx={x}
              cy={y}
              r={4}
              fill={colors.card}
              stroke={colors.accent}
              strokeWidth={2}
            />
          ))}
          {points
            .filter(({mark}) => mark === best)
            .map(({x, y}) => (
              <G key="best" fill={colors.amber}>
                <Rect x={x - 1} y={y - POLE - 4} width={2} height={POLE} />
                <Circle
                  cx={x}
                  cy={y}
                  r={7}
                  stroke={colors.card}
                  strokeWidth={2}
                />
                <G
                  transform={`translate(${keptInside(x, flagWidth)} ${y - POLE})`}>
                  <Rect
                    x={-flagWidth / 2}
                    y={-FLAG_HEIGHT}
                    width={flagWidth}
                    height={FLAG_HEIGHT}
                    rx={FLAG_HEIGHT / 2}
                  />
                  <SvgText
                    {...FLAG}
                    y={-7}
                    textAnchor="middle"
                    fill={colors.onAccent}>
                    {words.time(best)}
                  </SvgText>
                </G>
              </G>
            ))}
        </G>
      </Svg>
      <View role="group" aria-label="Trend" style={[styles.targets, {left}]}>
        {points.map(({mark}) => (
          <Touchable
            key={mark.workout.id}
            aria-label={`${words.time(mark)} on ${words.day(mark)}, open the workout`}
            style={styles.target}
            onPress={() => onOpen(mark)}
          />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  targets: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
  },
  // Narrower than a thumb where points crowd; the list below opens the same workouts.
  target: {flex: 1, minWidth: 0, borderRadius: radius.row},
});
