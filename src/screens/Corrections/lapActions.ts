import type {Correction, TimingRules} from '../../../domain/model';
import {isEachLapARun, type Lap} from '../../../domain/timing';
import type {IconName} from '../../utils';
import type {Corrector} from './useCorrections';

export interface LapAction {
  title: string;
  detail?: string;
  icon: IconName;
  onPress: () => void;
}

const LEFT_OUT = 'Leaves it out of best, average, ranks and exports';

/** What can be done about a lap with one tap. */
export function lapActions(
  lap: Lap,
  rules: TimingRules,
  {make, takeBack}: Corrector,
): LapAction[] {
  const {pass} = lap;
  const made = (kind: Correction['kind']): Correction[] =>
    lap.corrections.filter(correction => correction.kind === kind);

  const exclusion = (what: 'lap' | 'run'): LapAction => {
    const kind = what === 'lap' ? 'excludeLap' : 'excludeRun';
    const name = what === 'lap' ? `Lap ${lap.number}` : `Run ${lap.run}`;
    const withLaps = what === 'run' && !isEachLapARun(rules);
    return lap.excluded === what
      ? {
          title: `Count this ${what} again`,
          icon: 'eye-outline',
          onPress: () => takeBack(made(kind), `${name} counts again`),
        }
      : {
          title: `Exclude this ${what}`,
          detail: withLaps ? `Every lap of run ${lap.run}` : LEFT_OUT,
          icon: 'eye-off-outline',
          onPress: () => make({kind, pass}, `${name} excluded`),
        };
  };

  const offersLap =
    lap.excluded === 'lap' || (!lap.excluded && !isEachLapARun(rules));
  const actions = [...(offersLap ? [exclusion('lap')] : []), exclusion('run')];
  if (made('giveRun').length > 0) {
    actions.push({
      title: 'Give this run back',
      detail: `To the athlete with chip ${pass.chipId}`,
      icon: 'undo',
      onPress: () => takeBack(made('giveRun'), 'Run given back'),
    });
  }
  return actions;
}
