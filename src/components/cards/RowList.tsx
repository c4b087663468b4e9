import type {FC, PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

export const RowList: FC<PropsWithChildren> = ({children}) => (
  <View style={styles.rows}>{children}</View>
);

const styles = StyleSheet.create({
  rows: {gap: 6},
});
