import type {FC} from 'react';
import {Circle, G, Path, Rect} from 'react-native-svg';
import {useArtColors} from '../../../utils';
import {Gate, Lettering, Shadow, Stroke, WornChip} from './parts';
import {Scene} from './Scene';

const TIMES = ['7.42', '7.58', '7.66'];

/** A winner crosses the line, and the standings are already there. */
export const FinishPicture: FC = () => {
  const {accent, amber, card, charcoal, farLimb, lip, text} = useArtColors();
  return (
    <Scene>
      <Gate number={3} nearX={124} farX={134} />
      <Shadow x={116} y={250} width={108} />

      <Stroke d="M26 124h44M14 146h48M34 168h40" color={accent} width={5} />
      <Stroke d="M132 110l28-18 10-30" color={farLimb} width={12} />
      <Stroke d="M114 168l-16 40-42-6-5 11" color={farLimb} width={15} />
      <Stroke d="M119 168l32 28-2 42 14 2" color={text} width={16} />
      <Stroke d="M124 114l-4 28" color={accent} width={29} />
      <Stroke d="M118 156l-1.5 10" color={text} width={29} />
      <Stroke square d="M122 128l-4 29" color={accent} width={29.4} />
      <Stroke d="M117 110L93 91l-5-31" color={text} width={12} />
      <Circle cx={127} cy={78} r={16} fill={text} />
      <WornChip x={122} y={158} />
      <Stroke d="M128 44V30M110 48l-6-11M146 48l6-11" color={amber} width={5} />

      <Rect x={200} y={44} width={124} height={128} rx={22} fill={text} />
      <Path d="M202 126l-16 18 16 2z" fill={text} />
      {TIMES.map((time, index) => (
        <G key={time} transform={`translate(226 ${72 + 36 * index})`}>
          <Circle r={12} fill={index === 0 ? amber : lip} />
          <Lettering x={0} y={5} size={14} color={charcoal}>
            {String(index + 1)}
          </Lettering>
          <Lettering x={52} y={10} size={28} color={card}>
            {time}
          </Lettering>
        </G>
      ))}
    </Scene>
  );
};
