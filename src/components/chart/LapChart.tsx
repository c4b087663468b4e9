import {type FC, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path, type PathProps, Text as SvgText} from 'react-native-svg';
import type {Chart, ChartSize, ShapeRole} from '../../../domain/chart';
import {fonts, space, type Theme, useTheme} from '../../utils';
import {Row} from '../base/Row';
import {Text} from '../base/Text';
import {useCardWidth} from '../cards/useCardWidth';

interface LapChartProps {
  /** Gives null where there is nothing to draw. */
  draw: (size: ChartSize) => Chart | null;
}

const HEIGHT = 160;
/** For the figure over a bar that reaches the top. */
const HEADROOM = 3;
const FONT_SIZE = 12;

const paintsOf = ({dark, colors}: Theme): Record<ShapeRole, PathProps> => ({
  grid: {stroke: colors.line},
  lap: {fill: colors.accent},
  fastest: {fill: dark ? colors.amber : colors.indigo},
  excluded: {stroke: colors.outline, strokeWidth: 1.5, strokeDasharray: [4, 3]},
  range: {fill: colors.accent, fillOpacity: 0.3},
  trend: {
    stroke: colors.link,
    strokeWidth: 2,
    strokeLinejoin: 'round',
    strokeLinecap: 'round',
  },
});

export const LapChart: FC<LapChartProps> = ({draw}) => {
  const theme = useTheme();
  const [width, onLayout] = useCardWidth();
  const chart = useMemo(
    () => draw({width, height: HEIGHT, fontSize: FONT_SIZE}),
    [draw, width],
  );
  if (!chart) {
    return null;
  }
  const paints = paintsOf(theme);
  return (
    <View style={styles.chart} onLayout={onLayout}>
      <Row gap={6}>
        <Text variant="strong" level={3} style={styles.title}>
          {chart.title}{' '}
          <Text variant="caption" color="quiet">
            {chart.unit}
            {chart.lowerIsFaster && ', lower is faster'}
          </Text>
        </Text>
        <View style={[styles.key, {backgroundColor: paints.fastest.fill}]} />
        <Text variant="caption" color="quiet">
          Fastest
        </Text>
      </Row>
      <View accessible role="img" aria-label={chart.description}>
        <Svg
          aria-hidden
          width="100%"
          height={HEIGHT + HEADROOM}
          viewBox={`0 ${-HEADROOM} ${width} ${HEIGHT + HEADROOM}`}>
          {chart.shapes.map(({role, path}, index) => (
            <Path key={index} d={path} fill="none" {...paints[role]} />
          ))}
          {chart.labels.map(({role, text, x, y, anchor}, index) => (
            <SvgText
              key={index}
              x={x}
              y={y}
              textAnchor={anchor}
              fontSize={FONT_SIZE}
              fontFamily={role === 'fastest' ? fonts.figureBold : fonts.figure}
              fill={
                theme.colors[
                  role === 'lap' || role === 'fastest' ? 'text' : 'quiet'
                ]
              }>
              {text}
            </SvgText>
          ))}
        </Svg>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: {gap: space.xs},
  title: {flex: 1},
  key: {width: 10, height: 10, borderRadius: 3},
});
