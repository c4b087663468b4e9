import type {FC} from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
} from 'react-native';
import {preservePartOrder} from '../../../domain/format';
import {
  type ColorName,
  MAX_FONT_SCALE,
  type TextVariant,
  typography,
  useTheme,
} from '../../utils';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Makes the text a heading of this level, for screen readers. */
  level?: 1 | 2 | 3;
}

/** Any larger, and a small phone breaks a long word of a `display` heading. */
const MAX_DISPLAY_SCALE = 1.5;

export const Text: FC<TextProps> = ({
  variant = 'body',
  color = 'text',
  align,
  level,
  style,
  children,
  ...props
}) => {
  const {colors} = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={
        variant === 'display' ? MAX_DISPLAY_SCALE : MAX_FONT_SCALE
      }
      {...(level && {role: 'heading', 'aria-level': level})}
      {...props}
      style={[
        styles[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}>
      {typeof children === 'string' ? preservePartOrder(children) : children}
    </NativeText>
  );
};

const styles = StyleSheet.create(typography);
