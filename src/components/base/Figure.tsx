import type {FC} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {fonts, MAX_FONT_SCALE} from '../../utils';
import {Text, type TextProps} from './Text';

interface FigureProps extends Omit<TextProps, 'variant'> {
  size?: number;
  weight?: 'bold' | 'regular';
}

/** The system's large text grows a figure to this size and no further. */
const LARGEST_SCALED = 32;

const LINE_HEIGHT_EM = 1.25;
const FONT_HEIGHT_EM = 1.364;
/** Where a line is shorter than its font, iOS trims only the top. Other platforms trim both edges. */
const IOS_OFFSET_EM = (FONT_HEIGHT_EM - LINE_HEIGHT_EM) / 2;

/** A number, in digits of equal width. */
export const Figure: FC<FigureProps> = ({
  size = 20,
  weight = 'bold',
  style,
  ...props
}) => (
  <Text
    maxFontSizeMultiplier={Math.min(
      MAX_FONT_SCALE,
      Math.max(1, LARGEST_SCALED / size),
    )}
    {...props}
    style={[
      styles[weight],
      {fontSize: size, lineHeight: Math.round(size * LINE_HEIGHT_EM)},
      Platform.OS === 'ios' && {
        transform: [{translateY: size * IOS_OFFSET_EM}],
      },
      style,
    ]}
  />
);

const styles = StyleSheet.create({
  bold: {fontFamily: fonts.figureBold},
  regular: {fontFamily: fonts.figure},
});
