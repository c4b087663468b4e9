import {FlashList} from '@shopify/flash-list';
import {type ReactElement, type ReactNode, useContext} from 'react';
import {View} from 'react-native';
import {Text} from '../../components';
import {CARD_PADDING} from '../../components/cards/Card';
import {makeStyles, radius, space, useLayout} from '../../utils';
import {InPaneContext} from '../Workouts/panes';

/** The cards around the table. */
export interface Surroundings {
  above: ReactNode;
  below: ReactNode;
}

interface TablePageProps<Item> extends Surroundings {
  head: ReactNode;
  rows: readonly Item[];
  keyOf: (row: Item) => string;
  renderRow: (row: Item) => ReactElement;
  /** Under the rows: what a tap does, or why there are none. */
  hint: string;
}

/** A page of cards, one of which is a table that draws only the rows in view. */
export const TablePage = <Item,>({
  above,
  below,
  head,
  rows,
  keyOf,
  renderRow,
  hint,
}: TablePageProps<Item>): ReactNode => {
  const styles = useStyles();
  const {gutter} = useLayout();
  // In a pane the cards lie on one ground, and their own padding parts them.
  const apart = !useContext(InPaneContext);
  return (
    <FlashList
      data={rows}
      keyExtractor={keyOf}
      renderItem={({item}) => (
        <View style={styles.slice}>{renderRow(item)}</View>
      )}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{disabled: true}}
      ListHeaderComponent={
        <View style={apart && [styles.cards, {paddingTop: gutter}]}>
          {above}
          {rows.length > 0 && (
            <View style={[styles.slice, styles.top, apart && styles.padded]}>
              {head}
            </View>
          )}
        </View>
      }
      ListFooterComponent={
        <View style={apart && [styles.cards, {paddingBottom: gutter}]}>
          <View
            style={[
              styles.slice,
              rows.length > 0 ? styles.foot : styles.whole,
            ]}>
            <Text variant="caption" color="quiet" align="center">
              {hint}
            </Text>
          </View>
          {below}
        </View>
      }
    />
  );
};

const useStyles = makeStyles(colors => ({
  cards: {gap: space.xl},
  slice: {paddingHorizontal: CARD_PADDING, backgroundColor: colors.card},
  top: {
    paddingBottom: space.xs,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  whole: {
    marginTop: space.xl,
    paddingVertical: space.xl,
    borderRadius: radius.card,
  },
  padded: {paddingTop: space.md},
  foot: {
    paddingTop: space.sm,
    paddingBottom: CARD_PADDING,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
