import type {FC} from 'react';
import {View} from 'react-native';
import {countOf} from '../../../../domain/format';
import {Button, Row, Sheet} from '../../../components';
import type {History} from '../useHistory';
import {DateRange} from './DateRange';
import {FacetContainer} from './FacetContainer';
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
    <View>
      <Row>
        <FacetContainer facet="exercise" history={history} />
      </Row>
      <Row>
        <FacetContainer facet="team" history={history} />
        <FacetContainer facet="athlete" history={history} />
      </Row>
      <DateRange history={history} />
    </View>
  </Sheet>
);
