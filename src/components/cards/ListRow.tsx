import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {type ColorName, type IconName, space} from '../../utils';
import {Icon} from '../base/Icon';
import {Text} from '../base/Text';
import {IconDisc} from './IconDisc';
import {Inset, type InsetProps} from './Inset';

export interface ListRowProps extends InsetProps {
  title: string;
  detail?: string;
  detailColor?: ColorName;
  icon?: IconName;
  /** Takes the place of the icon's disc. */
  leading?: ReactNode;
  /** A row that can be pressed has one, unless told otherwise. */
  chevron?: boolean;
}

/** Its children stand at the right. */
export const ListRow: FC<ListRowProps> = ({
  title,
  detail,
  detailColor = 'quiet',
  icon,
  leading,
  onPress,
  chevron = Boolean(onPress),
  style,
  children,
  ...props
}) => (
  <Inset {...props} onPress={onPress} style={[styles.row, style]}>
    {icon ? <IconDisc icon={icon} size={40} /> : leading}
    <View style={styles.words}>
      <Text variant={detail ? 'strong' : 'value'} numberOfLines={2}>
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" color={detailColor}>
          {detail}
        </Text>
      ) : null}
    </View>
    {children}
    {chevron && <Icon name="chevron-right" color="quiet" />}
  </Inset>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
  },
  words: {flex: 1, paddingVertical: 3},
});
