import type {FC} from 'react';
import {Button, Row} from '../../components';
import {activeFilters} from './activeFilters';
import type {History} from './useHistory';

interface FilterBarProps {
  history: History;
  onOpen: () => void;
}

const SHORTCUT_DAYS = 30;

export const FilterBar: FC<FilterBarProps> = ({history, onOpen}) => {
  const active = activeFilters(history);
  return (
    <Row wrap gap={6}>
      <Button
        variant="dark"
        icon="tune-variant"
        label={active.length > 0 ? `Filters · ${active.length}` : 'Filters'}
        onPress={onOpen}
      />
      {active.map(({label, remove}, index) => (
        <Button
          key={index}
          label={label}
          aria-label={`Remove filter: ${label}`}
          trailingIcon="close"
          onPress={remove}
        />
      ))}
      {active.length === 0 && (
        <Button
          variant="plain"
          label={`Last ${SHORTCUT_DAYS} days`}
          onPress={() => history.filtersChanged({dates: SHORTCUT_DAYS})}
        />
      )}
    </Row>
  );
};
