import type {FC, PropsWithChildren} from 'react';
import {View} from 'react-native';
import {FieldRow} from '../../../components';
import type {History} from '../useHistory';
import {DateRange} from './DateRange';
import {FacetContainer} from './FacetContainer';

interface FilterFieldsProps extends PropsWithChildren {
  history: History;
}

/** Every filter but the sport. Its children stand beside the first. */
export const FilterFields: FC<FilterFieldsProps> = ({history, children}) => (
  <View>
    <FieldRow>
      {children}
      <FacetContainer facet="exercise" history={history} />
    </FieldRow>
    <FieldRow>
      <FacetContainer facet="team" history={history} />
      <FacetContainer facet="athlete" history={history} />
    </FieldRow>
    <DateRange history={history} />
  </View>
);
