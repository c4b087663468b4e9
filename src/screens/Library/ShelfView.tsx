import {FlashList} from '@shopify/flash-list';
import {
  type FC,
  type PropsWithChildren,
  type ReactNode,
  useDeferredValue,
  useMemo,
  useState,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {matching} from '../../../domain/search';
import {Button, EmptyState, Row, SearchField, Skeleton} from '../../components';
import {type ShelfRecord, ShelfRow, type ShelfRowProps} from './ShelfRow';
import {type LibraryKind, SHELVES} from './shelves';

interface ShelfViewProps
  extends Omit<ShelfRowProps, 'record'>, PropsWithChildren {
  kind: LibraryKind;
  /** Null while they load. */
  records: readonly ShelfRecord[] | null;
  onNew: () => void;
}

/** A new record at the top of the list is to be seen, not kept above the rows in view. */
const UNANCHORED = {disabled: true};

/** Fills a card. Its children stand beside the New button. */
export const ShelfView: FC<ShelfViewProps> = ({
  kind,
  records,
  onNew,
  children,
  ...row
}) => {
  const {shelf, icon, whenEmpty} = SHELVES[kind];
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const found = useMemo(() => matching(records ?? [], query), [records, query]);

  function list(): ReactNode {
    if (!records) {
      return <Skeleton />;
    }
    if (records.length === 0) {
      return (
        <EmptyState icon={icon} title={`No ${shelf} yet`} message={whenEmpty} />
      );
    }
    if (found.length === 0) {
      return (
        <EmptyState
          icon="magnify"
          title={`No ${shelf} match`}
          message="Check the spelling, or clear the search."
        />
      );
    }
    // Out of the flow, so that the list takes the room that is left and does not stretch the page.
    return (
      <View style={StyleSheet.absoluteFill}>
        <FlashList
          key={query}
          data={found}
          keyExtractor={({id}) => id}
          renderItem={({item}) => <ShelfRow {...row} record={item} />}
          maintainVisibleContentPosition={UNANCHORED}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          nestedScrollEnabled
        />
      </View>
    );
  }

  const isEmpty = records?.length === 0;
  return (
    <>
      {!isEmpty && (
        <SearchField
          label={`Search ${shelf}`}
          value={typed}
          onChangeText={setTyped}
        />
      )}
      <View style={[styles.list, isEmpty && styles.centred]}>{list()}</View>
      <Row wrap>
        {children}
        <Button
          grow
          icon="plus"
          label={`New ${kind}`}
          onPress={() => {
            setTyped('');
            onNew();
          }}
        />
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  list: {flexGrow: 1, minHeight: 180},
  centred: {justifyContent: 'center'},
});
