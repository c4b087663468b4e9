import type {FC} from 'react';
import {countOf} from '../../../../domain/format';
import {Button, Sheet} from '../../../components';
import type {History} from '../useHistory';
import {FilterFields} from './FilterFields';
import {SportChipsContainer} from './SportChipsContainer';

interface FiltersSheetProps {
  history: History;
  visible: boolean;
  onClose: () => void;
}

/** Each choice takes effect at once, and the button counts what is left. */
export const FiltersSheet: FC<FiltersSheetProps> = ({history, ...sheet}) => (
  <Sheet
    {...sheet}
    title="Filters"
    actions={
      <>
        <Button
          variant="outline"
          label="Clear all"
          onPress={history.allCleared}
        />
        <Button
          grow
          label={`Show ${history.loading ? 'workouts' : countOf(history.listed.length, 'workout')}`}
          onPress={sheet.onClose}
        />
      </>
    }>
    <SportChipsContainer history={history} />
    <FilterFields history={history} />
  </Sheet>
);
