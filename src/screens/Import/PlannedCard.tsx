import type {ReactNode} from 'react';
import {formatCount, joinDetails} from '../../../domain/format';
import {
  Badge,
  Card,
  CardHeading,
  IconDisc,
  ListRow,
  PagedRows,
  Status,
} from '../../components';
import type {Planned} from '../../services/import';
import type {IconName} from '../../utils';

interface PlannedCardProps<Item> {
  title: string;
  /** Without one, each row shows initials. */
  icon?: IconName;
  planned: readonly Planned<Item>[];
  detailOf: (planned: Planned<Item>) => string;
}

/** In the order of the list: what is about to be overwritten comes first. */
const STATUSES = [
  {
    status: 'changed',
    counted: 'to update',
    mark: <Badge label="Update" tone="amber" />,
  },
  {status: 'new', counted: 'new', mark: <Badge label="New" />},
  {
    status: 'present',
    counted: 'already in your library',
    mark: <Status icon="check" label="In library" />,
  },
] as const;

export const PlannedCard = <Item extends {id: string; name: string}>({
  title,
  icon,
  planned,
  detailOf,
}: PlannedCardProps<Item>): ReactNode => {
  const groups = STATUSES.map(group => ({
    ...group,
    items: planned.filter(({status}) => status === group.status),
  })).filter(({items}) => items.length > 0);
  return (
    groups.length > 0 && (
      <Card>
        <CardHeading
          title={title}
          detail={joinDetails(
            ...groups.map(
              ({items, counted}) => `${formatCount(items.length)} ${counted}`,
            ),
          )}
        />
        <PagedRows
          items={groups.flatMap(({items, mark}) =>
            items.map(item => ({item, mark})),
          )}>
          {({item, mark}) => (
            <ListRow
              key={item.record.id}
              title={item.record.name}
              detail={detailOf(item)}
              leading={
                <IconDisc icon={icon} name={item.record.name} size={40} />
              }>
              {mark}
            </ListRow>
          )}
        </PagedRows>
      </Card>
    )
  );
};
