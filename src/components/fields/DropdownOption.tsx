import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {size, space} from '../../utils';
import {Icon} from '../base/Icon';
import {Row} from '../base/Row';
import {Text} from '../base/Text';
import type {Option} from '../controls/option';
import {asOption} from './listRoles';

interface DropdownOptionProps {
  option: Option<string>;
  chosen?: boolean;
}

export const DropdownOption: FC<DropdownOptionProps> = ({
  option: {label, detail, icon},
  chosen,
}) => (
  <Row {...asOption(chosen)} style={styles.option}>
    {icon && <Icon name={icon} color="link" />}
    <View style={styles.words}>
      <Text variant={chosen ? 'strong' : 'value'}>{label}</Text>
      {detail ? (
        <Text variant="caption" color="quiet">
          {detail}
        </Text>
      ) : null}
    </View>
    {chosen && <Icon name="check" size={20} color="link" />}
  </Row>
);

const styles = StyleSheet.create({
  option: {
    minHeight: size.target,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
  },
  words: {flex: 1},
});
