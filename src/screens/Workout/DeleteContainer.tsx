import type {FC} from 'react';
import type {Stored, Workout} from '../../../domain/model';
import {DeleteRecordContainer} from '../Library/DeleteRecordContainer';

interface DeleteContainerProps {
  workout: Stored<Workout>;
  onDeleted: () => void;
}

export const DeleteContainer: FC<DeleteContainerProps> = ({
  workout: {id, title, sync},
  onDeleted,
}) => (
  <DeleteRecordContainer
    kind="workout"
    id={id}
    title="Delete this workout?"
    message={`“${title}” and all its times will be deleted${sync.state === 'local' ? '' : ' on all your devices'}. This cannot be undone.`}
    onLeave={onDeleted}
  />
);
