import {
  type FC,
  type PropsWithChildren,
  type ReactNode,
  useDeferredValue,
  useState,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, EmptyState, Row, SearchField, Skeleton} from '../../components';
import {useFontScale} from '../../utils';
import {ShelfList} from './ShelfList';
import type {ShelfRecord, ShelfRowProps} from './ShelfRow';
import {type LibraryKind, SHELVES} from './shelves';

interface ShelfViewProps
  extends Omit<ShelfRowProps, 'record'>, PropsWithChildren {
  kind: LibraryKind;
  /** Null while they load. */
  records: readonly ShelfRecord[] | null;
  onNew: () => void;
}

const MIN_LIST_HEIGHT = 180;

/** Fills a card. Its children stand beside the New button. */
export const ShelfView: FC<ShelfViewProps> = ({
  kind,
  records,
  onNew,
  children,
  ...row
}) => {
  const {shelf, icon, whenEmpty} = SHELVES[kind];
  const minHeight = MIN_LIST_HEIGHT * useFontScale();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);

  function list(): ReactNode {
    if (!records) {
      return <Skeleton />;
    }
    if (records.length === 0) {
      return (
        <EmptyState icon={icon} title={`No ${shelf} yet`} message={whenEmpty} />
      );
    }
    return <ShelfList {...row} {...{shelf, records, query}} />;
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
      <View style={[styles.list, {minHeight}, isEmpty && styles.centred]}>
        {list()}
      </View>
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
  list: {flexGrow: 1},
  centred: {justifyContent: 'center'},
});
