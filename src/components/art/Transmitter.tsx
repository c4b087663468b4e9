import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {useTheme} from '../../utils';
import {Figure} from '../base/Figure';

interface TransmitterProps {
  /** Absent where any transmitter will do. */
  number?: number;
}

export const Transmitter: FC<TransmitterProps> = ({number}) => {
  const {colors, dark} = useTheme();
  return (
    <View>
      <Svg aria-hidden width={32} height={50} viewBox="0 0 32 50">
        <Path
          d="M5 6q11-9 22 0M9 12q7-5.5 14 0"
          fill="none"
          stroke={colors.link}
          strokeWidth={1.8}
          strokeLinecap="round"
        />
        <Path
          d="M3 45l3.5-23q.6-4 4.5-4h10q3.9 0 4.5 4L29 45z"
          fill={dark ? colors.grey : colors.charcoal}
        />
        <Rect y={44} width={32} height={5} rx={2.5} fill={colors.amber} />
      </Svg>
      <Figure
        size={String(number).length > 2 ? 11 : 14}
        color="onHeader"
        align="center"
        allowFontScaling={false}
        style={styles.number}>
        {number}
      </Figure>
    </View>
  );
};

const styles = StyleSheet.create({
  number: {position: 'absolute', bottom: 9, width: 32},
});
