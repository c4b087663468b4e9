import {
  type FC,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
} from 'react';
import {
  type ChartSize,
  createLapChart,
  createTeamChart,
} from '../../../domain/chart';
import {type Formatter, getLapNoun, whoTrained} from '../../../domain/format';
import {formatFullDate} from '../../../domain/format/dates';
import type {Workout} from '../../../domain/model';
import type {Standing, Timing} from '../../../domain/timing';
import {Card, CardHeading, Notice, SPORT_ICONS} from '../../components';
import {LapChart} from '../../components/chart/LapChart';
import {KeyFigures} from './KeyFigures';

interface OverviewProps extends PropsWithChildren {
  workout: Workout;
  timing: Timing;
  standings: readonly Standing[];
  /** The athlete whose figures these are. Without one, they are the team's. */
  shown?: Standing;
  format: Formatter;
  buttons: ReactNode;
}

/** A workout's first card. Its children stand above the figures. */
export const Overview: FC<OverviewProps> = ({
  workout,
  timing,
  standings,
  shown,
  format,
  buttons,
  children,
}) => {
  const {title, exercise, note} = workout;
  const lapNoun = getLapNoun(exercise);
  const draw = useCallback(
    (size: ChartSize) =>
      shown
        ? createLapChart(
            timing.lapsOf(shown.athlete.athleteId),
            lapNoun,
            format,
            size,
          )
        : createTeamChart(standings, lapNoun, format, size),
    [timing, standings, shown, lapNoun, format],
  );
  const what = title === exercise.name ? '' : ` · ${exercise.name}`;
  return (
    <Card>
      <CardHeading
        icon={SPORT_ICONS[exercise.sport]}
        title={title}
        detail={`${whoTrained(workout)}${what}\n${formatFullDate(workout)}`}>
        {buttons}
      </CardHeading>
      {note !== '' && <Notice icon="note-text-outline" message={note} />}
      {children}
      <KeyFigures
        athletes={shown ? [shown] : standings}
        exercise={exercise}
        format={format}
      />
      <LapChart draw={draw} />
    </Card>
  );
};
