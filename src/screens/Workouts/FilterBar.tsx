import type {FC} from 'react';
import {Button, Row} from '../../components';
import {activeFilters, RECENT_DAYS} from './activeFilters';
import type {History} from './useHistory';

interface FilterBarProps {
  history: History;
  onOpen: () => void;
}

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
      {active.length === 0 &&
        RECENT_DAYS.map(days => (
          <Button
            key={days}
            grow
            variant="plain"
            label={`${days} days`}
            aria-label={`Last ${days} days`}
            onPress={() => history.filtersChanged({dates: days})}
          />
        ))}
    </Row>
  );
};
