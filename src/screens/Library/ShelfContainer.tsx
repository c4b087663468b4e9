import type {FC, PropsWithChildren} from 'react';
import {selectLoaded, selectRecords, useAppSelector} from '../../core';
import {useFormatter} from '../../hooks/useFormatter';
import {RECORD_SCREENS} from '../../hooks/useOpenRecord';
import {Routes} from '../../navigation/routes';
import {ShelfView} from './ShelfView';
import type {LibraryKind} from './shelves';
import {useLibraryNavigation} from './useLibraryNavigation';

interface ShelfContainerProps extends PropsWithChildren {
  kind: LibraryKind;
}

export const ShelfContainer: FC<ShelfContainerProps> = ({kind, children}) => {
  const navigation = useLibraryNavigation();
  const records = useAppSelector(state =>
    selectLoaded(state) === 'nothing' ? null : selectRecords(state, kind),
  );
  const open = (id: string): void =>
    navigation.navigate(RECORD_SCREENS[kind], {id});

  return (
    <ShelfView
      kind={kind}
      records={records}
      format={useFormatter()}
      onNew={() => open('new')}
      onOpen={open}
      onOpenResults={id =>
        kind === 'athlete'
          ? navigation.navigate(Routes.PROGRESS, {athleteId: id})
          : navigation.navigate(Routes.LEADERBOARD, {exerciseId: id})
      }>
      {children}
    </ShelfView>
  );
};
