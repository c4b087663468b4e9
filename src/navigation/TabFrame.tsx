import {useIsFocused} from '@react-navigation/native';
import type {FC, PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {outOfTabOrder} from '../components';

/** On the web, the other tabs lie behind the open one, where the keyboard would still reach them. */
export const TabFrame: FC<PropsWithChildren> = ({children}) => (
  <View style={styles.tab} {...(!useIsFocused() && outOfTabOrder)}>
    {children}
  </View>
);

const styles = StyleSheet.create({
  tab: {flex: 1},
});
