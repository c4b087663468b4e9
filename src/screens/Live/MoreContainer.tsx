import {type FC, useState} from 'react';
import type {Workout} from '../../../domain/model';
import {IconButton, ListRow, Sheet} from '../../components';
import {RowList} from '../Corrections/RowList';
import {NameAndNoteContainer} from '../Workout/NameAndNoteContainer';
import {LatecomerContainer} from './LatecomerContainer';

interface MoreContainerProps {
  workout: Workout;
}

/** The button for what a plain session never needs. */
export const MoreContainer: FC<MoreContainerProps> = ({workout}) => {
  const [open, setOpen] = useState<'menu' | 'latecomer' | 'note' | null>(null);
  const close = (): void => setOpen(null);
  return (
    <>
      <IconButton
        outlined
        icon="dots-horizontal"
        label="More"
        onPress={() => setOpen('menu')}
      />
      <Sheet visible={open === 'menu'} title="This session" onClose={close}>
        <RowList>
          <ListRow
            icon="account-plus-outline"
            title="Add a latecomer"
            detail="From your library, or someone new"
            onPress={() => setOpen('latecomer')}
          />
          <ListRow
            icon="pencil-outline"
            title="Name and note"
            detail={
              workout.note
                ? 'Read or change your note'
                : 'Weather, surface, how it felt'
            }
            onPress={() => setOpen('note')}
          />
        </RowList>
      </Sheet>
      <LatecomerContainer
        workout={workout}
        visible={open === 'latecomer'}
        onClose={close}
      />
      <NameAndNoteContainer
        workout={workout}
        visible={open === 'note'}
        onClose={close}
      />
    </>
  );
};
