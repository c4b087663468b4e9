import type {FC} from 'react';
import {Circle, G, Rect} from 'react-native-svg';
import {useArtColors} from '../../../utils';
import {Shadow, Stroke} from './parts';
import {Scene} from './Scene';

/** The receiver, on its tripod, reaches a phone by Bluetooth. */
export const ReceiverPicture: FC = () => {
  const {accent, amber, card, charcoal, farLimb, line, text, white} =
    useArtColors();
  return (
    <Scene>
      <Shadow x={62} y={254} width={84} />
      <Stroke
        d="M62 170v76M62 200l-26 51M62 200l26 51"
        color={farLimb}
        width={7}
      />
      <Stroke d="M44 124V96" color={text} width={6} />
      <Circle cx={44} cy={93} r={6} fill={amber} />
      <Rect x={30} y={120} width={64} height={50} rx={12} fill={text} />
      <Rect x={40} y={167} width={44} height={7} rx={3.5} fill={amber} />
      <Stroke
        d="M47 156v-4M57 156v-10M67 156v-16M77 156v-22"
        color={accent}
        width={6}
      />

      <Stroke
        d="M122 133a20 20 0 0 0 0 24M111 125a34 34 0 0 0 0 40M188 133a20 20 0 0 1 0 24M199 125a34 34 0 0 1 0 40"
        color={accent}
        width={5}
      />
      <Circle cx={155} cy={145} r={26} fill={accent} />
      <Stroke d="M146 137l18 16-9 8v-32l9 8-18 16" color={white} width={3.5} />

      <Shadow x={259} y={254} width={100} />
      <G transform="translate(266 156) rotate(5)">
        <Rect x={-48} y={-92} width={96} height={184} rx={18} fill={text} />
        <Rect x={-43} y={-87} width={86} height={174} rx={13} fill={card} />
        <Stroke d="M-9-78H9" color={text} width={6} />
        <Circle
          cy={-28}
          r={26}
          fill={charcoal}
          stroke={accent}
          strokeWidth={10}
        />
        <Stroke d="M-9-28l6 7 12-14" color={white} width={4.5} />
        <Stroke d="M-26 20h52M-16 34h32" color={line} width={6} />
        <Stroke d="M-23 64h46" color={accent} width={22} />
        <Stroke d="M-2 60l6 4-6 4z" color={charcoal} width={4} />
      </G>
    </Scene>
  );
};
