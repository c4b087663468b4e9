import type {FC} from 'react';
import {Circle, G, Path} from 'react-native-svg';
import {useTheme} from '../../utils';
import {MARK} from '../../utils/wordmark';

interface MarkProps {
  transform: string;
}

/** Goes inside an `Svg`. */
export const Mark: FC<MarkProps> = ({transform}) => {
  const {colors} = useTheme();
  return (
    <G transform={transform}>
      <G {...MARK.lanes} fill="none">
        <Path stroke={colors.onHeader} d={MARK.outerLane} />
        <Path stroke={colors.accent} d={MARK.innerLane} />
      </G>
      <Circle {...MARK.chip} fill={colors.amber} />
    </G>
  );
};
