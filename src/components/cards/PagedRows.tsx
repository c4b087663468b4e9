import {type ReactElement, type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatCount} from '../../../domain/format';
import {space} from '../../utils';
import {Link} from '../controls/Link';

interface PagedRowsProps<Item> {
  items: readonly Item[];
  /** How many rows show before the user asks for more. */
  first?: number;
  children: (item: Item, index: number) => ReactElement;
}

const PAGE = 50;

/** Rows in a card that scrolls with its page, where a recycled list cannot go. */
export const PagedRows = <Item,>({
  items,
  first = PAGE,
  children,
}: PagedRowsProps<Item>): ReactNode => {
  const [count, setCount] = useState(first);
  return (
    <View style={styles.rows}>
      {items.slice(0, count).map(children)}
      {items.length > count && (
        <Link
          label={`Show more (${formatCount(items.length - count)})`}
          onPress={() => setCount(count + PAGE)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  rows: {gap: space.xs},
});
