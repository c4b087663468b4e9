import type {FC} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {space} from '../../utils';

interface RowProps extends ViewProps {
  gap?: number;
  wrap?: boolean;
}

export const Row: FC<RowProps> = ({gap = space.sm, wrap, style, ...props}) => (
  <View {...props} style={[styles.row, {gap}, wrap && styles.wrap, style]} />
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap'},
});
