import type {FC} from 'react';
import {View} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';
import {useTheme} from '../../utils';
import {LETTERS, WORDMARK} from '../../utils/wordmark';
import {Mark} from './Mark';

/** For a dark ground. It shrinks where its parent is narrower than 142. */
export const Wordmark: FC = () => {
  const {colors} = useTheme();
  return (
    <View accessible role="img" aria-label="Lapbeam">
      <Svg
        width="100%"
        height={28}
        viewBox={WORDMARK.viewBox}
        preserveAspectRatio="xMinYMid meet">
        <Mark transform={WORDMARK.markTransform} />
        <G transform={WORDMARK.lettersTransform}>
          {LETTERS.map(({x, color, outline}) => (
            <Path
              key={x}
              transform={`translate(${x} 0)`}
              fill={colors[color]}
              d={outline}
            />
          ))}
        </G>
      </Svg>
    </View>
  );
};
