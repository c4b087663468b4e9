import {Timing} from '../../../domain/timing';
import {aPlan, course, passes} from '../../support/builders';

/** Each athlete's id and name is their chip's. */
export const setupOf = (
  path,
  chipIds,
  {corrections = [], resolutionMs = 20, ...rules} = {},
) => ({
  exercise: aPlan({segments: path ? course(path) : [], ...rules}),
  roster: chipIds.map(chipId => ({
    athleteId: chipId,
    name: chipId,
    chipId,
    maxHr: null,
  })),
  corrections,
  resolutionMs,
});

/** `team('1→1', {A: '1@0 1@9000', B: …})` */
export const team = (path, scripts, options?) =>
  new Timing(
    setupOf(path, Object.keys(scripts), options),
    Object.entries(scripts).flatMap(([chipId, script]) =>
      script ? passes(script, {chipId}) : [],
    ),
  );

export const soloLaps = (path, script, options?) =>
  team(path, {A: script}, options).lapsOf('A');

export const column = (rows, key) => rows.map(row => row[key]);
