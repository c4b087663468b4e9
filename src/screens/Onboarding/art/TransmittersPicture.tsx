import type {FC} from 'react';
import {Circle, Path, Rect} from 'react-native-svg';
import {useArtColors} from '../../../utils';
import {Gate, Lettering, Shadow, Stroke, WornChip} from './parts';
import {Scene} from './Scene';

/** A sprinter passes the second of three transmitters. */
export const TransmittersPicture: FC = () => {
  const {accent, card, farLimb, text} = useArtColors();
  return (
    <Scene>
      <Gate number={1} nearX={46} farX={74} />
      <Gate number={2} nearX={169} farX={169} />
      <Gate number={3} nearX={292} farX={264} />
      <Shadow x={160} y={250} width={108} />

      <Stroke d="M62 112h46M44 134h52M72 156h48" color={accent} width={5} />
      <Stroke d="M186 106l22 26 26-18" color={farLimb} width={12} />
      <Stroke d="M164 164l-24 40-38 26 6 10" color={farLimb} width={15} />
      <Stroke d="M164 166l44 10-14 42 13 5" color={text} width={16} />
      <Stroke d="M183 108l-12 32" color={accent} width={29} />
      <Stroke d="M167 150.7l-4.5 12" color={text} width={29} />
      <Stroke square d="M177 124l-10.5 28" color={accent} width={29.4} />
      <Stroke d="M181 106l-34-2-16 27" color={text} width={12} />
      <Circle cx={197} cy={75} r={16} fill={text} />
      <WornChip x={170} y={155} />

      <Rect x={230} y={24} width={92} height={44} rx={22} fill={text} />
      <Path d="M240 58l-10 16 24-8z" fill={text} />
      <Lettering x={276} y={56} size={28} color={card}>
        4.12
      </Lettering>
    </Scene>
  );
};
