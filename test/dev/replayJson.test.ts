import {readJsonSession} from '../../dev/replay/session';

const VALID_SESSION = {
  exercise: {segments: [{fromTx: 1, toTx: 2}]},
  athletes: [{name: 'Ada', chipId: 'A1'}],
  detections: [],
};

test.each([
  [
    'previous toTx',
    {
      exercise: {
        segments: [
          {fromTx: 1, toTx: 2},
          {fromTx: 3, toTx: 4},
        ],
      },
    },
  ],
  [
    'must be unique',
    {
      athletes: [
        {name: 'Ada', chipId: 'A1'},
        {name: 'Ben', chipId: 'a1'},
      ],
    },
  ],
  [
    'epoch',
    {
      detections: [
        {chipId: 'A1', transmitterId: 1, tMs: 0, seq: 0, epoch: '1'},
      ],
    },
  ],
])(
  'replay rejects a session that it would time wrongly: %s',
  (message, overrides) => {
    const bytes = Buffer.from(JSON.stringify({...VALID_SESSION, ...overrides}));
    expect(() => readJsonSession(bytes)).toThrow(message);
  },
);
