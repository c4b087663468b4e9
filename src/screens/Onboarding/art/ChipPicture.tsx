import type {FC} from 'react';
import {Circle, Path} from 'react-native-svg';
import {useArtColors} from '../../../utils';
import {Lettering, Shadow, Stroke, WornChip} from './parts';
import {Scene} from './Scene';

/** An athlete signals that they are ready, beside a close-up of the chip on their belt. */
export const ChipPicture: FC = () => {
  const {accent, amber, charcoal, farLimb, indigo, text, white} =
    useArtColors();
  return (
    <Scene>
      <Shadow x={96} y={256} width={92} />
      <Stroke d="M104 112l26-20 4-32" color={farLimb} width={12} />
      <Stroke d="M101 174l12 36-1 38 13 1" color={farLimb} width={15} />
      <Stroke d="M88 174l-5 38-10 36 13 1" color={text} width={16} />
      <Stroke d="M95 118v24" color={accent} width={31} />
      <Stroke d="M95 160v10" color={text} width={31} />
      <Stroke square d="M95 128v32" color={accent} width={31.4} />
      <Stroke d="M86 113l-30 22 21 22" color={text} width={12} />
      <Circle cx={96} cy={82} r={16} fill={text} />

      <Path d="M98 161L197 69l47 123z" fill={accent} opacity={0.3} />
      <WornChip x={98} y={161} />

      <Circle cx={244} cy={121} r={70} fill={accent} />
      <Path d="M174 121a70 70 0 0 0 140 0z" fill={indigo} />
      <Path
        d="M177 101h134a70 70 0 0 1 0 40H177a70 70 0 0 1 0-40z"
        fill={charcoal}
      />
      <Path
        d="M178 108h132M178 134h132"
        stroke={farLimb}
        strokeWidth={2}
        strokeDasharray="5 4"
      />
      <Circle
        cx={244}
        cy={121}
        r={70}
        fill="none"
        stroke={white}
        strokeWidth={6}
      />
      <Circle
        cx={244}
        cy={121}
        r={39}
        fill={amber}
        stroke={white}
        strokeWidth={7}
      />
      <Stroke
        d="M238 108a9 9 0 0 1 12 0M232 102a17 17 0 0 1 24 0"
        color={charcoal}
        width={2.5}
      />
      <Lettering x={244} y={137} size={24} color={charcoal}>
        A17
      </Lettering>
    </Scene>
  );
};
