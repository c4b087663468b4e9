import fc from 'fast-check';
import {contentOf, derivedId, nameOf, RECORD_KINDS} from '../../domain/model';
import {backendForTests} from '../support/backend';
import {anAthlete, anExercise, aTeam} from '../support/builders';
import {disableRateLimits} from '../support/disableRateLimits';
import {diesDuring} from '../support/launchStore';
import {aTimedWorkout, manyPasses} from '../support/manyPasses';
import {getRunCount} from '../support/runCount';
import {
  devicesOfOneCoach,
  loseReply,
  loseRequest,
  syncInTurn,
} from '../support/syncDevice';
import {History, labelOf} from './history';

const STEPS = 150;
const YEAR_MS = 365 * 86_400_000;
const SIZES = [0, 3, 40, 500, 620, 10_001];
const CHIPS = [null, 'A1', 'B2', 'C3'];

disableRateLimits();
const backend = backendForTests();
let urls;

beforeAll(async () => {
  urls = [backend.server.url, (await backend.start()).url];
});

const trySync = device =>
  device.sync
    .run()
    .catch(({code}) => expect(['offline', 'unreachable']).toContain(code));

function actionsOf(history: History, pick) {
  const lateRequests = [];
  const named = (kind, label) =>
    kind === 'workout'
      ? {title: label}
      : {name: label, ...(kind === 'athlete' && {chipId: pick(CHIPS)})};
  // By name, since a copy's id is random. The oldest few, so that devices often meet.
  const pickRecord = device =>
    pick(
      device
        .all()
        .sort((a, b) => (nameOf(a.record) < nameOf(b.record) ? -1 : 1))
        .slice(0, 4)
        .concat(
          device
            .all()
            .filter(({record}) => record.sync.draft)
            .slice(0, 2),
        ),
    );

  const actions = {
    create(device) {
      const [kind, size] = [pick(RECORD_KINDS), pick(SIZES)];
      const id = derivedId(history.originalIds.size);
      const fields = {id, ...named(kind, history.create(id, size))};
      const edits = {
        athlete: () => ({athlete: [anAthlete(fields)]}),
        team: () => ({team: [aTeam([anAthlete()], fields)]}),
        exercise: () => ({exercise: [anExercise(fields)]}),
        workout: () => aTimedWorkout(size, fields).edits,
      };
      return device.store.save(edits[kind]());
    },
    async edit(device) {
      const {kind, record} = pickRecord(device) ?? {};
      await (record &&
        device.edit(kind, record.id, named(kind, history.edit(record))));
    },
    async remove(device) {
      const {kind, record} = pickRecord(device) ?? {};
      await (record &&
        history.supersede(record) &&
        device.store.remove(kind, record.id));
    },
    toggleNetwork: device =>
      device.network.online.set(pick([true, true, false])),
    setClock(device) {
      device.clockErrorMs = pick([0, 4, -26]) * YEAR_MS;
    },
    async syncBadly(device) {
      const mishaps = [
        loseRequest,
        loseReply,
        loseReply,
        send => lateRequests.push(send) && loseRequest(),
        send => actions.edit(device).then(send),
        send => actions.remove(device).then(send),
      ];
      device.once(/sync/, pick(mishaps), pick([1, 1, 2, 3]));
      await trySync(device);
      device.intercept = send => send();
    },
    deliverLate: async () => (await lateRequests.shift()?.())?.text(),
    async crashInSync(device) {
      await diesDuring(device.disk, pick([1, 1, 2, 3, 4]), () =>
        trySync(device),
      );
      await device.launch();
    },
  };
  const {edit, syncBadly} = actions;
  return [
    ...Object.values(actions),
    edit,
    edit,
    edit,
    syncBadly,
    syncBadly,
    trySync,
    trySync,
  ];
}

test.each(Array.from({length: getRunCount(6)}, (_, index) => index + 1))(
  'three troubled devices end equal, with every edit and no needless copy (seed %i)',
  async seed => {
    const dice = fc.sample(fc.noBias(fc.nat()), {seed, numRuns: STEPS * 20});
    const pick = options => options[dice.pop() % options.length];
    const history = new History();
    const actions = actionsOf(history, pick);
    const devices = await devicesOfOneCoach(backend, 3);
    const copyIds = new Set();
    const checkNewCopies = () => {
      for (const {record} of devices.flatMap(device => device.all())) {
        if (!history.originalIds.has(record.id) && !copyIds.has(record.id)) {
          copyIds.add(record.id);
          expect([nameOf(record), history.wasContested(record)]).toEqual([
            nameOf(record),
            true,
          ]);
        }
      }
    };

    for (let step = 0; step < STEPS; step++) {
      const device = pick(devices);
      device.url = pick(urls);
      await pick(actions)(device);
      checkNewCopies();
    }
    devices.forEach(device => device.network.online.set(true));
    await syncInTurn(...devices, ...devices);
    await Promise.all(devices.map(device => device.launch()));
    checkNewCopies();

    const [first, ...others] = devices.map(device =>
      device
        .all()
        .map(({record}) => [
          contentOf(record),
          record.sync.revision,
          record.sync.updatedAt,
        ]),
    );
    expect(others).toEqual([first, first]);
    for (const device of devices) {
      const {athlete, workout, pendingCount} = device.records;
      const chips = athlete.flatMap(({chipId}) => chipId ?? []);
      expect(pendingCount).toBe(0);
      expect(chips).toEqual([...new Set(chips)]);
      expect(
        device
          .all()
          .map(({record}) => labelOf(record))
          .sort(),
      ).toEqual(history.survivors());
      for (const record of workout) {
        expect(
          JSON.stringify(await device.store.loadDetections(record.id)),
        ).toBe(
          JSON.stringify(manyPasses(history.versionOf(record).detectionCount)),
        );
      }
    }
  },
);
