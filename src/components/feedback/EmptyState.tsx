import type {FC, PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {type IconName, space} from '../../utils';
import {Track} from '../art/Track';
import {Text} from '../base/Text';
import {IconDisc} from '../cards/IconDisc';

interface EmptyStateProps extends PropsWithChildren {
  title: string;
  /** Says what to do next. */
  message: string;
  /** Takes the place of the drawn track. */
  icon?: IconName;
}

/** Goes inside a card. Its children are the buttons that lead on. */
export const EmptyState: FC<EmptyStateProps> = ({
  title,
  message,
  icon,
  children,
}) => (
  <View style={styles.state}>
    <View style={styles.picture}>
      {icon ? <IconDisc icon={icon} size={58} /> : <Track />}
    </View>
    <View style={styles.words}>
      <Text variant="title" align="center" level={2}>
        {title}
      </Text>
      <Text color="quiet" align="center">
        {message}
      </Text>
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  state: {width: '100%', maxWidth: 380, alignSelf: 'center', gap: space.md},
  picture: {alignItems: 'center'},
  words: {paddingHorizontal: space.lg},
});
