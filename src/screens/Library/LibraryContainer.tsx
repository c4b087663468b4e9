import type {FC} from 'react';
import {type LibraryScreenProps, Routes} from '../../navigation/routes';
import {InboxCardContainer} from '../Inbox/InboxCardContainer';
import {LibraryView} from './LibraryView';
import {ShelfContainer} from './ShelfContainer';
import {LIBRARY_KINDS, SHELVES} from './shelves';

export const LibraryContainer: FC<LibraryScreenProps<'Library'>> = ({
  route,
  navigation,
}) => (
  <LibraryView
    kind={
      LIBRARY_KINDS.find(kind => SHELVES[kind].shelf === route.params?.shelf) ??
      'exercise'
    }
    inbox={<InboxCardContainer />}
    Shelf={ShelfContainer}
    onKind={kind => navigation.setParams({shelf: SHELVES[kind].shelf})}
    onImport={() => navigation.navigate(Routes.IMPORT)}
  />
);
