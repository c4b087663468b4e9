import type {FC, PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../utils';

interface AsideLayoutProps extends PropsWithChildren {
  aside: ReactNode;
  hasTwoColumns: boolean;
}

/** Renders the same tree for one column and for two, so that a resize remounts no input. */
export const AsideLayout: FC<AsideLayoutProps> = ({
  aside,
  hasTwoColumns,
  children,
}) => (
  <View style={[styles.cards, hasTwoColumns && styles.columns]}>
    <View style={[styles.cards, hasTwoColumns && styles.main]}>{children}</View>
    <View style={[styles.cards, hasTwoColumns && styles.aside]}>{aside}</View>
  </View>
);

const styles = StyleSheet.create({
  cards: {gap: space.xl},
  columns: {flexDirection: 'row'},
  main: {flex: 3},
  aside: {flex: 2},
});
