import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {fonts} from '../../utils';
import {Text, type TextProps} from './Text';

interface FigureProps extends Omit<TextProps, 'variant'> {
  size?: number;
  weight?: 'bold' | 'regular';
}

/** The system's large text grows a figure to this size and no further. */
const LARGEST_SCALED = 32;

/** A number, in digits of equal width. */
export const Figure: FC<FigureProps> = ({
  size = 20,
  weight = 'bold',
  style,
  ...props
}) => (
  <Text
    maxFontSizeMultiplier={Math.min(2, Math.max(1, LARGEST_SCALED / size))}
    {...props}
    style={[
      styles[weight],
      {fontSize: size, lineHeight: Math.round(size * 1.25)},
      style,
    ]}
  />
);

const styles = StyleSheet.create({
  bold: {fontFamily: fonts.figureBold},
  regular: {fontFamily: fonts.figure},
});
