import type {FC} from 'react';
import {Circle, Ellipse, G, Path, Rect, Text} from 'react-native-svg';
import {fonts, useArtColors} from '../../../utils';

interface Point {
  x: number;
  y: number;
}

interface StrokeProps {
  d: string;
  color: string;
  width: number;
  square?: boolean;
}

export const Stroke: FC<StrokeProps> = ({d, color, width, square}) => (
  <Path
    d={d}
    fill="none"
    stroke={color}
    strokeWidth={width}
    strokeLinecap={square ? 'butt' : 'round'}
    strokeLinejoin="round"
  />
);

interface LetteringProps extends Point {
  size: number;
  color: string;
  children: string;
}

export const Lettering: FC<LetteringProps> = ({size, color, ...text}) => (
  <Text
    {...text}
    textAnchor="middle"
    fontFamily={fonts.figureBold}
    fontSize={size}
    fill={color}
  />
);

export const Shadow: FC<Point & {width: number}> = ({x, y, width}) => (
  <Ellipse
    cx={x}
    cy={y}
    rx={width / 2}
    ry={5}
    fill={useArtColors().shadow}
    opacity={0.7}
  />
);

export const WornChip: FC<Point> = ({x, y}) => {
  const {amber, white} = useArtColors();
  return (
    <Circle cx={x} cy={y} r={8} fill={amber} stroke={white} strokeWidth={3} />
  );
};

interface GateProps {
  number: number;
  /** Where its line meets the near edge of the track, and the far one. */
  nearX: number;
  farX: number;
}

/** A transmitter, and its field across the track. */
export const Gate: FC<GateProps> = ({number, nearX, farX}) => {
  const {accent, amber, charcoal, white} = useArtColors();
  return (
    <G>
      <Path
        d={`M${nearX - 20} 293L${farX - 10} 209h20L${nearX + 20} 293z`}
        fill={accent}
        opacity={0.55}
      />
      <Stroke square d={`M${nearX} 294L${farX} 208`} color={white} width={3} />
      <G transform={`translate(${nearX} 320) scale(1.1)`}>
        <Stroke
          d="M-6-36a9 9 0 0 1 12 0M-11-41a16 16 0 0 1 22 0"
          color={white}
          width={2}
        />
        <Path d="M-13-2L-9-26q.7-4 4-4h10q3.3 0 4 4L13-2z" fill={charcoal} />
        <Rect x={-16} y={-4} width={32} height={5} rx={2.5} fill={amber} />
        <Lettering x={0} y={-11} size={14} color={white}>
          {String(number)}
        </Lettering>
      </G>
    </G>
  );
};
