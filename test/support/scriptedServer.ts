import type {InboxShare, ServerErrorCode, ServerRecord} from '../../domain/api';
import {ERROR_STATUS} from '../../domain/api';
import {newId} from '../../domain/model';
import {previewExercise} from '../../domain/sharing';
import {anExercise} from './builders';
import {createTestNetwork} from './standIns';

export const MARA = {
  id: newId(),
  email: 'mara@example.com',
  displayName: 'Mara Velden',
  createdAt: 0,
};

/**
 * Just enough of the API for tests under fake timers, which a real socket would not follow. They
 * show when the app calls; the browser tests show that the real server takes those calls.
 */
export function createScriptedServer() {
  const unpulled: ServerRecord[] = [];
  const shares: InboxShare[] = [];

  const replies = {
    'POST /auth/signin': () => ({
      accessToken: 'access-token',
      refreshToken: 'refresh-token',
      user: MARA,
    }),
    'POST /auth/signout': () => ({}),
    'POST /sync/push': ({changes}) => ({
      cursor: '1',
      results: changes.map(() => ({
        outcome: 'accepted',
        revision: 1,
        updatedAt: 0,
      })),
    }),
    'GET /sync/pull': () => ({
      records: unpulled.splice(0),
      cursor: '1',
      remaining: 0,
    }),
    'GET /shares': () => ({shares}),
  };

  const server = {
    /** Such as `GET /sync/pull`. */
    calls: [] as string[],
    /** Every call fails with it. */
    failure: null as ServerErrorCode | null,

    share(name: string) {
      const data = anExercise({name});
      const {id} = data;
      const from = {displayName: 'Ruben Halvik', email: 'ruben@example.com'};
      shares.push({...previewExercise(data), id, from, createdAt: 0});
      replies[`PATCH /shares/${id}`] = ({state}) => {
        unpulled.push({kind: 'exercise', id, revision: 1, updatedAt: 0, data});
        return {id, kind: 'exercise', state, recordId: id};
      };
    },

    network: createTestNetwork(async (path, {method, body}) => {
      const call = `${method} ${path.split('?')[0]}`;
      const code = server.failure;
      server.calls.push(call);
      const reply = code
        ? {code, message: 'The server says no.'}
        : replies[call](body && JSON.parse(String(body)));
      return new Response(JSON.stringify(reply), {
        status: code ? ERROR_STATUS[code] : 200,
      });
    }),
  };
  return server;
}
