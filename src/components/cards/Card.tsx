import type {FC, PropsWithChildren} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {makeStyles, radius, size, space} from '../../utils';
import {Touchable} from '../base/Touchable';

interface CardProps extends PropsWithChildren {
  /** Makes the whole card one button, which then must hold no other. */
  onPress?: () => void;
  /** Outlines the card whose detail is open beside the list. */
  current?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const CARD_PADDING = space.lg;

export const Card: FC<CardProps> = ({onPress, current, style, children}) => {
  const styles = useStyles();
  const look = [styles.card, current && styles.current, style];
  return onPress ? (
    <Touchable aria-current={current} style={look} onPress={onPress}>
      {children}
    </Touchable>
  ) : (
    <View style={look}>{children}</View>
  );
};

const useStyles = makeStyles(colors => ({
  card: {
    gap: space.md,
    padding: CARD_PADDING,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  current: {
    padding: CARD_PADDING - size.outline,
    borderWidth: size.outline,
    borderColor: colors.text,
  },
}));
