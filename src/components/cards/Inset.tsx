import type {FC} from 'react';
import {View, type ViewProps} from 'react-native';
import {makeStyles, radius, size} from '../../utils';
import {Touchable} from '../base/Touchable';

export interface InsetProps extends ViewProps {
  tone?: 'plain' | 'best' | 'excluded' | 'attention';
  onPress?: () => void;
  disabled?: boolean;
}

/** The ground of a table row, a list row or a tile inside a card. */
export const Inset: FC<InsetProps> = ({
  tone = 'plain',
  onPress,
  disabled,
  style,
  ...props
}) => {
  const styles = useStyles();
  const look = [styles.inset, styles[tone], style];
  return onPress ? (
    <Touchable {...props} style={look} disabled={disabled} onPress={onPress} />
  ) : (
    <View {...props} style={look} />
  );
};

const useStyles = makeStyles(colors => ({
  inset: {borderRadius: radius.row, borderWidth: size.outline},
  plain: {backgroundColor: colors.inset, borderColor: colors.inset},
  best: {backgroundColor: colors.tint, borderColor: colors.accent},
  excluded: {borderStyle: 'dashed', borderColor: colors.outline},
  attention: {borderStyle: 'dashed', borderColor: colors.amber},
}));
