import type {FC} from 'react';
import {View} from 'react-native';
import {getInitials} from '../../../domain/format';
import {type IconName, makeStyles, radius} from '../../utils';
import {Icon} from '../base/Icon';
import {Text} from '../base/Text';
import {CountBadge} from './CountBadge';

interface IconDiscProps {
  icon?: IconName;
  /** A person's name, whose initials stand in for the icon. */
  name?: string;
  size?: number;
  count?: number;
}

export const IconDisc: FC<IconDiscProps> = ({
  icon,
  name = '',
  size = 44,
  count = 0,
}) => (
  <View aria-hidden style={[useStyles().disc, {width: size, height: size}]}>
    {icon ? (
      <Icon name={icon} color="link" size={Math.round(size * 0.55)} />
    ) : (
      <Text variant="action" color="link" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    )}
    <CountBadge count={count} />
  </View>
);

const useStyles = makeStyles(colors => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.tint,
  },
}));
