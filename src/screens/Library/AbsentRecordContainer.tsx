import type {FC} from 'react';
import {Button, Card, EmptyState, Screen, Skeleton} from '../../components';
import {selectLoaded, useAppSelector} from '../../core';
import {Routes} from '../../navigation/routes';
import {type LibraryKind, SHELVES} from './shelves';
import {useLibraryNavigation} from './useLibraryNavigation';

interface AbsentRecordProps {
  title: string;
  kind: LibraryKind;
}

/** Stands in for the screen of a record that has yet to load, or is gone. */
export const AbsentRecordContainer: FC<AbsentRecordProps> = ({title, kind}) => {
  const navigation = useLibraryNavigation();
  const loading = useAppSelector(selectLoaded) === 'nothing';
  const {shelf, icon} = SHELVES[kind];
  return (
    <Screen title={title}>
      <Card>
        {loading ? (
          <Skeleton heading />
        ) : (
          <EmptyState
            icon={icon}
            title={`This ${kind} is not in your library`}
            message={`The ${kind} may have been deleted, or belong to another account.`}>
            <Button
              label={`See your ${shelf}`}
              onPress={() => navigation.popTo(Routes.LIBRARY, {shelf})}
            />
          </EmptyState>
        )}
      </Card>
    </Screen>
  );
};
