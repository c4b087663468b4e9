import type {FC} from 'react';
import {type Formatter, joinDetails} from '../../../domain/format';
import type {RosterEntry, Segment} from '../../../domain/model';
import type {Lap} from '../../../domain/timing';
import {ListRow, Notice, RowList, StatTiles, Text} from '../../components';
import {intermediatesOf, StandingRow} from '../../components/table';
import type {LapAction} from './lapActions';

interface LapSheetViewProps {
  athlete: RosterEntry;
  lap: Lap;
  segments: readonly Segment[];
  format: Formatter;
  actions: readonly LapAction[];
}

export const LapSheetView: FC<LapSheetViewProps> = ({
  athlete,
  lap,
  segments,
  format,
  actions,
}) => {
  const hrShare = format.hrShare(lap.hr, athlete.maxHr);
  const stats = [
    {value: format.time(lap.lapMs), label: 'Time'},
    {value: format.speed(lap.speedMps), label: format.speedUnit},
    {value: String(lap.hr ?? ''), label: hrShare ? `bpm · ${hrShare}` : 'bpm'},
  ];
  return (
    <>
      <Text color="quiet">{athlete.name}</Text>
      {lap.lapMs === null ? (
        <Notice message="There is no time, because its start or its finish has not been heard." />
      ) : (
        <StatTiles stats={stats.filter(({value}) => value)} />
      )}
      <RowList>
        {actions.map(action => (
          <ListRow key={action.title} {...action} chevron={false} />
        ))}
      </RowList>
      {segments.length > 1 && (
        <RowList>
          <Text variant="strong" level={3}>
            Intermediates
          </Text>
          {intermediatesOf(lap, segments).map(line => (
            <StandingRow
              key={line.name}
              name={`Transmitter ${line.name}`}
              detail={joinDetails(
                format.distanceWithUnit(line.distanceM),
                line.splitMs !== null && `Split ${format.time(line.splitMs)}`,
              )}
              time={format.time(line.lapMs)}
              aside={format.speedWithUnit(line.speedMps)}
            />
          ))}
        </RowList>
      )}
    </>
  );
};
