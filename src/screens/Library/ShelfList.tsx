import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {memo, useCallback, useEffect, useMemo, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {matching} from '../../../domain/search';
import {EmptyState} from '../../components';
import {type ShelfRecord, ShelfRow, type ShelfRowProps} from './ShelfRow';

interface ShelfListProps extends Omit<ShelfRowProps, 'record'> {
  shelf: string;
  records: readonly ShelfRecord[];
  query: string;
}

/** A new record at the top of the list is to be seen, not kept above the rows in view. */
const UNANCHORED = {disabled: true};

/** Memoised, so that a keystroke shows in the search field without waiting for the list. */
export const ShelfList = memo<ShelfListProps>(
  ({shelf, records, query, format, onOpen, onOpenResults}) => {
    const found = useMemo(() => matching(records, query), [records, query]);
    const list = useRef<FlashListRef<ShelfRecord>>(null);
    useEffect(() => {
      list.current?.scrollToOffset({offset: 0, animated: false});
    }, [query]);

    const renderItem = useCallback(
      ({item}: {item: ShelfRecord}) => (
        <ShelfRow record={item} {...{format, onOpen, onOpenResults}} />
      ),
      [format, onOpen, onOpenResults],
    );

    return found.length === 0 ? (
      <EmptyState
        icon="magnify"
        title={`No ${shelf} match`}
        message="Check the spelling, or clear the search."
      />
    ) : (
      // Out of the flow, so that the list takes the room that is left and does not stretch the page.
      <View style={StyleSheet.absoluteFill}>
        <FlashList
          ref={list}
          data={found}
          keyExtractor={({id}) => id}
          renderItem={renderItem}
          maintainVisibleContentPosition={UNANCHORED}
          keyboardShouldPersistTaps="handled"
          nestedScrollEnabled
        />
      </View>
    );
  },
);
