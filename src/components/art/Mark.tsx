import type {FC} from 'react';
import {Circle, G, Path} from 'react-native-svg';
import {useTheme} from '../../utils';

interface MarkProps {
  transform: string;
}

/** The two lanes and the chip, drawn on a square of 512. It goes inside an `Svg`. */
export const Mark: FC<MarkProps> = ({transform}) => {
  const {colors} = useTheme();
  return (
    <G transform={transform}>
      <G transform="translate(256 256) skewX(-12)" fill="none" strokeWidth={34}>
        <Path
          stroke={colors.onHeader}
          d="M-118-152V8a126 126 0 0 0 126 126H150"
        />
        <Path stroke={colors.accent} d="M-64-152V8a72 72 0 0 0 72 72H150" />
      </G>
      <Circle cx={372} cy={246} r={40} fill={colors.amber} />
    </G>
  );
};
