import {type FC, useState} from 'react';
import {ListRow, RowList, Sheet} from '../../components';
import {NameAndNoteContainer} from '../Workout/NameAndNoteContainer';
import {CorrectionsContainer} from './CorrectionsContainer';
import {LatecomerContainer} from './LatecomerContainer';
import type {Scene} from './useScene';

interface MoreContainerProps {
  scene: Scene;
  visible: boolean;
  onClose: () => void;
}

type MenuItem = 'latecomer' | 'note' | 'corrections';

/** The menu of secondary actions, and the modal of each. */
export const MoreContainer: FC<MoreContainerProps> = ({
  scene,
  visible,
  onClose,
}) => {
  const {workout} = scene;
  const [activeItem, setActiveItem] = useState<MenuItem | null>(null);
  const closeItem = (): void => setActiveItem(null);
  const openItem = (item: MenuItem): void => {
    onClose();
    setActiveItem(item);
  };
  return (
    <>
      <Sheet visible={visible} title="This session" onClose={onClose}>
        <RowList>
          <ListRow
            icon="account-plus-outline"
            title="Add a latecomer"
            detail="From your library, or someone new"
            onPress={() => openItem('latecomer')}
          />
          <ListRow
            icon="pencil-outline"
            title="Name and note"
            detail={
              workout.note
                ? 'Read or change your note'
                : 'Weather, surface, how it felt'
            }
            onPress={() => openItem('note')}
          />
          {workout.corrections.length > 0 && (
            <ListRow
              icon="undo"
              title="Corrections"
              detail="Undo one, or show a hidden chip"
              onPress={() => openItem('corrections')}
            />
          )}
        </RowList>
      </Sheet>
      <LatecomerContainer
        workout={workout}
        visible={activeItem === 'latecomer'}
        onClose={closeItem}
      />
      <NameAndNoteContainer
        workout={workout}
        visible={activeItem === 'note'}
        onClose={closeItem}
      />
      <Sheet
        visible={activeItem === 'corrections'}
        title="Corrections"
        onClose={closeItem}>
        <CorrectionsContainer scene={scene} onDone={closeItem} />
      </Sheet>
    </>
  );
};
