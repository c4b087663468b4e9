import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {type ColorName, type IconName, space} from '../../utils';
import {Icon} from '../base/Icon';
import {Row} from '../base/Row';
import {Text} from '../base/Text';

interface StatusProps {
  icon: IconName;
  label: string;
  color?: ColorName;
}

/** A small icon and a few words, such as "Connected". */
export const Status: FC<StatusProps> = ({icon, label, color = 'quiet'}) => (
  <Row gap={space.xs}>
    <Icon name={icon} size={16} color={color} />
    <Text
      variant={color === 'quiet' ? 'caption' : 'label'}
      color={color}
      style={styles.label}>
      {label}
    </Text>
  </Row>
);

const styles = StyleSheet.create({
  label: {flexShrink: 1},
});
